import { formatNoticePeriod } from 'helpers/noticeText';

const NOW = new Date('2027-07-01T12:00Z');

it.each([
  ['2027-06-01T00:00Z', null, null],
  ['2027-06-01T00:00Z', '2027-07-04T23:00Z', 'Until 4\u00a0Jul'],
  ['2027-06-01T00:00Z', '2027-07-04T13:30Z', 'Until 4\u00a0Jul 14:30'],
  ['2027-07-09T23:00Z', null, 'From 10\u00a0Jul'],
  ['2027-07-09T23:00Z', '2027-07-10T23:00Z', 'On 10\u00a0Jul'],
  ['2027-07-09T23:00Z', '2027-07-12T23:00Z', 'From 10\u00a0Jul until 12\u00a0Jul']
])('formats %s to %s as %p', (startsAt, endsAt, expectedText) => {
  expect(formatNoticePeriod({ startsAt, endsAt }, NOW)).toBe(expectedText);
});
