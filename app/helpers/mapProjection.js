import { bbox } from '@turf/bbox';
import CheapRuler from 'cheap-ruler';
import clamp from 'lodash/clamp';

import { getDistanceKm } from 'helpers/distance';

// In this module `bounds` is `{ n, s, e, w }` in degrees and a size is `{ width, height }`. A trail map is drawn to
// true north and spans a few kilometres, over which a linear projection is within about a metre of Web Mercator.

const GRID_FILL_RATIO = 0.56;

function createRuler({ n, s }) {
  return new CheapRuler((n + s) / 2, 'meters');
}

/** Returns the `[x, y]` offset of `point` from the top left corner of a map of `mapSize` that covers `bounds`. */
export function projectPoint(point, bounds, mapSize) {
  return [
    ((point.lng - bounds.w) / (bounds.e - bounds.w)) * mapSize.width,
    ((bounds.n - point.lat) / (bounds.n - bounds.s)) * mapSize.height
  ];
}

export function projectRoute(route, bounds, mapSize) {
  return route.map(([lng, lat]) => projectPoint({ lat, lng }, bounds, mapSize));
}

/** Returns the distance from `point` to the nearest edge of `bounds`, or 0 when it is inside. */
export function getDistanceToBoundsKm(point, bounds) {
  return getDistanceKm(point, { lat: clamp(point.lat, bounds.s, bounds.n), lng: clamp(point.lng, bounds.w, bounds.e) });
}

export function isInBounds(point, bounds) {
  return getDistanceToBoundsKm(point, bounds) === 0;
}

export function getBoundsSizeMetres(bounds) {
  const { n, s, e, w } = bounds;
  const ruler = createRuler(bounds);

  return { width: ruler.distance([w, n], [e, n]), height: ruler.distance([w, n], [w, s]) };
}

/** Returns undistorted bounds for a map of `mapSize`, of which `route` spans the middle `fillRatio`. */
export function getRouteBounds(route, mapSize, fillRatio) {
  const [w, s, e, n] = bbox({ type: 'LineString', coordinates: route });
  const routeSize = getBoundsSizeMetres({ n, s, e, w });
  const metresPerPoint = Math.max(routeSize.width / mapSize.width, routeSize.height / mapSize.height) / fillRatio;

  const ruler = createRuler({ n, s });
  const centre = [(w + e) / 2, (n + s) / 2];
  const halfWidth = (mapSize.width * metresPerPoint) / 2;
  const halfHeight = (mapSize.height * metresPerPoint) / 2;
  const [east, north] = ruler.offset(centre, halfWidth, halfHeight);
  const [west, south] = ruler.offset(centre, -halfWidth, -halfHeight);

  return { n: north, s: south, e: east, w: west };
}

/** Returns the layout of a grid that fills `viewSize` around the route of `trail`, in the form of getImageLayout. */
export function getGridLayout(trail, viewSize) {
  return { size: viewSize, fillScale: 1, bounds: getRouteBounds(trail.route, viewSize, GRID_FILL_RATIO) };
}

/** Returns the `size` at which the map image fits in `viewSize`, the `fillScale` that covers it, and its `bounds`. */
export function getImageLayout(trail, viewSize) {
  const scales = [viewSize.width / trail.mapWidthPx, viewSize.height / trail.mapHeightPx];
  const fitScale = Math.min(...scales);

  return {
    size: { width: trail.mapWidthPx * fitScale, height: trail.mapHeightPx * fitScale },
    fillScale: Math.max(...scales) / fitScale,
    bounds: trail.mapBounds
  };
}

export function hasMap(trail) {
  return trail.mapFileUrl !== null || trail.route !== null;
}

/** Returns true when a position can be related to the map or the route of `trail`. */
export function isGeoreferenced(trail) {
  return trail.mapBounds !== null || trail.route !== null;
}

/** Returns the longest length of 1, 2 or 5 times a power of ten that does not exceed `maxMetres`. */
export function getScaleBarMetres(maxMetres) {
  const powerOfTen = 10 ** Math.floor(Math.log10(maxMetres));

  return [5, 2].map(factor => factor * powerOfTen).find(metres => metres <= maxMetres) ?? powerOfTen;
}
