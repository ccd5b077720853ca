import { tzOffset } from '@date-fns/tz';

import { UK_TIME_ZONE } from '../../config.js';
import { InputError } from '../problems.js';
import { parseDate } from './dates.js';
import { parseTimeSeconds, SECONDS_PER_DAY } from './times.js';

const MS_PER_MINUTE = 60_000;
const GMT_OFFSET_MINUTES = 0;
const BST_OFFSET_MINUTES = 60;

// A date of three parts after an optional weekday, then an optional time.
const DATE_AND_TIME_PATTERN =
  /^((?:(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*,? )?\w+[ /.,-]+\w+[ /.,-]+\d+)(?:(?:T|,? at |,? )(.+))?$/i;
const TIME_AND_OFFSET_PATTERN = /^(.*?) ?(Z|UTC|GMT|BST|[+-](?:0\d|1[0-4])(?::?[0-5]\d)?)?$/i;

/** Returns the UTC offsets at which UK clocks show a wall time: none when it is skipped, two when it repeats. */
function findUkOffsets(wallTimeMs) {
  return [GMT_OFFSET_MINUTES, BST_OFFSET_MINUTES].filter(
    offsetMinutes => tzOffset(UK_TIME_ZONE, new Date(wallTimeMs - offsetMinutes * MS_PER_MINUTE)) === offsetMinutes
  );
}

function getUkOffsetMinutes(wallTimeMs) {
  const offsets = findUkOffsets(wallTimeMs);

  if (offsets.length === 0) {
    throw new InputError('does not exist, because the clocks go forward from 01:00 to 02:00 that night');
  }
  if (offsets.length > 1) {
    throw new InputError(
      'occurs twice, because the clocks go back that night; add BST for the first or GMT for the second'
    );
  }

  return offsets[0];
}

function parseOffsetMinutes(offsetText) {
  const [, sign, hours, minutes] = /^([+-])(\d\d):?(\d*)$/.exec(offsetText) ?? [];
  if (!sign) {
    return offsetText.toUpperCase() === 'BST' ? BST_OFFSET_MINUTES : GMT_OFFSET_MINUTES;
  }

  return (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
}

function parseInstant(text, defaultTimeSeconds) {
  const [, dateText = text, timeAndOffset = ''] = DATE_AND_TIME_PATTERN.exec(text.replace(/\s+/g, ' ')) ?? [];
  const [, timeText, offsetText] = TIME_AND_OFFSET_PATTERN.exec(timeAndOffset);
  const date = parseDate(dateText);

  // "10:00-12:00" is a valid time and offset, but outside ISO 8601 notation an editor means a range.
  if (offsetText?.startsWith('-') && !/\dT\d/i.test(text)) {
    throw new InputError('reads as a range of times; give one time in each column');
  }

  const wallTimeMs = Date.parse(date) + (timeText ? parseTimeSeconds(timeText) : defaultTimeSeconds) * 1000;
  const offsetMinutes = offsetText ? parseOffsetMinutes(offsetText) : getUkOffsetMinutes(wallTimeMs);

  // This is PostgreSQL's JSON notation, so imported and stored instants compare as strings.
  return new Date(wallTimeMs - offsetMinutes * MS_PER_MINUTE).toISOString().replace('.000Z', '+00:00');
}

function formatInstant(instant) {
  const offsetMinutes = tzOffset(UK_TIME_ZONE, new Date(instant));
  const wallTimeMs = Date.parse(instant) + offsetMinutes * MS_PER_MINUTE;
  const wallTime = new Date(wallTimeMs)
    .toISOString()
    .replace('T', ' ')
    .replace(/(:00)?\.\d+Z$/, '');

  if (findUkOffsets(wallTimeMs).length === 1) {
    return wallTime;
  }

  return `${wallTime} ${offsetMinutes === BST_OFFSET_MINUTES ? 'BST' : 'GMT'}`;
}

/** A date without a time starts at the beginning of that day. */
export const startInstantCell = { parse: text => parseInstant(text, 0), format: formatInstant };

/** A date without a time includes the whole of that day. */
export const endInstantCell = { parse: text => parseInstant(text, SECONDS_PER_DAY), format: formatInstant };
