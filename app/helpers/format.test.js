import { formatDate, formatDistance, formatDuration, formatMegabytes, formatTime } from 'helpers/format';

it.each([
  [5.94, 'km', '5.9\u00a0km'],
  [10, 'mi', '6.2\u00a0mi'],
  [0, 'km', '0.0\u00a0km']
])('formats %d km in %s as "%s"', (distanceKm, units, expectedText) => {
  expect(formatDistance(distanceKm, units)).toBe(expectedText);
});

it.each([
  [45, '45\u00a0min'],
  [120, '2\u00a0h'],
  [105, '1\u00a0h\u00a045\u00a0min']
])('formats %d minutes as "%s"', (durationMin, expectedText) => {
  expect(formatDuration(durationMin)).toBe(expectedText);
});

it.each([
  [0, '0.0\u00a0MB'],
  [900, '0.1\u00a0MB'],
  [12_400_000, '12.4\u00a0MB']
])('formats %d bytes as "%s"', (sizeBytes, expectedText) => {
  expect(formatMegabytes(sizeBytes)).toBe(expectedText);
});

it('formats a summer time in British Summer Time', () => {
  expect(formatTime('2027-07-01T14:20Z')).toBe('15:20');
});

it('adds the year to a date in another year', () => {
  expect(formatDate('2026-12-30T12:00Z', '2027-01-12T12:00Z')).toBe('30\u00a0Dec 2026');
});
