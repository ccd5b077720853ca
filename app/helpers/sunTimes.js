import { getTimes } from 'suncalc';

import { MINUTE_MS } from 'config/constants';

function truncateToMinute(instant) {
  return new Date(Math.floor(instant / MINUTE_MS) * MINUTE_MS);
}

/** Returns sunrise and sunset at `point` on `date` ('YYYY-MM-DD'), in the whole minutes that the app displays. */
export function getSunTimes(point, date) {
  const { sunrise, sunset } = getTimes(new Date(`${date}T12:00:00Z`), point.lat, point.lng);

  return { sunrise: truncateToMinute(sunrise), sunset: truncateToMinute(sunset) };
}
