import { getHeading, movePoint, ORIGIN, smoothstep, toRadians } from '../../common/geometry.mjs';
import { MARGIN_STEP } from './margin.mjs';

// getHeight maps the phase between two tooth tips (0 to 1) to a height: 1 at a tip, 0 in the sinus.
// lean moves a tip towards the leaf's apex, as a multiple of the tooth's depth.
const TOOTH_SHAPES = {
  saw: { lean: 0.5, getHeight: phase => (phase < 0.25 ? 1 - phase / 0.25 : ((phase - 0.25) / 0.75) ** 0.8) },
  round: { lean: 0.5, getHeight: phase => Math.abs(Math.cos(Math.PI * phase)) },
  wave: { lean: 0.35, getHeight: phase => Math.cos(Math.PI * phase) ** 2 },
  spine: { lean: 0.12, getHeight: phase => 1 - Math.sin(Math.PI * phase) ** 0.62 },
  bristle: { lean: 0.75, getHeight: phase => 1 - Math.sin(Math.PI * phase ** 0.55) ** 0.6 }
};

function offsetPoint(point, { side, shape, phase, depth, baseline }) {
  const { lean, getHeight } = TOOTH_SHAPES[shape];

  // On the inner edge of a lobe the margin runs back towards the stalk, so its teeth face the other way.
  const direction = point.isReturning ? -1 : 1;
  const offset = (getHeight(point.isReturning ? 1 - phase : phase) - baseline) * depth;
  const raisedPoint = movePoint(point, point.heading + 90 * side, offset);

  return { ...point, ...movePoint(raisedPoint, point.heading, offset * lean * direction) };
}

/**
 * Cuts a sinus between each pair of tipIndices (indices into margin), which leaves a tooth at the end of each vein.
 */
export function addVeinTeeth({ margin, side }, { shape, depth }, tipIndices) {
  const boundaries = [...tipIndices, margin.length].sort((first, second) => first - second);

  return margin.map((point, index) => {
    const start = boundaries.findLast(boundary => boundary <= index) ?? 0;
    const end = boundaries.find(boundary => boundary > index);
    const fittedDepth = Math.min(
      depth,
      (end - start) * MARGIN_STEP * 0.45,
      Math.abs(point.x) * 0.4,
      point.cornerDistance * 0.25
    );
    const phase = (index - start) / (end - start);
    const baseFade = smoothstep(-0.08, 0.25, index / margin.length);

    return offsetPoint(point, { side, shape, phase, depth: fittedDepth * baseFade, baseline: 1 });
  });
}

/**
 * Adds evenly spaced teeth from the fraction startsAt of the margin to the tip.
 */
export function addFineTeeth({ margin, side }, { shape, spacing, depth, startsAt = 0.06 }, noise) {
  return margin.map((point, index) => {
    const position = (index * MARGIN_STEP) / spacing;
    const phase = (position + 1 + 0.2 * noise(position * 0.4, side)) % 1;
    const fade =
      smoothstep(startsAt, startsAt + 0.08, index / margin.length) *
      smoothstep(0, Math.max(4, depth * 3), point.cornerDistance);
    const variedDepth = depth * fade * (1 + 0.28 * noise(position * 0.7, side * 9));
    const isReturning = Math.cos(toRadians(point.heading - getHeading(ORIGIN, point))) < -0.2;

    return offsetPoint({ ...point, isReturning }, { side, shape, phase, depth: variedDepth, baseline: 0.5 });
  });
}
