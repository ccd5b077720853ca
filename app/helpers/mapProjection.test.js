import {
  getDistanceToBoundsKm,
  getImageLayout,
  getRouteBounds,
  getScaleBarMetres,
  projectRoute
} from 'helpers/mapProjection';

import { buildTrail } from '../../test/factories';
import { buildRoute, parsePath } from '../../test/simulateWalk';

const BOUNDS = { n: 54.61, s: 54.6, e: -3.2, w: -3.24 };
const VIEW_SIZE = { width: 400, height: 400 };

describe('getImageLayout', () => {
  const trail = buildTrail({ mapFileUrl: '/media/map.jpg', mapWidthPx: 2000, mapHeightPx: 1000 });

  it('fits the whole image in the view', () => {
    expect(getImageLayout(trail, VIEW_SIZE).size).toEqual({ width: 400, height: 200 });
  });

  it('gives the scale at which the image covers the view', () => {
    expect(getImageLayout(trail, VIEW_SIZE).fillScale).toBe(2);
  });
});

describe('getRouteBounds', () => {
  it.each([
    ['keeps the proportions of a route', '0,0 1000,500', '100,250 300,150'],
    ['centres a route that has no width', '0,0 0,500', '200,300 200,100']
  ])('%s', (_, path, expectedPoints) => {
    const route = buildRoute(parsePath(path));

    const points = projectRoute(route, getRouteBounds(route, VIEW_SIZE, 0.5), VIEW_SIZE);

    expect(points.map(point => point.map(Math.round))).toEqual(parsePath(expectedPoints));
  });
});

describe('getDistanceToBoundsKm', () => {
  it('is zero inside the bounds', () => {
    expect(getDistanceToBoundsKm({ lat: 54.605, lng: -3.22 }, BOUNDS)).toBe(0);
  });

  it('is measured to the nearest edge', () => {
    expect(getDistanceToBoundsKm({ lat: 54.71, lng: -3.22 }, BOUNDS)).toBeCloseTo(11.1, 1);
  });
});

it.each([
  [100, 100],
  [199, 100],
  [499, 200],
  [999, 500]
])('fits a scale bar into %i m with a length of %i m', (maxMetres, expectedMetres) => {
  expect(getScaleBarMetres(maxMetres)).toBe(expectedMetres);
});
