import { LatLon } from 'geodesy/osgridref.js';

// Eight digits name a 10 m square, which suits a phone's accuracy and the conversion's error of up to 5 m.
const DIGIT_COUNT = 8;

/** Returns the Ordnance Survey grid reference of `point`, such as "NY 2073 2448", or null outside the National Grid. */
export function getGridReference(point, digitCount = DIGIT_COUNT) {
  try {
    return new LatLon(point.lat, point.lng).toOsGrid().toString(digitCount);
  } catch {
    // geodesy reports a point outside the grid only by throwing.
    return null;
  }
}
