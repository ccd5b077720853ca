import sortBy from 'lodash/sortBy';

import { getSunTimes } from 'helpers/sunTimes';
import { countCalendarDays, getDayOfWeek, getUkInstant } from 'helpers/ukTime';

const MIN_DATE = '0001-01-01';
const MAX_DATE = '9999-12-31';

function getDateRange(rule) {
  return { startDate: rule.validFrom ?? MIN_DATE, endDate: rule.validTo ?? MAX_DATE };
}

function getMonthAndDay(date) {
  return date.slice('YYYY-'.length);
}

function isInYearlyRange(date, { startDate, endDate }) {
  const [day, firstDay, lastDay] = [date, startDate, endDate].map(getMonthAndDay);

  // A range of several days that ends on 28 February means "to the end of February".
  if (day === '02-29' && lastDay === '02-28' && firstDay !== lastDay) {
    return true;
  }

  const crossesNewYear = firstDay > lastDay;

  return crossesNewYear ? day >= firstDay || day <= lastDay : day >= firstDay && day <= lastDay;
}

function isRuleValid(rule, date) {
  const range = getDateRange(rule);

  return rule.repeatsYearly ? isInYearlyRange(date, range) : date >= range.startDate && date <= range.endDate;
}

function countRuleDays(rule) {
  const { startDate, endDate } = getDateRange(rule);

  return countCalendarDays(startDate, endDate);
}

/** Returns the rule for `date` ('YYYY-MM-DD'), or null. The shortest date range applies, then a one-off rule. */
export function findOpeningRule(openingHours, date) {
  const dayOfWeek = getDayOfWeek(date);
  const matchingRules = openingHours.filter(rule => rule.dayOfWeek === dayOfWeek && isRuleValid(rule, date));

  return sortBy(matchingRules, [countRuleDays, 'repeatsYearly'])[0] ?? null;
}

function resolveRuleTime(forest, date, time) {
  if (time === 'dawn') {
    return getSunTimes(forest, date).sunrise;
  }
  if (time === 'dusk') {
    return getSunTimes(forest, date).sunset;
  }

  return getUkInstant(date, time);
}

/** Returns `{ rule, opensAt, closesAt }` for `date`, or null when `forest` has no open hours. Ignores notices. */
export function getOpeningPeriod(forest, date) {
  const rule = findOpeningRule(forest.openingHours, date);
  if (!rule || rule.closed) {
    return null;
  }

  const opensAt = resolveRuleTime(forest, date, rule.opens);
  const closesAt = resolveRuleTime(forest, date, rule.closes);

  // A rule such as 17:00 to dusk is empty in winter.
  return opensAt < closesAt ? { rule, opensAt, closesAt } : null;
}
