import { formatDisplacement, formatHeight, formatPositionAge, formatShortDistance } from 'helpers/positionText';

import { buildPosition } from '../../test/simulateWalk';

it.each([
  [4.4, 'km', '4\u00a0m'],
  [64, 'km', '60\u00a0m'],
  [996, 'km', '1.0\u00a0km'],
  [64, 'mi', '70\u00a0yd'],
  [2000, 'mi', '1.2\u00a0mi']
])('formats a distance of %d m in %s as "%s"', (distanceMetres, units, expectedText) => {
  expect(formatShortDistance(distanceMetres, units)).toBe(expectedText);
});

it('gives heights in feet to a visitor who uses miles', () => {
  expect(formatHeight(210, 'mi')).toBe('689\u00a0ft');
});

it.each([
  [[-10, 200], '200\u00a0m north'],
  [[100, 100], '140\u00a0m north-east'],
  [[0, -200], '200\u00a0m south'],
  [[-200, 0], '200\u00a0m west']
])('describes an offset of %j as "%s"', (offset, expectedText) => {
  expect(formatDisplacement(buildPosition([0, 0]), buildPosition(offset), 'km')).toBe(expectedText);
});

it('treats a fix that is ahead of the clock as new', () => {
  expect(formatPositionAge({ timestampMs: 5000 }, new Date(0))).toBe('Just now');
});
