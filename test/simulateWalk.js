import CheapRuler from 'cheap-ruler';
import { randomLcg, randomNormal } from 'd3-random';

import { INITIAL_PROGRESS, prepareRoute, updateProgress } from 'helpers/routeProgress';

const ORIGIN = [-3.2, 54.6];
const FIX_INTERVAL_MS = 2000;
const METRES_PER_FIX = 2;
const METRES_PER_MINUTE = 60;

const ruler = new CheapRuler(ORIGIN[1], 'meters');

// In this module, a path is a list of [x, y] points in metres east and north of ORIGIN.

/** Parses a path such as '0,0 0,500'. */
export function parsePath(text) {
  return text.split(' ').map(point => point.split(',').map(Number));
}

export function buildRoute(path) {
  return path.map(([x, y]) => ruler.offset(ORIGIN, x, y));
}

export function buildPosition([x, y], overrides) {
  const [lng, lat] = ruler.offset(ORIGIN, x, y);

  return { lat, lng, accuracyMetres: 10, ...overrides };
}

/** Returns the fixes of a walk along `path` at 1 m/s. */
export function simulateWalk(path, startMs = 0) {
  const line = buildRoute(path);
  const fixCount = Math.round(ruler.lineDistance(line) / METRES_PER_FIX) + 1;

  return Array.from({ length: fixCount }, (_, index) => {
    const [lng, lat] = ruler.along(line, index * METRES_PER_FIX);

    return { lat, lng, accuracyMetres: 10, timestampMs: startMs + index * FIX_INTERVAL_MS };
  });
}

/**
 * Adds a normal error with a standard deviation of 10 m on each axis.
 * `correlation` is between consecutive errors: 0 scatters the fixes, and 0.95 makes them drift as under trees.
 */
export function addNoise(positions, { seed, correlation }) {
  const getError = randomNormal.source(randomLcg(seed))(0, 10);
  let errors = [getError(), getError()];

  return positions.map(position => {
    errors = errors.map(error => correlation * error + Math.sqrt(1 - correlation ** 2) * getError());
    const [lng, lat] = ruler.offset([position.lng, position.lat], ...errors);

    return { ...position, lat, lng };
  });
}

/** Returns the progress after each of `positions`, on a trail along `path` whose usual pace is 1 m/s. */
export function trackPositions(path, positions) {
  const line = buildRoute(path);
  const route = prepareRoute({ route: line, durationMin: ruler.lineDistance(line) / METRES_PER_MINUTE });
  let progress = INITIAL_PROGRESS;

  return positions.map(position => {
    progress = updateProgress(route, progress, position);

    return progress;
  });
}
