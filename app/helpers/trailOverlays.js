import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';

import { doBoundsOverlap } from 'helpers/mapCamera';

// The map decodes each image whole, which takes up to 67 MB.
const MAX_OVERLAY_COUNT = 3;

/** Returns an overlay for each georeferenced map of `trails` that `getFileUri` finds. */
export function listTrailOverlays(trails, getFileUri) {
  const overlays = trails
    .map(({ mapFileUrl, mapBounds, name, forestId }) => ({
      uri: getFileUri(mapFileUrl),
      bounds: mapBounds,
      name,
      forestId,
      mapFileUrl
    }))
    .filter(({ uri, bounds }) => uri && bounds);

  // Trails often share one map.
  return uniqBy(overlays, 'uri');
}

/** Returns the `overlays` to draw, starting with `preferredUri`. The images are opaque, so no two of them overlap. */
export function selectDrawnOverlays(overlays, preferredUri) {
  const drawnOverlays = [];

  for (const overlay of sortBy(overlays, ({ uri }) => uri !== preferredUri)) {
    if (!drawnOverlays.some(({ bounds }) => doBoundsOverlap(bounds, overlay.bounds))) {
      drawnOverlays.push(overlay);
    }
  }

  return drawnOverlays.slice(0, MAX_OVERLAY_COUNT);
}
