import { MIN_ZOOM } from 'config/map';
import { isInBounds } from 'helpers/mapProjection';

// In this module a camera is `{ lat, lng, zoom }`, `bounds` is `{ n, s, e, w }`, and `size` is the map's
// `{ width, height }` in points. The projection is Web Mercator.

const ENGLAND_BOUNDS = { n: 55.9, s: 49.8, e: 1.9, w: -6.5 };
const MAINLAND_BOUNDS = { ...ENGLAND_BOUNDS, e: 2.3, w: -5.9 };
const INITIAL_ZOOM = 8;

const ZOOM_0_DEGREES_PER_POINT = 360 / 256;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** Returns the projected distance of `lat` from the equator, on the scale of degrees of longitude. */
function projectLatitude(lat) {
  return Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE;
}

function unprojectLatitude(projectedLat) {
  return Math.atan(Math.sinh(projectedLat * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE;
}

export function getCameraBounds({ lat, lng, zoom }, size) {
  const degreesPerPoint = ZOOM_0_DEGREES_PER_POINT / 2 ** zoom;
  const halfWidth = (size.width * degreesPerPoint) / 2;
  const halfHeight = (size.height * degreesPerPoint) / 2;

  return {
    n: unprojectLatitude(projectLatitude(lat) + halfHeight),
    s: unprojectLatitude(projectLatitude(lat) - halfHeight),
    e: lng + halfWidth,
    w: lng - halfWidth
  };
}

/** Returns the closest camera that shows all of `bounds`. */
export function fitCamera({ n, s, e, w }, size) {
  const top = projectLatitude(n);
  const bottom = projectLatitude(s);
  const degreesPerPoint = Math.max((e - w) / size.width, (top - bottom) / size.height);

  return {
    lat: unprojectLatitude((top + bottom) / 2),
    lng: (e + w) / 2,
    zoom: Math.log2(ZOOM_0_DEGREES_PER_POINT / degreesPerPoint)
  };
}

export function doBoundsOverlap(first, second) {
  return first.w <= second.e && second.w <= first.e && first.s <= second.n && second.s <= first.n;
}

/** Returns true when the bundled tiles cover `point` at every zoom. */
export function isOnBaseMap(point) {
  return isInBounds(point, ENGLAND_BOUNDS);
}

export function getOverviewCamera(size) {
  const camera = fitCamera(MAINLAND_BOUNDS, size);

  return { ...camera, zoom: Math.max(camera.zoom, MIN_ZOOM) };
}

/** Returns a camera on the region around `position`, or on all of England when that is null or elsewhere. */
export function getInitialCamera(position, size) {
  if (!position || !isOnBaseMap(position)) {
    return getOverviewCamera(size);
  }

  return { lat: position.lat, lng: position.lng, zoom: INITIAL_ZOOM };
}
