import max from 'lodash/max';
import sortBy from 'lodash/sortBy';

import { MINUTE_MS } from 'config/constants';
import { getWeeklyHours } from 'helpers/openingHours';
import { getSunTimes } from 'helpers/sunTimes';
import { getUkInstant } from 'helpers/ukTime';

// Estimates are rounded towards safety: a return later, a start earlier.
const ROUNDING_MS = 5 * MINUTE_MS;

/** @typedef {{ kind: 'sunset' | 'closing', at: Date }} Deadline */

function roundDown(instant) {
  return new Date(Math.floor(instant / ROUNDING_MS) * ROUNDING_MS);
}

function roundUp(instant) {
  return new Date(Math.ceil(instant / ROUNDING_MS) * ROUNDING_MS);
}

/** @returns {Deadline[]} Sunset on `date` and the end of the open `interval`, if any, earliest first. */
function getDeadlines(forest, date, interval) {
  const sunset = { kind: 'sunset', at: getSunTimes(forest, date).sunset };
  const hasClosingTime = interval && !interval.closesAtDusk && interval.closesAt < getUkInstant(date, '24:00');

  return hasClosingTime ? sortBy([sunset, { kind: 'closing', at: interval.closesAt }], 'at') : [sunset];
}

/** Returns when a visitor with `remainingMin` to walk is back, today's first deadline, and those they will miss. */
export function estimateReturn(forest, remainingMin, now) {
  const [{ date, intervals }] = getWeeklyHours(forest, now);
  const interval = intervals.find(({ closesAt }) => closesAt > now) ?? intervals.at(-1);
  const deadlines = getDeadlines(forest, date, interval);
  const returnsAt = roundUp(now.getTime() + remainingMin * MINUTE_MS);

  return { returnsAt, firstDeadline: deadlines[0], missedDeadlines: deadlines.filter(({ at }) => at < returnsAt) };
}

/** Returns each `{ date, earliestStart, deadline }` of the next week during which `forest` is both open and light. */
function getDaylightPeriods(forest, now) {
  return getWeeklyHours(forest, now).flatMap(({ date, isListed, intervals }) => {
    const { sunrise } = getSunTimes(forest, date);
    if (!isListed) {
      return { date, earliestStart: sunrise, deadline: getDeadlines(forest, date)[0] };
    }

    return intervals.map(interval => ({
      date,
      earliestStart: max([sunrise, interval.opensAt]),
      deadline: getDeadlines(forest, date, interval)[0]
    }));
  });
}

/** Returns `{ date, earliestStart, latestStart }` for the first day with time for a walk of `durationMin`, or null. */
export function findStartWindow(forest, durationMin, now) {
  for (const { date, earliestStart, deadline } of getDaylightPeriods(forest, now)) {
    const latestStart = roundDown(roundDown(deadline.at) - durationMin * MINUTE_MS);

    if (latestStart >= max([now, earliestStart])) {
      return { date, earliestStart, latestStart };
    }
  }

  return null;
}
