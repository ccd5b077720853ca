import { lightFormat } from 'date-fns/lightFormat';
import { parse } from 'date-fns/parse';

import { InputError } from '../problems.js';
import { DAY_NAMES } from './days.js';

const MIN_YEAR = 2000;
const MAX_YEAR = 2199;

// These formats apply after every separator has been replaced with a space.
const DATE_FORMATS = ['yyyy M d', 'd M yyyy', 'd M yy', 'do MMMM yyyy', 'do MMMM yy', 'MMMM do yyyy'];
const MONTH_FIRST_FORMATS = ['M d yyyy', 'M d yy'];

// date-fns puts a two-digit year within 50 years of this date, so that 27 is 2027.
const REFERENCE_DATE = new Date(2050, 0, 1);

const WEEKDAY_PREFIX_PATTERN = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*,? /i;

function matchDate(text, formats) {
  const spacedText = text.replace(/[\s/.,-]+/g, ' ').replace(/\bsept\b/i, 'Sep');

  for (const format of formats) {
    const date = parse(spacedText, format, REFERENCE_DATE);
    if (date.getFullYear() >= MIN_YEAR && date.getFullYear() <= MAX_YEAR) {
      return lightFormat(date, 'yyyy-MM-dd');
    }
  }

  return null;
}

function parseCalendarDate(text) {
  const date = matchDate(text, DATE_FORMATS);
  if (date) {
    return date;
  }

  if (matchDate(text, MONTH_FIRST_FORMATS)) {
    throw new InputError('has the month first; write every date in the file day first (25/12/2027) or as 2027-12-25');
  }
  if (/^\d{5}(?:[.,]\d+)?$/.test(text)) {
    throw new InputError('is a spreadsheet serial number; format the column as a date');
  }

  throw new InputError(
    `is not a calendar date with a year from ${MIN_YEAR} to ${MAX_YEAR}, such as 25/12/2027 or 2027-12-25`
  );
}

/** Returns an ISO, day-first or month-name date, which may follow its weekday, as YYYY-MM-DD. */
export function parseDate(text) {
  const date = parseCalendarDate(text.replace(WEEKDAY_PREFIX_PATTERN, ''));

  const typedWeekday = WEEKDAY_PREFIX_PATTERN.exec(text)?.[1].toLowerCase();
  const dayName = DAY_NAMES[new Date(date).getUTCDay()];
  if (typedWeekday && !dayName.toLowerCase().startsWith(typedWeekday)) {
    throw new InputError(`falls on a ${dayName}; correct the weekday or the date`);
  }

  return date;
}

export const dateCell = { parse: parseDate, format: String };
