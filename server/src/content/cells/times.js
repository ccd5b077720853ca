import { InputError } from '../problems.js';
import { normaliseKeyword } from './keywords.js';

export const SECONDS_PER_DAY = 86_400;

const TIME_PATTERN = /^(\d{1,2})(?:[:.]([0-5]\d))?(?::([0-5]\d)(?:\.\d+)?)? ?(?:([ap])\.?m\.?)?$/;
const NAMED_TIMES = new Map([
  ['noon', '12:00'],
  ['12 noon', '12:00'],
  ['midday', '12:00']
]);

/** Returns a time such as "9:00", "17.30", "17:30:00" or "5.30pm" as seconds after midnight. */
export function parseTimeSeconds(text) {
  const timeText = NAMED_TIMES.get(text.toLowerCase()) ?? text.toLowerCase();
  const [match, hours, minutes = 0, seconds = 0, meridiem] = TIME_PATTERN.exec(timeText) ?? [];

  // A bare "5" could be 05:00 or 17:00, and "0.25" is a spreadsheet's fraction of a day.
  const isComplete = meridiem ? hours >= 1 && hours <= 12 : /[:.]/.test(timeText) && !timeText.startsWith('0.');
  const hourOfDay = meridiem ? (hours % 12) + (meridiem === 'p' ? 12 : 0) : Number(hours);
  const timeSeconds = (hourOfDay * 60 + Number(minutes)) * 60 + Number(seconds);

  if (!match || !isComplete || timeSeconds > SECONDS_PER_DAY) {
    throw new InputError('does not give a time such as 09:00, 17:30 or 5pm');
  }

  return timeSeconds;
}

function formatTime(timeSeconds) {
  const totalMinutes = Math.floor(timeSeconds / 60);

  return [Math.floor(totalMinutes / 60), totalMinutes % 60].map(part => String(part).padStart(2, '0')).join(':');
}

function createOpeningTimeCell({ solarTime, solarSynonym, midnight }) {
  return {
    parse(text) {
      const keyword = normaliseKeyword(text);
      if (keyword === solarTime || keyword === solarSynonym) {
        return solarTime;
      }

      // Spreadsheets rewrite 24:00 as 0:00, so the column decides which midnight is meant.
      const time = keyword === 'midnight' ? midnight : formatTime(parseTimeSeconds(text));

      return time === '00:00' || time === '24:00' ? midnight : time;
    },
    format: String
  };
}

export const opensCell = createOpeningTimeCell({ solarTime: 'dawn', solarSynonym: 'sunrise', midnight: '00:00' });
export const closesCell = createOpeningTimeCell({ solarTime: 'dusk', solarSynonym: 'sunset', midnight: '24:00' });
