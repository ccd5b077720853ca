import { WEEK_DAY_COUNT } from 'config/constants';
import { addCalendarDays, getDayOfWeek, getUkDate, getUkInstant } from 'helpers/ukTime';

export const DATE_RANGES = ['today', 'weekend', 'next30Days'];

function getDayOffsets(dateRange, today) {
  if (dateRange === 'weekend') {
    const daysUntilSunday = (WEEK_DAY_COUNT - getDayOfWeek(today)) % WEEK_DAY_COUNT;

    return { firstOffset: Math.max(daysUntilSunday - 1, 0), lastOffset: daysUntilSunday };
  }

  return { firstOffset: 0, lastOffset: dateRange === 'next30Days' ? 30 : 0 };
}

/** Returns the whole UK days of `dateRange` as ISO timestamps `{ from, to }`, or `{}` when `dateRange` is null. */
export function getEventPeriod(dateRange, now) {
  if (dateRange === null) {
    return {};
  }

  const today = getUkDate(now);
  const { firstOffset, lastOffset } = getDayOffsets(dateRange, today);

  return {
    from: getUkInstant(addCalendarDays(today, firstOffset), '00:00').toISOString(),
    to: getUkInstant(addCalendarDays(today, lastOffset), '24:00').toISOString()
  };
}

export function getUpcomingEvents(events, now) {
  return events.filter(event => new Date(event.endsAt) >= now);
}

/** Applies the parameters of `GET /events` to a saved event. `forestIds` is a Set in place of the search area. */
export function matchesEventFilters(event, { forestId, category, from, to, forestIds }) {
  return (
    (!forestId || event.forestId === forestId) &&
    (!forestIds || forestIds.has(event.forestId)) &&
    (!category || event.category === category) &&
    (!from || new Date(event.endsAt) > new Date(from)) &&
    (!to || new Date(event.startsAt) < new Date(to))
  );
}

/**
 * Returns list items for `events`, which are in order of start time: `{ type: 'date', date }` before the
 * `{ type: 'event', event }` items of each UK date. An event in progress is listed under today.
 */
export function groupEventsByDate(events, now) {
  const items = [];
  let endOfDate = null;

  for (const event of events) {
    const listedAt = Math.max(Date.parse(event.startsAt), now.getTime());
    if (endOfDate === null || listedAt >= endOfDate) {
      const date = getUkDate(listedAt);
      endOfDate = getUkInstant(date, '24:00').getTime();
      items.push({ type: 'date', id: `date:${date}`, date });
    }
    items.push({ type: 'event', id: event.id, event });
  }

  return items;
}
