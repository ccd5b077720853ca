import createHttpError from 'http-errors';

const COORDINATE_DECIMALS = 6;
const KM_PER_DEGREE_LATITUDE = 111;

// PostgreSQL raises an underflow error when the haversine formula squares a difference such as 1e-200.
function roundCoordinate(degrees) {
  return Number(degrees.toFixed(COORDINATE_DECIMALS));
}

/**
 * Returns the circle that the query parameters describe, or null without a point. minLat and maxLat enclose the
 * circle, so that a query can discard most rows before it computes a distance.
 */
export function parseSearchArea({ lat, lng, radiusKm = Infinity }) {
  if (lat === undefined && lng === undefined && radiusKm === Infinity) {
    return null;
  }

  if (lat === undefined || lng === undefined) {
    throw createHttpError(400, `Parameter ${lat === undefined ? 'lat' : 'lng'} is missing: a point needs lat and lng.`);
  }

  return {
    lat: roundCoordinate(lat),
    lng: roundCoordinate(lng),
    radiusKm,
    minLat: lat - radiusKm / KM_PER_DEGREE_LATITUDE,
    maxLat: lat + radiusKm / KM_PER_DEGREE_LATITUDE
  };
}
