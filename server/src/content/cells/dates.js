import { lightFormat } from 'date-fns/lightFormat';
import { parse } from 'date-fns/parse';

import { InputError } from '../problems.js';

const MIN_YEAR = 2000;
const MAX_YEAR = 2199;

// These formats apply after every separator has been replaced with a space.
const DATE_FORMATS = ['yyyy M d', 'd M yyyy', 'do MMMM yyyy', 'MMMM do yyyy'];
const MONTH_FIRST_FORMATS = ['M d yyyy'];
const REFERENCE_DATE = new Date(MIN_YEAR, 0, 1);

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

/** Returns an ISO, day-first or month-name date as YYYY-MM-DD. */
export function parseDate(text) {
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

export const dateCell = { parse: parseDate, format: String };
