import minBy from 'lodash/minBy';
import { useMemo, useState } from 'react';

import { MAX_PREVIEW_HEIGHT_PERCENT } from 'config/map';
import { getDistanceKm } from 'helpers/distance';
import { createSiteClusters } from 'helpers/siteClusters';

// Pins are also drawn around the screen, because they update only when a drag ends.
const PIN_AREA_SCALE = 2;
// A marker covers the pins whose centres are within this area around its own.
const OVERLAP_AREA_SIZE = { width: 72, height: 72 };
// The height of the attribution, the buttons above the preview card and half a pin.
const PREVIEW_CLEARANCE_PT = 115;

/** Clusters `sites` into `pins` and handles presses on them. The second argument is the result of useMapCamera. */
export function useSitePins(sites, { camera, bounds, size, moveCamera }) {
  const clusters = useMemo(() => createSiteClusters(sites), [sites]);
  const [selectedIds, setSelectedIds] = useState([]);

  function keepPinVisible(pin) {
    const coveredRatio = MAX_PREVIEW_HEIGHT_PERCENT / 100 + PREVIEW_CLEARANCE_PT / size.height;
    const lowestVisibleLat = bounds.s + coveredRatio * (bounds.n - bounds.s);

    if (pin.lat < lowestVisibleLat) {
      moveCamera({ ...camera, lat: camera.lat - (lowestVisibleLat - pin.lat) });
    }
  }

  function pressPin(pin) {
    const expansionCamera = clusters.getExpansionCamera(pin, size);
    if (expansionCamera) {
      setSelectedIds([]);
      moveCamera(expansionCamera);
      return;
    }

    setSelectedIds(clusters.getPinSites(pin).map(site => site.id));
    keepPinVisible(pin);
  }

  /** A native marker always takes the press, so the position dot passes it on to a pin that it covers. */
  function pressPinBelow(point) {
    const coveredPins = clusters.getPins({ ...point, zoom: camera.zoom }, OVERLAP_AREA_SIZE);
    if (coveredPins.length > 0) {
      pressPin(minBy(coveredPins, pin => getDistanceKm(point, pin)));
    }
  }

  return {
    pins: clusters.getPins(camera, { width: size.width * PIN_AREA_SCALE, height: size.height * PIN_AREA_SCALE }),
    selectedSites: sites.filter(site => selectedIds.includes(site.id)),
    pressPin,
    pressPinBelow,
    clearSelection: () => setSelectedIds([])
  };
}
