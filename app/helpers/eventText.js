import i18next from 'i18next';

import { formatTime, formatWeekdayAndDate } from 'helpers/format';
import { countCalendarDays, formatUkInstant, getUkDate, isUkMidnight } from 'helpers/ukTime';

const RELATIVE_DATE_KEYS = ['events.today', 'events.tomorrow'];

/** Returns "Today", "Tomorrow" or "Wednesday 13 January", with the year when it is not the year of `now`. */
export function formatEventDate(date, now) {
  const today = getUkDate(now);
  const relativeKey = RELATIVE_DATE_KEYS[countCalendarDays(today, date)];
  if (relativeKey) {
    return i18next.t(relativeKey);
  }

  const isCurrentYear = date.startsWith(today.slice(0, 'YYYY'.length));

  return formatUkInstant(date, isCurrentYear ? 'EEEE d MMMM' : 'EEEE d MMMM yyyy');
}

/** Returns "10:00–12:00" or "All day", with dates when the event lasts into another UK date. */
export function formatEventTimes({ startsAt, endsAt }) {
  // `endsAt` is exclusive, so an event that ends at midnight ends on the previous date.
  const lastInstant = Math.max(Date.parse(endsAt) - 1, Date.parse(startsAt));
  const isWithinOneDate = getUkDate(startsAt) === getUkDate(lastInstant);

  if (isUkMidnight(startsAt) && isUkMidnight(endsAt)) {
    return i18next.t(isWithinOneDate ? 'events.allDay' : 'events.allDayUntil', {
      date: formatWeekdayAndDate(lastInstant)
    });
  }
  if (isWithinOneDate) {
    return i18next.t('events.timeRange', { start: formatTime(startsAt), end: formatTime(endsAt) });
  }

  const [start, end] = [startsAt, endsAt].map(instant => `${formatWeekdayAndDate(instant)} ${formatTime(instant)}`);

  return i18next.t('events.timeRangeAcrossDates', { start, end });
}
