import { distance } from '@turf/distance';
import { degreesToRadians, earthRadius, lineString, multiLineString, round } from '@turf/helpers';
import { length } from '@turf/length';
import { simplify } from '@turf/simplify';

import { MAX_TRAIL_LENGTH_KM, MIN_TRAIL_LENGTH_KM } from '../limits.js';
import { InputError } from '../problems.js';
import { getClimbMetres, getElevations, smoothElevations } from './elevation.js';

const SIMPLIFY_TOLERANCE_METRES = 1.5;
const COORDINATE_DECIMALS = 6;
const ELEVATION_DECIMALS = 1;
const LENGTH_DECIMALS = 3;

// Douglas-Peucker is recursive, and quadratic on a zigzag. Batches bound its stack depth and its time.
const SIMPLIFY_BATCH_SIZE = 1000;

function getCumulativeDistancesMetres(points) {
  const distancesMetres = [0];
  for (let index = 1; index < points.length; index += 1) {
    distancesMetres.push(distancesMetres.at(-1) + distance(points[index - 1], points[index], { units: 'metres' }));
  }

  return distancesMetres;
}

// A degree of longitude is shorter than a degree of latitude, so a tolerance in degrees would depend on direction.
function projectToMetres(points) {
  const longitudeScale = Math.cos(degreesToRadians(points[0][1]));

  return points.map(([lng, lat]) =>
    [lng * longitudeScale, lat].map(degrees => degreesToRadians(degrees) * earthRadius)
  );
}

// Turf carries a third coordinate through unchanged, which identifies the points that it keeps.
function findSignificantIndexes(planarPoints) {
  const indexedPoints = planarPoints.map(([x, y], index) => [x, y, index]);
  const indexes = [];

  for (let startIndex = 0; startIndex < indexedPoints.length - 1; startIndex += SIMPLIFY_BATCH_SIZE) {
    const line = lineString(indexedPoints.slice(startIndex, startIndex + SIMPLIFY_BATCH_SIZE + 1));
    const { geometry } = simplify(line, { tolerance: SIMPLIFY_TOLERANCE_METRES, highQuality: true, mutate: true });
    indexes.push(...geometry.coordinates.map(([, , index]) => index));
  }

  return indexes;
}

// The elevation profile is simplified as well as the plan, or a hill on a straight path would disappear.
function simplifyRoute(points, elevations, distancesMetres) {
  const planIndexes = findSignificantIndexes(projectToMetres(points));
  const profile = elevations?.map((elevation, index) => [distancesMetres[index], elevation]);
  const keptIndexes = new Set([...planIndexes, ...(profile ? findSignificantIndexes(profile) : [])]);

  return [...keptIndexes]
    .sort((first, second) => first - second)
    .map(index => roundPoint(points[index], elevations?.[index]));
}

function roundPoint([lng, lat], elevation) {
  const point = [round(lng, COORDINATE_DECIMALS), round(lat, COORDINATE_DECIMALS)];
  if (elevation !== undefined) {
    point.push(round(elevation, ELEVATION_DECIMALS));
  }

  // Adding 0 turns -0 into 0, which is what the database returns.
  return point.map(coordinate => coordinate + 0);
}

function sumSegmentClimbs(segments, elevations) {
  let climbMetres = 0;
  let startIndex = 0;

  for (const segment of segments) {
    climbMetres += getClimbMetres(elevations.slice(startIndex, startIndex + segment.length));
    startIndex += segment.length;
  }

  return climbMetres;
}

/** Joins segments into one simplified route. A gap between segments adds no length or climb. */
export function buildRoute(segments) {
  const lengthKm = round(length(multiLineString(segments)), LENGTH_DECIMALS);
  if (lengthKm < MIN_TRAIL_LENGTH_KM || lengthKm > MAX_TRAIL_LENGTH_KM) {
    throw new InputError(
      `is ${lengthKm} km long; a trail is between ${MIN_TRAIL_LENGTH_KM} and ${MAX_TRAIL_LENGTH_KM} km`
    );
  }

  const points = segments.flat();
  const distancesMetres = getCumulativeDistancesMetres(points);
  const recordedElevations = getElevations(points);
  const elevations = recordedElevations && smoothElevations(recordedElevations, distancesMetres);
  const gapsKm = segments.slice(1).map((segment, index) => distance(segments[index].at(-1), segment[0]));

  return {
    route: simplifyRoute(points, elevations, distancesMetres),
    lengthKm,
    climbMetres: elevations && sumSegmentClimbs(segments, elevations),
    longestGapKm: Math.max(0, ...gapsKm)
  };
}
