import LocateOff from 'lucide-react-native/icons/locate-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import Button from 'components/common/button';
import Callout from 'components/common/callout';
import Text from 'components/common/text';
import { getTrailStatus } from 'helpers/trailStatus';
import { useLivePosition } from 'hooks/useLivePosition';
import { useRequestLocation } from 'hooks/useRequestLocation';
import { useStyles } from 'hooks/useStyles';
import { selectUnits } from 'store/settings';
import { selectIsWalking, selectLocationStatus, selectProgress } from 'store/tracking';

import createStyles from './styles';

function PositionStatus({ trail }) {
  const styles = useStyles(createStyles);
  const { t } = useTranslation();
  const { position, now } = useLivePosition();
  const progress = useSelector(selectProgress);
  const isWalking = useSelector(selectIsWalking);
  const units = useSelector(selectUnits);
  const { label, color, detail } = getTrailStatus({ trail, position, progress, isWalking, units, now });

  if (color === 'error') {
    return (
      <Callout accessible icon={TriangleAlert} tone="error" title={label} message={detail} style={styles.warning} />
    );
  }

  return (
    <>
      <Text variant="secondary">
        <Text variant="label" font="semiBold" color={color}>
          {label}
        </Text>
        {Boolean(detail) && ` · ${detail}`}
      </Text>
      {isWalking && <Text variant="secondary">{t('trail.walkHint')}</Text>}
    </>
  );
}

/** One line that says where the visitor is in relation to `trail`, or why that is not known. */
export default function TrailStatus({ trail }) {
  const styles = useStyles(createStyles);
  const { t } = useTranslation();
  const status = useSelector(selectLocationStatus);
  const requestLocation = useRequestLocation();

  if (status === 'found') {
    return <PositionStatus trail={trail} />;
  }
  if (status === 'denied') {
    return (
      <Button
        icon={LocateOff}
        label={t('trail.allowLocation')}
        variant="text"
        style={styles.button}
        onPress={requestLocation}
      />
    );
  }

  return <Text variant="secondary">{t(`location.${status}`)}</Text>;
}
