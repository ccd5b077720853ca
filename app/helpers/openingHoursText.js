import i18next from 'i18next';

import { formatTime, formatWeekdayAndDate } from 'helpers/format';
import { countCalendarDays, getUkDate, getUkInstant } from 'helpers/ukTime';

/** Returns "16:00", "tomorrow 08:00" or "Mon 11 Jan 08:00". */
function formatUpcomingTime(instant, now) {
  const time = formatTime(instant);
  const dayOffset = countCalendarDays(getUkDate(now), getUkDate(instant));

  if (dayOffset === 0) {
    return time;
  }
  if (dayOffset === 1) {
    return i18next.t('openingHours.tomorrowAt', { time });
  }

  return i18next.t('openingHours.dateAt', { date: formatWeekdayAndDate(instant), time });
}

function formatClosingTime({ closesAt, closesAtDusk }, now) {
  if (closesAtDusk) {
    return i18next.t('openingHours.duskAt', { time: formatUpcomingTime(closesAt, now) });
  }
  if (closesAt.getTime() === getUkInstant(getUkDate(now), '24:00').getTime()) {
    return i18next.t('openingHours.midnight');
  }

  return formatUpcomingTime(closesAt, now);
}

function formatNextOpening({ opensAt }, now) {
  return opensAt ? i18next.t('openingHours.opens', { time: formatUpcomingTime(opensAt, now) }) : null;
}

/** Returns the one-line status for a list, as an emphasised `label` and a `detail` or null. */
export function formatStatusLine(status, now) {
  const time = status.closesAt && formatClosingTime(status, now);

  if (status.state === 'open') {
    return { label: i18next.t(time ? 'openingHours.openUntil' : 'openingHours.alwaysOpen', { time }), detail: null };
  }

  return { label: i18next.t(`openingHours.state.${status.state}`), detail: time ?? formatNextOpening(status, now) };
}

function formatInterval(interval, date) {
  const opensAtMidnight = interval.opensAt <= getUkInstant(date, '00:00');
  const closesAtMidnight = interval.closesAt >= getUkInstant(date, '24:00');
  if (opensAtMidnight && closesAtMidnight) {
    return i18next.t('openingHours.alwaysOpen');
  }

  const closingTime = closesAtMidnight ? i18next.t('openingHours.midnight') : formatTime(interval.closesAt);

  return i18next.t('openingHours.range', {
    opens: interval.opensAtDawn ? i18next.t('openingHours.dawn') : formatTime(interval.opensAt),
    closes: interval.closesAtDusk ? i18next.t('openingHours.dusk', { time: closingTime }) : closingTime
  });
}

/** Formats one item of getWeeklyHours. */
export function formatDayHours({ date, isListed, intervals }) {
  if (intervals.length === 0) {
    return i18next.t(isListed ? 'openingHours.state.closed' : 'openingHours.state.notListed');
  }

  return intervals.map(interval => formatInterval(interval, date)).join(', ');
}

/** Returns the text under the status heading. `today` is the first item of getWeeklyHours. */
export function formatStatusDetail(status, today, now) {
  if (!today.isListed && status.state === 'notListed') {
    return i18next.t('openingHours.notListedDetail');
  }

  const repeatsHeading = status.state === 'closed' && today.intervals.length === 0;
  const todayHours = !repeatsHeading && i18next.t('openingHours.todayHours', { hours: formatDayHours(today) });

  return [formatNextOpening(status, now), todayHours].filter(Boolean).join('\n');
}
