import range from 'lodash/range';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Badge from 'components/common/badge';
import { useStyles } from 'hooks/useStyles';

import createStyles from './styles';

export default function KeyProgress({ stepNumber, stepCount, candidateCount }) {
  const styles = useStyles(createStyles);
  const { t } = useTranslation();

  return (
    <View style={styles.row}>
      <View accessible role="img" aria-label={t('treeKey.step', { stepNumber, stepCount })} style={styles.steps}>
        {range(stepCount).map(stepIndex => (
          <View key={stepIndex} style={[styles.step, stepIndex < stepNumber && styles.reachedStep]} />
        ))}
      </View>
      <Badge aria-live="polite" label={t('treeKey.candidateCount', { count: candidateCount })} />
    </View>
  );
}
