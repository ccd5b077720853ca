import { useSelector } from 'react-redux';

import BottomTray from 'components/common/bottom-tray';
import Screen from 'components/common/screen';
import ScrollContent from 'components/common/scroll-content';
import CarParkCard from 'components/current-location/car-park-card';
import EmergencyAdvice from 'components/current-location/emergency-advice';
import MissingPosition from 'components/current-location/missing-position';
import PositionCard from 'components/current-location/position-card';
import SharePositionButton from 'components/current-location/share-position-button';
import { useForest } from 'hooks/useForest';
import { useForests } from 'hooks/useForests';
import { usePositionWatch } from 'hooks/usePositionWatch';
import { selectLocationStatus } from 'store/tracking';

/** Shows the way to the car park of the forest with `forestId`, or without it to the nearest forest car park. */
export default function CurrentLocationScreen({ forestId }) {
  const { forest } = useForest(forestId);
  const { forests } = useForests();
  const status = useSelector(selectLocationStatus);
  const hasPosition = status === 'found';
  usePositionWatch();

  const footer = hasPosition && (
    <BottomTray>
      <SharePositionButton />
    </BottomTray>
  );

  return (
    <Screen footer={footer}>
      <ScrollContent>
        {hasPosition ? <PositionCard /> : <MissingPosition status={status} />}
        {hasPosition && <CarParkCard forests={forest ? [forest] : forests} />}
        <EmergencyAdvice />
      </ScrollContent>
    </Screen>
  );
}
