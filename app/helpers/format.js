import i18next from 'i18next';

import { BYTES_PER_MB, MILES_PER_KM } from 'config/constants';
import { formatUkInstant } from 'helpers/ukTime';

const MIN_DISPLAYED_MB = 0.1;

/** Returns "5.9 km" or "3.7 mi". `units` is 'km' or 'mi'. */
export function formatDistance(distanceKm, units) {
  const distance = units === 'mi' ? distanceKm * MILES_PER_KM : distanceKm;

  return i18next.t(`format.${units}`, { value: distance.toFixed(1) });
}

/** Returns "45 min", "2 h" or "1 h 45 min". */
export function formatDuration(durationMin) {
  const hours = Math.floor(durationMin / 60);
  const minutes = durationMin % 60;

  if (hours === 0) {
    return i18next.t('format.minutes', { minutes });
  }

  return i18next.t(minutes === 0 ? 'format.hours' : 'format.hoursAndMinutes', { hours, minutes });
}

/** Returns "12.4 MB". A size above zero never rounds down to "0.0 MB". */
export function formatMegabytes(sizeBytes) {
  const sizeMb = sizeBytes === 0 ? 0 : Math.max(sizeBytes / BYTES_PER_MB, MIN_DISPLAYED_MB);

  return i18next.t('format.megabytes', { value: sizeMb.toFixed(1) });
}

/** Returns the UK time of `instant`, such as "16:08". */
export function formatTime(instant) {
  return formatUkInstant(instant, 'HH:mm');
}

/** Returns "8 Jan", with the year when it is not the year of `now`. */
export function formatDate(instant, now) {
  const isCurrentYear = formatUkInstant(instant, 'yyyy') === formatUkInstant(now, 'yyyy');

  return formatUkInstant(instant, isCurrentYear ? 'd\u00a0MMM' : 'd\u00a0MMM yyyy');
}

/** Returns "Sat 9 Jan". */
export function formatWeekdayAndDate(instant) {
  return formatUkInstant(instant, 'EEE d MMM');
}

/** Joins the non-empty `parts` with a middle dot. */
export function joinDetails(parts) {
  return parts.filter(Boolean).join(' · ');
}

/** Returns "54.60923, -3.22794". Five decimal places are about one metre. */
export function formatCoordinates({ lat, lng }) {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}

/** Returns the address and postcode of `forest`, or an empty string. */
export function formatAddress(forest) {
  return [forest.address, forest.postcode].filter(Boolean).join(', ');
}
