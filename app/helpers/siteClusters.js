import { bbox } from '@turf/bbox';
import { featureCollection, point } from '@turf/helpers';
import Supercluster from 'supercluster';

import { CLOSE_UP_ZOOM, LOCAL_ZOOM, MAX_ZOOM, MIN_ZOOM } from 'config/map';
import { fitCamera, getCameraBounds } from 'helpers/mapCamera';

const CLUSTER_OPTIONS = { extent: 256, radius: 48, minZoom: Math.floor(MIN_ZOOM), maxZoom: MAX_ZOOM };

// MapKit fits bounds inside the safe area, so a map that is asked for zoom 8 can stop at 7.75.
const ZOOM_TOLERANCE = 0.3;
// Zooming out by this much from an exact fit keeps the sites clear of the controls.
const FIT_MARGIN_ZOOM = 0.8;
const MAX_EXPANSION_ZOOM = Math.floor(CLOSE_UP_ZOOM);

function createPin({ geometry, properties }) {
  const [lng, lat] = geometry.coordinates;
  const { site, cluster_id: clusterId, point_count: siteCount } = properties;

  return site ? { id: site.id, lat, lng, site } : { id: `cluster:${clusterId}`, lat, lng, clusterId, siteCount };
}

/** Groups `sites` into pins. A pin has an `id`, `lat` and `lng`, and either a `site` or a cluster's `siteCount`. */
export function createSiteClusters(sites) {
  const features = sites.map(site => point([site.record.lng, site.record.lat], { site }));
  const index = new Supercluster(CLUSTER_OPTIONS).load(features);

  function getPins(camera, size) {
    const { n, s, e, w } = getCameraBounds(camera, size);

    return index.getClusters([w, s, e, n], Math.floor(camera.zoom + ZOOM_TOLERANCE)).map(createPin);
  }

  function getPinSites(pin) {
    return pin.site ? [pin.site] : index.getLeaves(pin.clusterId, Infinity).map(leaf => leaf.properties.site);
  }

  /** Returns a camera that splits `pin`, or null when its sites stay together at every zoom of the road map. */
  function getExpansionCamera(pin, size) {
    const expansionZoom = pin.site ? Infinity : index.getClusterExpansionZoom(pin.clusterId);
    if (expansionZoom > MAX_EXPANSION_ZOOM) {
      return null;
    }

    const [w, s, e, n] = bbox(featureCollection(index.getLeaves(pin.clusterId, Infinity)));
    const camera = fitCamera({ n, s, e, w }, size);
    const fittedZoom = Math.min(Math.floor(camera.zoom - FIT_MARGIN_ZOOM), LOCAL_ZOOM);

    return { ...camera, zoom: Math.max(fittedZoom, expansionZoom) };
  }

  return { getPins, getPinSites, getExpansionCamera };
}
