import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import Text from 'components/common/text';
import { formatDistance, formatDuration } from 'helpers/format';
import { formatHeight } from 'helpers/positionText';
import { useStyles } from 'hooks/useStyles';
import { selectUnits } from 'store/settings';

import createStyles from './styles';

function Fact({ label, value }) {
  return (
    <View accessible>
      <Text variant="row">{value}</Text>
      <Text variant="secondary">{label}</Text>
    </View>
  );
}

export default function TrailFacts({ trail }) {
  const styles = useStyles(createStyles);
  const { t } = useTranslation();
  const units = useSelector(selectUnits);

  return (
    <View style={styles.facts}>
      <Fact label={t('trail.facts.length')} value={formatDistance(trail.lengthKm, units)} />
      <Fact label={t('trail.facts.duration')} value={formatDuration(trail.durationMin)} />
      {trail.climbMetres !== null && (
        <Fact label={t('trail.facts.climb')} value={formatHeight(trail.climbMetres, units)} />
      )}
      <Fact label={t('trail.facts.grade')} value={t(`trail.grades.${trail.grade}`)} />
    </View>
  );
}
