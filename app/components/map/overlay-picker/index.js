import Route from 'lucide-react-native/icons/route';

import FilterChip from 'components/common/filter-chip';
import HorizontalList from 'components/common/horizontal-list';
import { FLOATING_CHIP_STYLE } from 'components/map/floatingChipStyle';

/** Offers a choice when trail maps cover one another. `trailOverlays` is from useTrailOverlays. */
export default function OverlayPicker({ trailOverlays: { overlaysInView, drawnOverlays, setPreferredUri } }) {
  if (drawnOverlays.length === overlaysInView.length) {
    return null;
  }

  return (
    <HorizontalList>
      {overlaysInView.map(overlay => (
        <FilterChip
          key={overlay.uri}
          role="radio"
          icon={Route}
          isSelected={overlay === drawnOverlays[0]}
          label={overlay.name}
          style={FLOATING_CHIP_STYLE}
          onPress={() => setPreferredUri(overlay.uri)}
        />
      ))}
    </HorizontalList>
  );
}
