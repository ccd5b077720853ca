import { getElevationProfile } from 'helpers/elevationProfile';
import { sampleRoute } from 'helpers/routeSampling';

function getProfile(elevations) {
  return getElevationProfile(sampleRoute(elevations.map((elevation, index) => [-3.2, 54.6 + index / 100, elevation])));
}

it('interpolates between the points of a route', () => {
  expect(getProfile([100, 300]).getHeightFraction(0.25)).toBeCloseTo(0.25);
});

it('draws a rise of a few metres as nearly flat', () => {
  expect(getProfile([100, 106]).getHeightFraction(1)).toBeCloseTo(0.1);
});

it('has no profile without elevations', () => {
  const route = [54.6, 54.61].map(lat => [-3.2, lat]);

  expect(getElevationProfile(sampleRoute(route))).toBeNull();
});
