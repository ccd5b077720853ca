import { useTranslation } from 'react-i18next';

import { POSITION_IMAGES } from 'components/map/markerImages';
import { MARKER_Z_INDEXES } from 'config/map';
import { useLatestPosition } from 'hooks/useLatestPosition';
import { usePlatform } from 'hooks/usePlatform';
import { usePositionWatch } from 'hooks/usePositionWatch';

/** The visitor's dot, which follows them while the screen is visible. `onPress` receives their position. */
export default function PositionMarker({ onPress }) {
  const { MapMarker } = usePlatform().components;
  const { t } = useTranslation();
  const { position, isStale } = useLatestPosition();
  usePositionWatch();

  if (!position) {
    return null;
  }

  return (
    <MapMarker
      image={isStale ? POSITION_IMAGES.stale : POSITION_IMAGES.current}
      label={t(isStale ? 'map.stalePosition' : 'map.position')}
      lat={position.lat}
      lng={position.lng}
      zIndex={MARKER_Z_INDEXES.position}
      onPress={() => onPress(position)}
    />
  );
}
