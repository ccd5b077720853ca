import OsGridRef from 'geodesy/osgridref.js';

import { getGridReference } from 'helpers/gridReference';

// Ordnance Survey's OSTN15 test points in England: ETRS89 latitude and longitude, then National Grid metres.
const CONTROL_POINTS = [
  ['TP02', 49.9600613782, -5.2030461, 170370.718, 11572.405],
  ['TP05', 50.9312793791, -1.450514337, 438710.92, 114792.25],
  ['TP07', 51.3744702555, 1.4445473041, 639821.835, 169565.858],
  ['TP09', 51.4893656495, -0.1199255718, 530624.974, 178388.464],
  ['TP12', 52.2552938163, -2.1545861439, 389544.19, 261912.153],
  ['TP14', 52.7513668717, 0.4015354707, 562180.547, 319784.995],
  ['TP19', 53.7791102576, -3.0404549069, 331534.564, 431920.794],
  ['TP22', 54.1168514429, -0.0777313319, 525745.67, 470703.214]
];

it.each(CONTROL_POINTS)('converts control point %s to within 5 m', (_, lat, lng, easting, northing) => {
  const result = OsGridRef.parse(getGridReference({ lat, lng }, 10));

  expect(Math.hypot(result.easting - easting, result.northing - northing)).toBeLessThan(5);
});

it('names the 10 m square by default', () => {
  expect(getGridReference({ lat: 51.4893656495, lng: -0.1199255718 })).toBe('TQ 3062 7838');
});

it.each([
  ['Paris', 48.86, 2.35],
  ['New York', 40.71, -74.01],
  ['Sydney', -33.87, 151.21]
])('returns null in %s', (_, lat, lng) => {
  expect(getGridReference({ lat, lng })).toBeNull();
});
