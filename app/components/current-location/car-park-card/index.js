import minBy from 'lodash/minBy';
import SquareParking from 'lucide-react-native/icons/square-parking';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import IconDisc from 'components/common/icon-disc';
import ListRow from 'components/common/list-row';
import Text from 'components/common/text';
import CompassRose from 'components/current-location/compass-rose';
import { getCarPark, getDistanceKm } from 'helpers/distance';
import { isPositionApproximate } from 'helpers/positionQuality';
import { formatDisplacement, getBearingDegrees } from 'helpers/positionText';
import { selectUnits } from 'store/settings';
import { selectLivePosition } from 'store/tracking';

const ARRIVAL_RADIUS_KM = 0.03;

/** The way to the nearest car park among `forests`. Render it only when there is a fix. */
export default function CarParkCard({ forests }) {
  const { t } = useTranslation();
  const position = useSelector(selectLivePosition);
  const units = useSelector(selectUnits);

  const forest = minBy(forests.filter(getCarPark), candidate => getDistanceKm(position, getCarPark(candidate)));
  if (!forest) {
    return null;
  }

  const carPark = getCarPark(forest);
  const name = t('currentLocation.carPark.name', { forestName: forest.name });
  if (getDistanceKm(position, carPark) <= ARRIVAL_RADIUS_KM && !isPositionApproximate(position)) {
    return (
      <ListRow
        accessible
        leading={<IconDisc icon={SquareParking} />}
        title={t('currentLocation.carPark.arrived')}
        subtitle={name}
      />
    );
  }

  const degrees = getBearingDegrees(position, carPark);

  return (
    <ListRow accessible leading={<CompassRose bearingDegrees={degrees} />} title={name}>
      <Text color="primary" font="semiBold">
        {formatDisplacement(position, carPark, units)}
      </Text>
      <Text variant="secondary">{t('currentLocation.carPark.bearing', { degrees })}</Text>
    </ListRow>
  );
}
