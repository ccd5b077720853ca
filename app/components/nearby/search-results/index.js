import { useTranslation } from 'react-i18next';

import Section from 'components/common/section';
import ForestRow from 'components/forest/forest-row';
import PlaceResults from 'components/search/place-results';
import { getForestDistanceKm } from 'helpers/distance';
import { findForestsByName } from 'helpers/forestSearch';
import { useOpenForest } from 'hooks/useOpenForest';

const MAX_FOREST_MATCHES = 5;

export default function SearchResults({ search, forests, position, now }) {
  const { t } = useTranslation();
  const openForest = useOpenForest();
  const matchingForests = findForestsByName(forests, search.searchText).slice(0, MAX_FOREST_MATCHES);

  return (
    <>
      {matchingForests.length > 0 && (
        <Section title={t('search.forestsTitle')}>
          {matchingForests.map(forest => (
            <ForestRow
              key={forest.id}
              forest={forest}
              distanceKm={position && getForestDistanceKm(position, forest)}
              now={now}
              onPress={() => openForest(forest.id)}
            />
          ))}
        </Section>
      )}
      <PlaceResults search={search} hasOtherResults={matchingForests.length > 0} />
    </>
  );
}
