import Route from 'lucide-react-native/icons/route';

import HorizontalList from 'components/common/horizontal-list';
import FloatingChip from 'components/map/floating-chip';

/** Offers a choice when trail maps cover one another. `trailOverlays` is from useTrailOverlays. */
export default function OverlayPicker({ trailOverlays: { overlaysInView, drawnOverlays, zoomToOverlay } }) {
  if (drawnOverlays.length === overlaysInView.length) {
    return null;
  }

  return (
    <HorizontalList>
      {overlaysInView.map(overlay => (
        <FloatingChip
          key={overlay.uri}
          role="radio"
          icon={Route}
          isSelected={overlay === drawnOverlays[0]}
          label={overlay.name}
          onPress={() => zoomToOverlay(overlay)}
        />
      ))}
    </HorizontalList>
  );
}
