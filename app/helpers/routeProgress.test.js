import fc from 'fast-check';

import { MINUTE_MS } from 'config/constants';
import { prepareRoute, updateProgress } from 'helpers/routeProgress';

import { addNoise, buildPosition, buildRoute, parsePath, simulateWalk, trackPositions } from '../../test/simulateWalk';

const LINE = parsePath('0,0 0,2000');
const LOOP = parsePath('0,0 0,500 500,500 500,0 0,0');
const OUT_AND_BACK = parsePath('0,0 0,1000 0,0');
const FIGURE_OF_EIGHT = parsePath('0,0 0,250 500,250 500,500 250,500 250,0 0,0');
const LOOP_WITH_SHARED_APPROACH = parsePath('0,0 0,700 300,700 300,400 0,400 0,0');
const SWITCHBACKS = parsePath('0,0 470,0 470,40 0,40 0,80 470,80 470,120 0,120');
const ROUTE_LENGTH_METRES = 2000;

/** Returns the distance to go after `positions`, to the 100 m that the app shows. */
function getRemainingMetres(path, positions) {
  return Math.round(trackPositions(path, positions).at(-1).match.remainingMetres / 100) * 100;
}

function countWarnings(progressList) {
  return progressList.filter(({ isOffRoute }, index) => isOffRoute && !progressList[index - 1]?.isOffRoute).length;
}

describe('distance to go', () => {
  it.each([
    ['is the whole length at the start of a loop', LOOP, '10,0 0,0', 2000],
    ['falls along a loop', LOOP, '0,0 0,500 200,500', 1300],
    ['falls along a loop that is walked in reverse', LOOP, '0,0 500,0 500,200', 1300],
    ['is zero at the end of a loop', LOOP, '0,0 0,500 500,500 500,0 0,0', 0],
    ['follows the waymarks when the first fix is part way round', LOOP, '500,200 500,198', 700],
    ['leads back to the start after the visitor turns round', LOOP, '0,0 0,500 0,300', 300],
    ['includes the return on the outward leg', OUT_AND_BACK, '0,0 0,600', 1400],
    ['keeps falling on the return leg', OUT_AND_BACK, '0,0 0,1000 0,600', 600],
    ['is shortened by turning before the far end', OUT_AND_BACK, '0,0 0,600 0,400', 400],
    ['is right at the first pass of a crossing', FIGURE_OF_EIGHT, '0,0 0,250 250,250', 1500],
    ['is right at the second pass of a crossing', FIGURE_OF_EIGHT, '0,0 0,250 500,250 500,500 250,500 250,250', 500],
    ['omits a loop that the visitor skips at a crossing', FIGURE_OF_EIGHT, '0,0 0,250 250,250 250,50', 300],
    ['omits a section that the visitor bypasses', LOOP, '0,0 0,300 500,300 500,200', 700],
    ['is the whole length at the far end of a linear trail', LINE, '0,2000 0,1990', 2000]
  ])('%s', (_, path, walkedPath, expectedMetres) => {
    expect(getRemainingMetres(path, simulateWalk(parsePath(walkedPath)))).toBe(expectedMetres);
  });

  it('is measured on the new route when the route is replaced', () => {
    const progress = trackPositions(LINE, simulateWalk(parsePath('0,0 0,300'))).at(-1);
    const shorterRoute = prepareRoute({ route: buildRoute(parsePath('0,0 0,1000')), durationMin: 20 });

    const { match } = updateProgress(shorterRoute, progress, buildPosition([0, 300]));

    expect(match.remainingMetres).toBeCloseTo(700, -1);
  });
});

describe('distance to go after the phone was locked', () => {
  it.each([
    ['stays on the outward leg after a short gap', OUT_AND_BACK, '0,0 0,300', [0, 600], 10, 1400],
    ['moves to the return leg after a long gap', OUT_AND_BACK, '0,0 0,300', [0, 600], 24, 600],
    ['keeps the direction on a loop after a long rest', LOOP, '0,0 0,300', [0, 400], 60, 1600],
    ['keeps the reverse direction on a loop', LOOP, '0,0 300,0', [0, 400], 25, 400],
    ['detects that the visitor turned back', LOOP, '0,0 0,500 200,500', [0, 300], 18, 300],
    ['detects a reverse start from the time taken', LOOP, '0,0 0,2', [400, 0], 7, 1600],
    ['detects the direction after a shared approach', LOOP_WITH_SHARED_APPROACH, '0,0 0,300', [300, 400], 12, 1300],
    ['is zero back at the start of a loop', LOOP, '0,0 0,500', [0, 0], 35, 0],
    ['is the whole length after a long wait at the start', LOOP, '0,0 0,2', [0, 0], 90, 2000]
  ])('%s', (_, path, walkedPath, unlockPoint, unlockMin, expectedMetres) => {
    const positions = [
      ...simulateWalk(parsePath(walkedPath)),
      buildPosition(unlockPoint, { timestampMs: unlockMin * MINUTE_MS })
    ];

    expect(getRemainingMetres(path, positions)).toBe(expectedMetres);
  });
});

describe('off-route warning', () => {
  it.each([
    ['is not given 10 m from the line', [0, 10, 10, 10, 10], 10, 0],
    ['is not given for one outlier of 80 m', [0, 80, 0, 0], 10, 0],
    ['is not given for outliers that are not consecutive', [0, 80, 80, 0, 80, 80], 10, 0],
    ['is given after three accurate fixes 60 m away', [0, 60, 60, 60], 10, 1],
    ['is given once while the visitor stays near the limit', [0, 60, 60, 60, 40, 60, 60, 60], 10, 1],
    ['is given again after the visitor rejoins and leaves', [0, 60, 60, 60, 0, 60, 60, 60], 10, 2],
    ['is not given when the accuracy explains the distance', [0, 60, 60, 60], 40, 0],
    ['is not given for approximate positions', [0, 900, 900, 900], 200, 0],
    ['is not given before the visitor has reached the route', [200, 200, 200, 200], 10, 0]
  ])('%s', (_, offsetsMetres, accuracyMetres, expectedCount) => {
    const positions = offsetsMetres.map(offset => buildPosition([offset, 500], { accuracyMetres, timestampMs: 0 }));

    expect(countWarnings(trackPositions(LINE, positions))).toBe(expectedCount);
  });

  it('is not given when the visitor walks on from the end', () => {
    const positions = simulateWalk(parsePath('0,1700 0,2000 200,2000'));

    expect(countWarnings(trackPositions(LINE, positions))).toBe(0);
  });
});

describe('a whole walk with 10 m of noise', () => {
  const PROPERTY_OPTIONS = { seed: 1, numRuns: 15 };

  const noisyWalk = fc
    .record({
      path: fc.constantFrom(LINE, LOOP, OUT_AND_BACK, FIGURE_OF_EIGHT, LOOP_WITH_SHARED_APPROACH, SWITCHBACKS),
      isReversed: fc.boolean(),
      seed: fc.nat(),
      correlation: fc.constantFrom(0, 0.8, 0.95)
    })
    .map(({ path, isReversed, ...noise }) =>
      trackPositions(path, addNoise(simulateWalk(isReversed ? path.toReversed() : path), noise))
    );

  it('gives no warning', () => {
    fc.assert(
      fc.property(noisyWalk, progressList => {
        expect(countWarnings(progressList)).toBe(0);
      }),
      PROPERTY_OPTIONS
    );
  });

  it('keeps the distance to go within 150 m of the true distance', () => {
    fc.assert(
      fc.property(noisyWalk, progressList => {
        const errors = progressList.map(({ match }, index) => {
          const trueMetres = ROUTE_LENGTH_METRES * (1 - index / (progressList.length - 1));

          return Math.abs(match.remainingMetres - trueMetres);
        });

        expect(Math.max(...errors)).toBeLessThan(150);
      }),
      PROPERTY_OPTIONS
    );
  });
});
