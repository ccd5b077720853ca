import { InputError } from '../problems.js';

// The index is the dayOfWeek.
const DAY_NAMES = ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'];
const WEEK_FROM_MONDAY = [1, 2, 3, 4, 5, 6, 0];
const ABBREVIATION_LENGTH = 3;
const NAMED_RANGES = new Map([
  ['daily', 'mon-sun'],
  ['every day', 'mon-sun'],
  ['weekdays', 'mon-fri'],
  ['weekends', 'sat-sun']
]);

function findDayOfWeek(text) {
  return DAY_NAMES.findIndex(name => text.length >= ABBREVIATION_LENGTH && `${name.toLowerCase()}s`.startsWith(text));
}

function parseDayRange(text) {
  const bounds = (NAMED_RANGES.get(text) ?? text).split(/[-–—]| to /).map(dayText => findDayOfWeek(dayText.trim()));
  if (bounds.length > 2 || bounds.includes(-1)) {
    throw new InputError('is not a day, range or list of days, such as Sat, Mon-Fri or Mon|Wed');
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
    const days = text
      .toLowerCase()
      .split(/[|,;&]| and /)
      .flatMap(rangeText => parseDayRange(rangeText.trim()));

    return WEEK_FROM_MONDAY.filter(day => days.includes(day));
  },

  format(days) {
    const names = WEEK_FROM_MONDAY.filter(day => days.includes(day)).map(abbreviateDay);
    const range = `${names[0]}-${names.at(-1)}`;
    const isRange = names.length > 1 && parseDayRange(range.toLowerCase()).length === names.length;

    return isRange ? range : names.join('|');
  }
};
