import { getDistanceKm, getForestDistanceKm, getNearestForests } from 'helpers/distance';

import { buildForestAt } from '../../test/factories';

const ORIGIN = { lat: 52, lng: -1 };
const DISTANT_POINT = { lat: 52.1, lng: -1 };

it('measures one degree of latitude as 111.2 km', () => {
  expect(getDistanceKm(ORIGIN, { lat: 53, lng: -1 })).toBeCloseTo(111.2, 1);
});

it('measures 0 km from 89 m outside the car park', () => {
  expect(
    getForestDistanceKm(ORIGIN, buildForestAt('Wood', DISTANT_POINT, { carParkLat: 52.0008, carParkLng: -1 }))
  ).toBe(0);
});

it("measures to the forest's point from 111 m outside the car park", () => {
  expect(
    getForestDistanceKm(ORIGIN, buildForestAt('Wood', DISTANT_POINT, { carParkLat: 52.001, carParkLng: -1 }))
  ).toBeCloseTo(11.1, 1);
});

it('sorts a tie by the distance to the car park', () => {
  const forests = [
    buildForestAt('Far', DISTANT_POINT, { carParkLat: 52.0008, carParkLng: -1 }),
    buildForestAt('Near', DISTANT_POINT, { carParkLat: 52.0001, carParkLng: -1 })
  ];

  expect(getNearestForests(forests, ORIGIN, 2).map(({ forest }) => forest.name)).toEqual(['Near', 'Far']);
});
