import range from 'lodash/range';

import { HOUR_MS, WEEK_DAY_COUNT } from 'config/constants';
import { isNoticeActive } from 'helpers/notices';
import { findOpeningRule, getOpeningPeriod } from 'helpers/openingRules';
import { addCalendarDays, getUkDate } from 'helpers/ukTime';

const CLOSES_SOON_MS = HOUR_MS;

/**
 * @typedef {object} OpenInterval
 * @property {Date} opensAt
 * @property {Date} closesAt
 * @property {boolean} opensAtDawn
 * @property {boolean} closesAtDusk
 *
 * @typedef {object} OpeningStatus
 * @property {'open' | 'closesSoon' | 'closed' | 'notListed'} state
 * @property {?Date} [closesAt] Set when open. Null when the forest stays open for the next week.
 * @property {boolean} [closesAtDusk]
 * @property {?Date} [opensAt] Set when closed. Null when the forest does not open in the next week.
 */

function subtractClosure(interval, closure) {
  const startsAt = new Date(closure.startsAt);
  const endsAt = closure.endsAt === null ? interval.closesAt : new Date(closure.endsAt);
  if (startsAt >= interval.closesAt || endsAt <= interval.opensAt) {
    return [interval];
  }

  const before = { ...interval, closesAt: startsAt, closesAtDusk: false };
  const after = { ...interval, opensAt: endsAt, opensAtDawn: false };

  return [before, after].filter(({ opensAt, closesAt }) => opensAt < closesAt);
}

/** @returns {OpenInterval[]} The listed hours of `date`, less the forest's closures, in time order. */
function getOpenIntervals(forest, date) {
  const period = getOpeningPeriod(forest, date);
  if (!period) {
    return [];
  }

  const { rule, opensAt, closesAt } = period;
  let intervals = [{ opensAt, closesAt, opensAtDawn: rule.opens === 'dawn', closesAtDusk: rule.closes === 'dusk' }];
  for (const closure of forest.closures) {
    intervals = intervals.flatMap(interval => subtractClosure(interval, closure));
  }

  return intervals;
}

/** Yields the open intervals that end after `now`, up to the same weekday next week. */
function* iterateOpenIntervals(forest, now) {
  for (let dayOffset = 0; dayOffset <= WEEK_DAY_COUNT; dayOffset++) {
    const date = addCalendarDays(getUkDate(now), dayOffset);

    yield* getOpenIntervals(forest, date).filter(interval => interval.closesAt > now);
  }
}

function findNextClosing(forest, now) {
  let lastInterval = null;
  let intervalCount = 0;

  // Intervals that meet at midnight are one continuous opening.
  for (const interval of iterateOpenIntervals(forest, now)) {
    if (lastInterval && interval.opensAt > lastInterval.closesAt) {
      break;
    }
    lastInterval = interval;
    intervalCount++;
  }

  if (intervalCount > WEEK_DAY_COUNT) {
    return { closesAt: null, closesAtDusk: false };
  }

  return { closesAt: lastInterval.closesAt, closesAtDusk: lastInterval.closesAtDusk };
}

export function isForestOpen(forest, now) {
  return getOpenIntervals(forest, getUkDate(now)).some(({ opensAt, closesAt }) => opensAt <= now && now < closesAt);
}

/** @returns {OpeningStatus} The status of `forest` at the Date `now`. */
export function getOpeningStatus(forest, now) {
  if (isForestOpen(forest, now)) {
    const closing = findNextClosing(forest, now);
    const closesSoon = closing.closesAt !== null && closing.closesAt - now <= CLOSES_SOON_MS;

    return { state: closesSoon ? 'closesSoon' : 'open', ...closing };
  }

  const isClosedByNotice = forest.closures.some(closure => isNoticeActive(closure, now));
  const rule = findOpeningRule(forest.openingHours, getUkDate(now));
  if (!isClosedByNotice && (!rule || rule.closed)) {
    return { state: 'notListed' };
  }

  const [nextInterval] = iterateOpenIntervals(forest, now);

  return { state: 'closed', opensAt: nextInterval?.opensAt ?? null };
}

/** Returns `{ date, isListed, intervals }` for today and the next six dates. */
export function getWeeklyHours(forest, now) {
  return range(WEEK_DAY_COUNT).map(dayOffset => {
    const date = addCalendarDays(getUkDate(now), dayOffset);
    const isListed = findOpeningRule(forest.openingHours, date) !== null;

    return { date, isListed, intervals: getOpenIntervals(forest, date) };
  });
}
