import { TZDate } from '@date-fns/tz';
import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';

const WEEKDAYS = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];

/** Returns the UK date dayOffset days from now or, given a weekday, the first such day on or after it. */
function getRelativeDate(now, dayOffset, weekday) {
  const earliestDate = addDays(new TZDate(now, 'Europe/London'), Number(dayOffset));
  const daysToWeekday = weekday ? (WEEKDAYS.indexOf(weekday) - earliestDate.getDay() + 7) % 7 : 0;

  return format(addDays(earliestDate, daysToWeekday), 'yyyy-MM-dd');
}

/** Converts a row of data/events.csv to the content format. */
export function scheduleEvent(template, now) {
  const { day_offset, weekday, start_time, end_time, is_bookable, ...event } = template;
  const date = getRelativeDate(now, day_offset, weekday);

  return {
    ...event,
    starts_at: `${date} ${start_time}`,
    ends_at: `${date} ${end_time}`,
    booking_url: is_bookable === 'yes' ? `https://example.org/events/${event.id}` : ''
  };
}

/** Converts a row of data/notices.csv to the content format. */
export function scheduleNotice(template, now) {
  const { start_day_offset, end_day_offset, ...notice } = template;

  return {
    ...notice,
    starts_at: getRelativeDate(now, start_day_offset),
    ends_at: end_day_offset ? getRelativeDate(now, end_day_offset) : ''
  };
}
