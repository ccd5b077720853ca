import assert from 'node:assert/strict';
import { it } from 'node:test';

import { scheduleEvent, scheduleNotice } from './schedule.mjs';

const SATURDAY_NOON = new Date('2027-01-09T12:00:00Z');

function getStart(template, now) {
  return scheduleEvent({ start_time: '10:00', ...template }, now).starts_at;
}

it('moves an event to the first such weekday after its offset', () => {
  assert.equal(getStart({ day_offset: '2', weekday: 'Sun' }, SATURDAY_NOON), '2027-01-17 10:00');
});

it('keeps an event today when today is its weekday', () => {
  assert.equal(getStart({ day_offset: '0', weekday: 'Sat' }, SATURDAY_NOON), '2027-01-09 10:00');
});

it('counts days from the UK date', () => {
  assert.equal(getStart({ day_offset: '0' }, new Date('2027-06-30T23:30:00Z')), '2027-07-01 10:00');
});

it('leaves a notice without an end offset open-ended', () => {
  assert.equal(scheduleNotice({ start_day_offset: '-1', end_day_offset: '' }, SATURDAY_NOON).ends_at, '');
});
