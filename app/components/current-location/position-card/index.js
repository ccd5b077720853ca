import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import Callout from 'components/common/callout';
import Card from 'components/common/card';
import Text from 'components/common/text';
import { formatCoordinates } from 'helpers/format';
import { getGridReference } from 'helpers/gridReference';
import { isPositionApproximate, isPositionStale } from 'helpers/positionQuality';
import { formatPositionAge, formatShortDistance } from 'helpers/positionText';
import { useLivePosition } from 'hooks/useLivePosition';
import { useStyles } from 'hooks/useStyles';
import { selectUnits } from 'store/settings';

import createStyles from './styles';

function Detail({ label, value }) {
  const styles = useStyles(createStyles);

  return (
    <View accessible style={styles.detail}>
      <Text color="textSecondary">{label}</Text>
      <Text selectable font="medium">
        {value}
      </Text>
    </View>
  );
}

function PositionWarning({ kind }) {
  const { t } = useTranslation();

  return (
    <Callout
      icon={TriangleAlert}
      tone="warning"
      title={t(`currentLocation.${kind}Title`)}
      message={t(`currentLocation.${kind}Message`)}
    />
  );
}

/** The live position in words that can be read out. Render it only when there is a fix. */
export default function PositionCard() {
  const styles = useStyles(createStyles);
  const { t } = useTranslation();
  const { position, now } = useLivePosition();
  const units = useSelector(selectUnits);
  const gridReference = getGridReference(position);
  const distance = formatShortDistance(position.accuracyMetres, units);

  return (
    <>
      {isPositionStale(position, now) && <PositionWarning kind="stale" />}
      {isPositionApproximate(position) && <PositionWarning kind="approximate" />}
      <Card style={styles.card}>
        <View accessible style={styles.header}>
          <Text variant="label" color="primary">
            {t('currentLocation.gridReference')}
          </Text>
          <Text selectable variant="title" style={[styles.centred, gridReference && styles.gridReference]}>
            {gridReference ?? t('currentLocation.outsideGrid')}
          </Text>
        </View>
        <View style={styles.details}>
          <Detail label={t('currentLocation.coordinates')} value={formatCoordinates(position)} />
          <Detail label={t('currentLocation.accuracy')} value={t('currentLocation.accuracyValue', { distance })} />
          <Detail label={t('currentLocation.updated')} value={formatPositionAge(position, now)} />
        </View>
      </Card>
    </>
  );
}
