import clamp from 'lodash/clamp.js';

import { lerp } from '../common/geometry.mjs';
import { addScaled, getSeparation } from '../common/vector.mjs';
import { getHorizontalDirection } from './directions.mjs';

// Every tree is drawn this tall, so a species' lengths are in thousandths of its height.
export const TREE_HEIGHT = 1000;

const WAIST_HALF_HEIGHT = 90;
const CLUMP_ATTEMPT_COUNT = 5000;

/**
 * Returns the crown's radius at a height. A fullness of 1 gives a cone, 2 an ellipse and 3 square shoulders.
 */
export function getCrownRadius({ width, base, widestAt, topFullness = 2, bottomFullness = 2.4, waist }, height) {
  const isAboveWidest = height > widestAt;
  const fraction = clamp((height - widestAt) / ((isAboveWidest ? TREE_HEIGHT : base) - widestAt), 0, 1);
  const fullness = isAboveWidest ? topFullness : bottomFullness;

  const waistRatio = waist ? 1 - waist.depth * Math.exp(-(((height - waist.height) / WAIST_HALF_HEIGHT) ** 2)) : 1;

  return (width / 2) * waistRatio * (1 - fraction ** fullness) ** (1 / fullness);
}

/**
 * Returns the centres of the clumps of twigs, spaced through the outer part of the crown.
 */
export function positionClumps({ crown, clumps, trunk }, random) {
  const { irregularity = 0.12 } = crown;
  const { radius, spacing = 1.4 } = clumps;
  const noise = random.createNoise();
  const centres = [];

  for (let attempt = 0; attempt < CLUMP_ATTEMPT_COUNT; attempt += 1) {
    const height = random.uniform(crown.base, TREE_HEIGHT);
    const direction = getHorizontalDirection(random.uniform(0, 2 * Math.PI));
    const bulge = 1 + irregularity * noise(direction.x * 1.2 + direction.z * 0.5, height / 210);

    // Early attempts fill the surface, which sets the outline. Later ones move inwards.
    const depthRatio = lerp(1, 0.45, attempt / CLUMP_ATTEMPT_COUNT) * random.uniform(0.9, 1);
    const axisPoint = { x: (trunk.lean ?? 0) * height, y: -height, z: 0 };
    const centre = addScaled(axisPoint, direction, getCrownRadius(crown, height) * bulge * depthRatio);

    if (centres.every(other => getSeparation(other, centre) > radius * spacing * (2 - depthRatio))) {
      centres.push(centre);
    }
  }

  return centres;
}
