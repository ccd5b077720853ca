import min from 'lodash/min';

import { MINUTE_MS, SECOND_MS } from 'config/constants';
import { isPositionApproximate } from 'helpers/positionQuality';
import { advanceMatch, resumeMatch, startMatch } from 'helpers/routeMatching';
import { getSampleDistances, interpolatePoint, sampleRoute } from 'helpers/routeSampling';

const ROUTE_TOLERANCE_METRES = 40;
const REJOIN_TOLERANCE_METRES = 25;
const OFF_ROUTE_FIX_COUNT = 3;
const MAX_FIX_INTERVAL_MS = 30 * SECOND_MS;
const MAX_FIX_SPACING_METRES = 150;
// The weight of a new fix in the moving average that keeps scatter from being taken for movement.
const SMOOTHING_WEIGHT = 0.3;

/**
 * @typedef {object} RouteProgress
 * @property {?import('helpers/routeMatching').RouteMatch} match Null until the visitor reaches the route.
 * @property {?number} matchedAtMs The time of the last fix on the route.
 * @property {?number[]} smoothedPoint The moving average of the fixes on the route, as `[lng, lat]`.
 * @property {?{ lat: number, lng: number }} nearestPoint The point of the route that is nearest to the last fix.
 * @property {number} detourFraction The distance back to the route while isOffRoute, as a fraction of its length.
 * @property {number} distantFixCount Consecutive fixes that were too far from the route to be on it.
 * @property {boolean} isOffRoute The visitor has left the route after reaching it and before finishing it.
 */

/** @type {RouteProgress} */
export const INITIAL_PROGRESS = {
  match: null,
  matchedAtMs: null,
  smoothedPoint: null,
  nearestPoint: null,
  detourFraction: 0,
  distantFixCount: 0,
  isOffRoute: false
};

/** Prepares the route of `trail` for updateProgress. */
export function prepareRoute({ route, durationMin }) {
  const sampledRoute = sampleRoute(route);
  const durationSeconds = (durationMin * MINUTE_MS) / SECOND_MS;

  return { ...sampledRoute, speedMetresPerSecond: sampledRoute.lengthMetres / durationSeconds };
}

/** Returns the `match` and `smoothedPoint` after a fix on the route. */
function matchFix(route, { match, matchedAtMs, smoothedPoint }, position) {
  const fix = { point: [position.lng, position.lat], accuracyMetres: position.accuracyMetres };

  // A refresh can replace the route during a walk.
  if (match?.costs.forward.length !== route.samples.length) {
    return { match: startMatch(route, fix), smoothedPoint: fix.point };
  }

  const elapsedMs = position.timestampMs - matchedAtMs;
  if (elapsedMs > MAX_FIX_INTERVAL_MS || route.ruler.distance(smoothedPoint, fix.point) > MAX_FIX_SPACING_METRES) {
    return { match: resumeMatch(route, match, fix, elapsedMs), smoothedPoint: fix.point };
  }

  const point = interpolatePoint(smoothedPoint, fix.point, SMOOTHING_WEIGHT);

  return { match: advanceMatch(route, match, { ...fix, point }), smoothedPoint: point };
}

/** @returns {RouteProgress} The progress along `route` after a new `position`. */
export function updateProgress(route, progress, position) {
  if (isPositionApproximate(position)) {
    return progress;
  }

  const sampleDistances = getSampleDistances(route, [position.lng, position.lat]);
  const offsetMetres = min(sampleDistances);
  const [lng, lat] = route.samples[sampleDistances.indexOf(offsetMetres)];
  const nearestPoint = { lat, lng };

  // Rejoining needs a nearer fix than leaving, so a walk along the limit warns only once.
  const toleranceMetres = progress.isOffRoute
    ? REJOIN_TOLERANCE_METRES
    : ROUTE_TOLERANCE_METRES + position.accuracyMetres;
  if (offsetMetres > toleranceMetres) {
    const distantFixCount = progress.distantFixCount + 1;
    const isUnderWay = progress.match !== null && !progress.match.hasArrived;
    const isOffRoute = isUnderWay && distantFixCount >= OFF_ROUTE_FIX_COUNT;
    const detourFraction = isOffRoute ? offsetMetres / route.lengthMetres : 0;

    return { ...progress, nearestPoint, detourFraction, distantFixCount, isOffRoute };
  }

  return {
    ...INITIAL_PROGRESS,
    ...matchFix(route, progress, position),
    matchedAtMs: position.timestampMs,
    nearestPoint
  };
}
