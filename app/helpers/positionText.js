import { bearing } from '@turf/bearing';
import i18next from 'i18next';

import { METRES_PER_KM } from 'config/constants';
import { getDistanceKm } from 'helpers/distance';
import { formatCoordinates, formatDistance, formatDuration, formatTime, formatWeekdayAndDate } from 'helpers/format';
import { getGridReference } from 'helpers/gridReference';
import { getPositionAgeMin } from 'helpers/positionQuality';

const FEET_PER_METRE = 3.28084;
const YARDS_PER_METRE = FEET_PER_METRE / 3;
const COMPASS_POINTS = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw'];

/** Returns "60 m" or "70 yd" below 1,000 of that unit, and otherwise "1.2 km" or "0.7 mi". */
export function formatShortDistance(distanceMetres, units) {
  const distance = units === 'mi' ? distanceMetres * YARDS_PER_METRE : distanceMetres;
  const value = distance < 20 ? Math.round(distance) : Math.round(distance / 10) * 10;

  return value < 1000
    ? i18next.t(`position.shortDistance.${units}`, { value })
    : formatDistance(distanceMetres / METRES_PER_KM, units);
}

/** Returns "210 m" or "689 ft". */
export function formatHeight(heightMetres, units) {
  const value = Math.round(units === 'mi' ? heightMetres * FEET_PER_METRE : heightMetres);

  return i18next.t(`position.height.${units}`, { value });
}

/** Returns the direction between two `{ lat, lng }` points, in whole degrees clockwise from true north. */
export function getBearingDegrees(from, to) {
  return Math.round(bearing([from.lng, from.lat], [to.lng, to.lat]) + 360) % 360;
}

/** Returns "250 m north-east". */
export function formatDisplacement(from, to, units) {
  const compassIndex = Math.round((getBearingDegrees(from, to) / 360) * COMPASS_POINTS.length) % COMPASS_POINTS.length;

  return i18next.t(`position.displacement.${COMPASS_POINTS[compassIndex]}`, {
    distance: formatShortDistance(getDistanceKm(from, to) * METRES_PER_KM, units)
  });
}

/** Returns "Just now" or "5 min ago". */
export function formatPositionAge(position, now) {
  const ageMin = getPositionAgeMin(position, now);

  return ageMin === 0 ? i18next.t('position.justNow') : i18next.t('position.age', { duration: formatDuration(ageMin) });
}

/** Returns a message that tells its reader where the visitor was, how precisely and when. */
export function formatSharedPosition(position, units) {
  const gridReference = getGridReference(position);

  const lines = [
    i18next.t('position.shared.heading', {
      time: formatTime(position.timestampMs),
      date: formatWeekdayAndDate(position.timestampMs),
      accuracy: formatShortDistance(position.accuracyMetres, units)
    }),
    gridReference && i18next.t('position.shared.gridReference', { gridReference }),
    i18next.t('position.shared.coordinates', { coordinates: formatCoordinates(position) })
  ];

  return lines.filter(Boolean).join('\n');
}
