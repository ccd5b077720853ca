import { smoothstep } from '../../common/geometry.mjs';
import { getSpiralSites } from './covering.mjs';

const SCALE_THICKNESS_RATIO = 0.07;
// How far the rim of a scale falls, in lengths of the bud, over a whole turn away from its tip.
const RIM_SLOPE = 1.1;
// The distance behind the rim, in lengths of the bud, over which a scale runs through its colors.
const COLOR_SPAN = 0.13;

function getRimDistance(tip, across, along) {
  const turn = Math.abs(((across - tip.across + 1.5) % 1) - 0.5);

  return tip.along - (Math.hypot(turn, 0.06) - 0.06) * RIM_SLOPE - along;
}

/**
 * Returns getPoint for a bud: the solid wrapped in count scales, each of which overlaps those above it.
 */
export function embossBudScales(getPoint, { count }) {
  const tips = getSpiralSites(getPoint, { count, from: 0.36 });

  return (across, along) => {
    const { x, y, z } = getPoint(across, along);
    const rimDistance = tips.map(tip => getRimDistance(tip, across, along)).find(distance => distance > 0) ?? 1;
    const swelling = 1 + SCALE_THICKNESS_RATIO * smoothstep(0, 0.015, rimDistance) * smoothstep(0.25, 0, rimDistance);

    return { x: x * swelling, y, z: z * swelling, colorPosition: Math.min(1, rimDistance / COLOR_SPAN) };
  };
}
