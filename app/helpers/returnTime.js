import max from 'lodash/max';
import range from 'lodash/range';
import sortBy from 'lodash/sortBy';

import { MINUTE_MS } from 'config/constants';
import { getWeeklyHours } from 'helpers/openingHours';
import { getSunTimes } from 'helpers/sunTimes';
import { getUkInstant } from 'helpers/ukTime';

// Estimates are rounded towards safety: a return later, a start earlier.
const ROUNDING_MS = 5 * MINUTE_MS;

const ALL_DAY_RULES = range(7).map(dayOfWeek => ({
  dayOfWeek,
  opens: '00:00',
  closes: '24:00',
  validFrom: null,
  validTo: null,
  repeatsYearly: false,
  closed: false
}));

/** @typedef {{ kind: 'sunset' | 'closing', at: Date }} Deadline */

function roundDown(instant) {
  return new Date(Math.floor(instant / ROUNDING_MS) * ROUNDING_MS);
}

function roundUp(instant) {
  return new Date(Math.ceil(instant / ROUNDING_MS) * ROUNDING_MS);
}

/** Returns `{ date, intervals }` for the next seven dates: the forest's hours less its closures and those of `trail`. */
function getTrailHours(forest, trail, now) {
  const trailClosures = forest.notices.filter(({ severity, trailId }) => severity === 'closed' && trailId === trail.id);
  const closures = [...forest.closures, ...trailClosures];

  // A date without listed hours is limited by closures alone.
  const unlistedDays = getWeeklyHours({ ...forest, closures, openingHours: ALL_DAY_RULES }, now);

  return getWeeklyHours({ ...forest, closures }, now).map((day, index) => (day.isListed ? day : unlistedDays[index]));
}

/** @returns {Deadline[]} Sunset on `date` and the end of the open `interval`, if any, earliest first. */
function getDeadlines(forest, date, interval) {
  const sunset = { kind: 'sunset', at: getSunTimes(forest, date).sunset };
  const hasClosingTime = interval && !interval.closesAtDusk && interval.closesAt < getUkInstant(date, '24:00');

  return hasClosingTime ? sortBy([sunset, { kind: 'closing', at: interval.closesAt }], 'at') : [sunset];
}

/** Returns when a visitor with `remainingMin` to walk is back, today's first deadline, and those they will miss. */
export function estimateReturn(forest, trail, remainingMin, now) {
  const [{ date, intervals }] = getTrailHours(forest, trail, now);
  const interval = intervals.find(({ closesAt }) => closesAt > now) ?? intervals.at(-1);
  const deadlines = getDeadlines(forest, date, interval);
  const returnsAt = roundUp(now.getTime() + remainingMin * MINUTE_MS);

  return { returnsAt, firstDeadline: deadlines[0], missedDeadlines: deadlines.filter(({ at }) => at < returnsAt) };
}

/** Returns `{ date, earliestStart, latestStart }` for the first open daylight period that fits `trail`, or null. */
export function findStartWindow(forest, trail, now) {
  for (const { date, intervals } of getTrailHours(forest, trail, now)) {
    for (const interval of intervals) {
      const [deadline] = getDeadlines(forest, date, interval);
      const earliestStart = max([getSunTimes(forest, date).sunrise, interval.opensAt]);
      const latestStart = roundDown(roundDown(deadline.at) - trail.durationMin * MINUTE_MS);

      if (latestStart >= max([now, earliestStart])) {
        return { date, earliestStart, latestStart };
      }
    }
  }

  return null;
}
