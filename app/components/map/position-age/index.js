import LocateOff from 'lucide-react-native/icons/locate-off';
import { useTranslation } from 'react-i18next';

import MapMessage from 'components/map/map-message';
import { joinDetails } from 'helpers/format';
import { formatPositionAge } from 'helpers/positionText';
import { useLatestPosition } from 'hooks/useLatestPosition';

/** Explains a grey position dot. */
export default function PositionAge() {
  const { t } = useTranslation();
  const { position, isStale, now } = useLatestPosition();

  if (!isStale) {
    return null;
  }

  return <MapMessage icon={LocateOff} text={joinDetails([t('map.stalePosition'), formatPositionAge(position, now)])} />;
}
