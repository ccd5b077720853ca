import clamp from 'lodash/clamp';
import { useMemo, useState } from 'react';

import { CLOSE_UP_ZOOM, MAX_ZOOM } from 'config/map';
import { doBoundsOverlap, fitCamera } from 'helpers/mapCamera';
import { listTrailOverlays, selectDrawnOverlays } from 'helpers/trailOverlays';
import { useManifestIndex } from 'hooks/useManifestIndex';
import { useServices } from 'hooks/useServices';

/**
 * Returns all downloaded trail maps as `overlays`, those within a close-up `view` as `overlaysInView`, and the
 * `drawnOverlays` among those. `view` is from useMapCamera.
 */
export function useTrailOverlays(view) {
  const { getFileUri } = useServices().downloadManager.index;
  const storedForestsById = useManifestIndex(index => index.getStoredForestsById());
  const [preferredUri, setPreferredUri] = useState(null);

  const overlays = useMemo(() => {
    const trails = [...storedForestsById.values()].flatMap(({ forest }) => forest.trails);

    return listTrailOverlays(trails, getFileUri);
  }, [storedForestsById, getFileUri]);
  const overlaysInView = overlays.filter(({ bounds }) => view.isCloseUp && doBoundsOverlap(bounds, view.bounds));

  function zoomToOverlay({ uri, bounds }) {
    const camera = fitCamera(bounds, view.size);

    setPreferredUri(uri);
    view.moveCamera({ ...camera, zoom: clamp(camera.zoom, Math.ceil(CLOSE_UP_ZOOM), MAX_ZOOM) });
  }

  return {
    overlays,
    overlaysInView,
    drawnOverlays: selectDrawnOverlays(overlaysInView, preferredUri),
    zoomToOverlay
  };
}
