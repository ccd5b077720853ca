import { tz } from '@date-fns/tz';
import { addDays } from 'date-fns/addDays';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import createHttpError from 'http-errors';

import { UK_TIME_ZONE } from '../config.js';

function parseDateTime(name, value) {
  // The "+" of an offset arrives as a space unless the client percent-encoded it.
  const dateTime = parseISO(value.replace(' ', '+'), { in: tz(UK_TIME_ZONE) });

  if (!isValid(dateTime)) {
    throw createHttpError(400, `Invalid parameter ${name} "${value}": no such date or time exists.`);
  }

  return dateTime;
}

function parsePeriodEnd(value) {
  const dateTime = parseDateTime('to', value);

  return value.includes('T') ? dateTime : addDays(dateTime, 1);
}

/**
 * Returns the instants of the parameters `from` (inclusive) and `to` (exclusive), or null for one that is absent.
 */
export function parsePeriod(query) {
  const from = query.from ? new Date(parseDateTime('from', query.from)) : null;
  const to = query.to ? new Date(parsePeriodEnd(query.to)) : null;

  if (from && to && to < from) {
    throw createHttpError(400, `Parameter to "${query.to}" is before from "${query.from}".`);
  }

  return { from, to };
}
