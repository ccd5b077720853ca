import { getCumulativeLengths, sampleCurve } from './geometry.mjs';
import { createNoise } from './random.mjs';

const SEGMENT_COUNT = 360;
const FULL_TURN = 2 * Math.PI;

// Each curve maps a fraction of the walk to a point, and starts at its southern end.
const UNIT_CURVES = {
  loop: (fraction, noise) => {
    const [x, y] = [-Math.sin(fraction * FULL_TURN), -Math.cos(fraction * FULL_TURN)];
    // The lobes fade out towards the start, so that none crosses the road.
    const radius = 0.8 + 0.2 * Math.min(y, 0) ** 6 + 0.34 * Math.tanh(2 * (1 + y)) * noise(0.85 * x, 0.85 * y);
    return [radius * x, radius * y];
  },
  figure_of_eight: fraction => {
    const y = -1.25 * Math.cos(fraction * FULL_TURN);
    return [0.3 * y - 0.8 * Math.tanh(1.6 + y) * Math.sin(2 * fraction * FULL_TURN), y];
  },
  out_and_back: fraction => {
    const outwardFraction = 1 - Math.abs(1 - 2 * fraction);
    return [1.1 * outwardFraction - 0.3 * Math.sin(1.5 * outwardFraction * FULL_TURN), 2.2 * outwardFraction];
  }
};

function displacePoint([x, y], noise) {
  const getOffset = phase => 0.14 * noise(0.6 * x + phase, 0.6 * y) + 0.04 * noise(1.8 * x, 1.8 * y + phase);
  return [x + getOffset(10), y + getOffset(20)];
}

/** Returns an invented route as [x, y] points in metres east and north of its start. */
export function createRoute({ seedText, shape, lengthMetres }) {
  const noise = createNoise(seedText);
  const points = sampleCurve(SEGMENT_COUNT, fraction => displacePoint(UNIT_CURVES[shape](fraction, noise), noise));

  const scale = lengthMetres / getCumulativeLengths(points).at(-1);
  const [startX, startY] = points[0];
  return points.map(([x, y]) => [(x - startX) * scale, (y - startY) * scale]);
}
