import minBy from 'lodash/minBy';
import SquareParking from 'lucide-react-native/icons/square-parking';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import IconDisc from 'components/common/icon-disc';
import ListRow from 'components/common/list-row';
import Text from 'components/common/text';
import CompassRose from 'components/current-location/compass-rose';
import { METRES_PER_KM } from 'config/constants';
import { getCarPark, getDistanceKm } from 'helpers/distance';
import { isPositionApproximate, isPositionStale } from 'helpers/positionQuality';
import { formatDisplacement, getBearingDegrees } from 'helpers/positionText';
import { useLivePosition } from 'hooks/useLivePosition';
import { selectUnits } from 'store/settings';

const ARRIVAL_RADIUS_METRES = 30;

/** The way to the nearest car park among `forests`. Render it only when there is a fix. */
export default function CarParkCard({ forests }) {
  const { t } = useTranslation();
  const { position, now } = useLivePosition();
  const units = useSelector(selectUnits);

  const forest = minBy(forests.filter(getCarPark), candidate => getDistanceKm(position, getCarPark(candidate)));
  if (!forest) {
    return null;
  }

  const carPark = getCarPark(forest);
  const name = t('currentLocation.carPark.name', { forestName: forest.name });
  const distanceMetres = getDistanceKm(position, carPark) * METRES_PER_KM;
  const isStale = isPositionStale(position, now);

  // A car park within accuracyMetres of the fix can lie in any direction.
  if (distanceMetres <= Math.max(ARRIVAL_RADIUS_METRES, position.accuracyMetres)) {
    const hasArrived = !isStale && !isPositionApproximate(position);
    const title = t(hasArrived ? 'currentLocation.carPark.arrived' : 'currentLocation.carPark.directionUnknown');

    return <ListRow accessible leading={<IconDisc icon={SquareParking} />} title={title} subtitle={name} />;
  }

  const degrees = getBearingDegrees(position, carPark);

  return (
    <ListRow accessible leading={<CompassRose bearingDegrees={degrees} />} title={name}>
      <Text color="primary" font="semiBold">
        {formatDisplacement(position, carPark, units)}
      </Text>
      <Text variant="secondary">
        {t(isStale ? 'currentLocation.carPark.staleBearing' : 'currentLocation.carPark.bearing', { degrees })}
      </Text>
    </ListRow>
  );
}
