import fc from 'fast-check';

import { fitCamera, getCameraBounds, getOverviewCamera } from 'helpers/mapCamera';

const createRange = (min, max) => fc.double({ min, max, noNaN: true });

it('covers the Web Mercator world with 256 points at zoom 0', () => {
  expect(getCameraBounds({ lat: 0, lng: 0, zoom: 0 }, { width: 256, height: 256 })).toEqual({
    n: expect.closeTo(85.0511, 4),
    s: expect.closeTo(-85.0511, 4),
    e: 180,
    w: -180
  });
});

it('recovers a camera from its bounds', () => {
  const cameras = fc.record({ lat: createRange(49, 56), lng: createRange(-7, 2), zoom: createRange(5, 16) });
  const sizes = fc.record({ width: createRange(320, 1024), height: createRange(480, 1366) });

  fc.assert(
    fc.property(cameras, sizes, ({ lat, lng, zoom }, size) => {
      expect(fitCamera(getCameraBounds({ lat, lng, zoom }, size), size)).toEqual({
        lat: expect.closeTo(lat, 6),
        lng: expect.closeTo(lng, 6),
        zoom: expect.closeTo(zoom, 6)
      });
    }),
    { seed: 5 }
  );
});

it("fits Land's End and Lowestoft into the overview on a 320 pt screen", () => {
  const size = { width: 320, height: 500 };

  const bounds = getCameraBounds(getOverviewCamera(size), size);

  expect(bounds).toMatchObject({ w: expect.closeTo(-5.9), e: expect.closeTo(2.3) });
});
