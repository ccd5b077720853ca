import { formatEventTimes } from 'helpers/eventText';

it.each([
  ['2027-07-03T09:00:00Z', '2027-07-03T11:00:00Z', '10:00–12:00'],
  ['2027-07-03T21:00:00Z', '2027-07-03T23:00:00Z', '22:00–00:00'],
  ['2027-07-03T21:00:00Z', '2027-07-04T01:00:00Z', 'Sat 3 Jul 22:00 to Sun 4 Jul 02:00'],
  ['2027-07-02T23:00:00Z', '2027-07-03T23:00:00Z', 'All day'],
  ['2027-07-02T23:00:00Z', '2027-07-04T23:00:00Z', 'All day until Sun 4 Jul']
])('formats %s to %s as "%s"', (startsAt, endsAt, expectedText) => {
  expect(formatEventTimes({ startsAt, endsAt })).toBe(expectedText);
});
