import i18next from 'i18next';

import { formatDate, formatTime } from 'helpers/format';
import { isUkMidnight } from 'helpers/ukTime';

function formatDateAndTime(instant, now) {
  return `${formatDate(instant, now)} ${formatTime(instant)}`;
}

function formatStart(startsAt, now) {
  return isUkMidnight(startsAt) ? formatDate(startsAt, now) : formatDateAndTime(startsAt, now);
}

function formatEnd(endsAt, now) {
  // `endsAt` is exclusive, so a notice that ends at midnight lasts until the previous date.
  return isUkMidnight(endsAt) ? formatDate(Date.parse(endsAt) - 1, now) : formatDateAndTime(endsAt, now);
}

/** Returns text such as "Until 22 Jan", or null for a notice that has started and has no end. */
export function formatNoticePeriod({ startsAt, endsAt }, now) {
  const start = new Date(startsAt) > now ? formatStart(startsAt, now) : null;
  const end = endsAt && formatEnd(endsAt, now);

  if (!start) {
    return end && i18next.t('notices.until', { end });
  }
  if (!end) {
    return i18next.t('notices.from', { start });
  }

  return i18next.t(start === end ? 'notices.on' : 'notices.fromUntil', { start, end });
}
