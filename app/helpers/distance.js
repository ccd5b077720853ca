import { distance } from '@turf/distance';
import sortBy from 'lodash/sortBy';

const CAR_PARK_RADIUS_KM = 0.1;

/** Returns the haversine distance between two `{ lat, lng }` points. */
export function getDistanceKm(from, to) {
  return distance([from.lng, from.lat], [to.lng, to.lat]);
}

/** Returns the car park of `forest` as `{ lat, lng }`, or null when its position is not published. */
export function getCarPark(forest) {
  return forest.carParkLat === null ? null : { lat: forest.carParkLat, lng: forest.carParkLng };
}

/** Returns the point to travel to: the car park of `forest`, or the forest's own point without one. */
export function getArrivalPoint(forest) {
  return getCarPark(forest) ?? { lat: forest.lat, lng: forest.lng };
}

function measureForest(origin, forest) {
  const carPark = getCarPark(forest);
  const pointDistanceKm = getDistanceKm(origin, forest);
  const carParkDistanceKm = carPark ? getDistanceKm(origin, carPark) : Number.MAX_VALUE;

  // A visitor in the car park has arrived, however far away the forest's own point is.
  const distanceKm = carParkDistanceKm <= CAR_PARK_RADIUS_KM ? 0 : pointDistanceKm;

  return { forest, distanceKm, carParkDistanceKm, pointDistanceKm };
}

function compareMeasurements(first, second) {
  return (
    first.distanceKm - second.distanceKm ||
    first.carParkDistanceKm - second.carParkDistanceKm ||
    first.pointDistanceKm - second.pointDistanceKm
  );
}

export function getForestDistanceKm(origin, forest) {
  return measureForest(origin, forest).distanceKm;
}

/** Returns up to `limit` of `{ forest, distanceKm }`, nearest to `origin` first, for forests that pass `predicate`. */
export function getNearestForests(forests, origin, limit, predicate = () => true) {
  const measurements = forests.map(forest => measureForest(origin, forest)).sort(compareMeasurements);

  const nearestForests = [];
  for (const { forest, distanceKm } of measurements) {
    if (nearestForests.length === limit) {
      break;
    }
    if (predicate(forest)) {
      nearestForests.push({ forest, distanceKm });
    }
  }

  return nearestForests;
}

/** Returns copies of `points` with their `distanceKm` from `origin`, nearest first. */
export function sortByDistance(points, origin) {
  return sortBy(
    points.map(point => ({ ...point, distanceKm: getDistanceKm(origin, point) })),
    'distanceKm'
  );
}
