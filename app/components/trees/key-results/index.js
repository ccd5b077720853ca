import { useTranslation } from 'react-i18next';

import CandidateCard from 'components/trees/candidate-card';
import KeyHeading from 'components/trees/key-heading';
import SafetyRule from 'components/trees/safety-rule';
import SectionCardList from 'components/trees/section-card-list';
import { MAX_RESULT_COUNT } from 'helpers/treeKey';

export default function KeyResults({ candidates, separatingTrait }) {
  const { t } = useTranslation();
  const count = candidates.length;
  const hint = count > MAX_RESULT_COUNT ? t('treeKey.manyResultsHint') : t('treeKey.resultsHint', { count });

  return (
    <SectionCardList
      data={candidates}
      renderItem={({ item: tree }) => <CandidateCard tree={tree} separatingTrait={separatingTrait} />}
      ListHeaderComponent={<KeyHeading title={t('treeKey.resultsTitle', { count })} hint={hint} />}
      ListFooterComponent={SafetyRule}
    />
  );
}
