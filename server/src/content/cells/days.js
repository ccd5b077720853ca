import { InputError } from '../problems.js';

// The index is the dayOfWeek.
export const DAY_NAMES = ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'];
const WEEK_FROM_MONDAY = [1, 2, 3, 4, 5, 6, 0];
const ABBREVIATION_LENGTH = 3;
const MIN_ABBREVIATION_LENGTH = 2;
const NAMED_RANGES = [
  [/\b(?:daily|every ?day|all)\b/, 'mon-sun'],
  [/\bweekdays?\b/, 'mon-fri'],
  [/\bweekends?\b/, 'sat-sun']
];
const RANGE_SEPARATOR_PATTERN = / ?[-–—] ?| to /g;
const LIST_SEPARATOR_PATTERN = /[ |,;&/]|\band\b/;
const INVALID_DAYS_MESSAGE = 'is not a day, range or list of days, such as Sat, Mon-Fri or Mon|Wed';

function findDayOfWeek(text) {
  return DAY_NAMES.findIndex(
    name => text.length >= MIN_ABBREVIATION_LENGTH && `${name.toLowerCase()}s`.startsWith(text)
  );
}

/** Maps "Mon to Wed & weekends" to ["mon-wed", "sat-sun"]. */
function splitDayRanges(text) {
  let listText = text.toLowerCase().replace(/[\s.]+/g, ' ');
  for (const [pattern, rangeText] of NAMED_RANGES) {
    listText = listText.replace(pattern, rangeText);
  }

  return listText.replace(RANGE_SEPARATOR_PATTERN, '-').split(LIST_SEPARATOR_PATTERN).filter(Boolean);
}

function parseDayRange(text) {
  const bounds = text.split('-').map(findDayOfWeek);
  if (bounds.length > 2 || bounds.includes(-1)) {
    throw new InputError(INVALID_DAYS_MESSAGE);
  }

  const days = [bounds[0]];
  while (days.at(-1) !== bounds.at(-1)) {
    days.push((days.at(-1) + 1) % DAY_NAMES.length);
  }

  return days;
}

function abbreviateDay(dayOfWeek) {
  return DAY_NAMES[dayOfWeek].slice(0, ABBREVIATION_LENGTH);
}

export const daysCell = {
  parse(text) {
    const days = splitDayRanges(text).flatMap(parseDayRange);
    if (days.length === 0) {
      throw new InputError(INVALID_DAYS_MESSAGE);
    }

    return WEEK_FROM_MONDAY.filter(day => days.includes(day));
  },

  format(days) {
    const names = WEEK_FROM_MONDAY.filter(day => days.includes(day)).map(abbreviateDay);
    const range = `${names[0]}-${names.at(-1)}`;
    const isRange = names.length > 1 && parseDayRange(range.toLowerCase()).length === names.length;

    return isRange ? range : names.join('|');
  }
};
