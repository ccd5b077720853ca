import { TZDate, tzOffset } from '@date-fns/tz';
import { format } from 'date-fns/format';
import memoize from 'lodash/memoize';
import memoizeOne from 'memoize-one';

import { DAY_MS, MINUTE_MS, UK_TIME_ZONE } from 'config/constants';

// In this module, `instant` is a Date, an ISO timestamp or epoch milliseconds, and `date` is a 'YYYY-MM-DD' string.
// Time zone conversions are memoized because each one calls Intl, which is slow on Android.

function formatUtcDate(epochMs) {
  return new Date(epochMs).toISOString().slice(0, 'YYYY-MM-DD'.length);
}

/** Formats `instant` in UK local time with a date-fns `pattern`, whatever the phone's time zone. */
export function formatUkInstant(instant, pattern) {
  return format(new TZDate(new Date(instant), UK_TIME_ZONE), pattern);
}

/** Returns the UK calendar date of `instant`. */
export const getUkDate = memoizeOne(instant => {
  const utcTime = new Date(instant);

  return formatUtcDate(utcTime.getTime() + tzOffset(UK_TIME_ZONE, utcTime) * MINUTE_MS);
});

/** Returns the Date at which UK clocks show `time` ('HH:mm', or '24:00' for the end of the day) on `date`. */
export const getUkInstant = memoize(
  (date, time) => {
    const [year, month, day] = date.split('-').map(Number);
    const [hours, minutes] = time.split(':').map(Number);

    return new Date(new TZDate(year, month - 1, day, hours, minutes, UK_TIME_ZONE).getTime());
  },
  (date, time) => `${date}T${time}`
);

export function isUkMidnight(instant) {
  return formatUkInstant(instant, 'HH:mm') === '00:00';
}

export function addCalendarDays(date, dayCount) {
  return formatUtcDate(Date.parse(date) + dayCount * DAY_MS);
}

export function countCalendarDays(startDate, endDate) {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}

/** Returns 0 for Sunday to 6 for Saturday. */
export function getDayOfWeek(date) {
  return new Date(date).getUTCDay();
}
