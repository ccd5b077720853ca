import LocateOff from 'lucide-react-native/icons/locate-off';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import Button from 'components/common/button';
import Text from 'components/common/text';
import { getTrailStatus } from 'helpers/trailStatus';
import { useLivePosition } from 'hooks/useLivePosition';
import { useRequestLocation } from 'hooks/useRequestLocation';
import { useStyles } from 'hooks/useStyles';
import { selectUnits } from 'store/settings';
import { selectLocationStatus, selectProgress } from 'store/tracking';

import createStyles from './styles';

function PositionStatus({ trail }) {
  const { position, now } = useLivePosition();
  const progress = useSelector(selectProgress);
  const units = useSelector(selectUnits);
  const { label, color, detail } = getTrailStatus({ trail, position, progress, units, now });

  return (
    <Text variant="secondary">
      <Text variant="label" font="semiBold" color={color}>
        {label}
      </Text>
      {Boolean(detail) && ` · ${detail}`}
    </Text>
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
