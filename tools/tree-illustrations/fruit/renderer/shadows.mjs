// Shadows and outlines come from the depth buffer alone, so only what is visible casts a shadow.
import clamp from 'lodash/clamp.js';

import { smoothstep } from '../../common/geometry.mjs';
import { RASTER_SIZE_PX } from './raster.mjs';

const SAMPLE_COUNT = 28;
const GOLDEN_ANGLE_RADIANS = Math.PI * (3 - Math.sqrt(5));
const SHADOW_RADIUS_PX = 46;
// The samples lean towards the light, up and to the left, so that shadows fall down and to the right.
const LIGHT_BIAS = 0.4;
const OUTLINE_DEPTH_STEP_PX = 3;
const OUTLINE_OFFSETS = [
  { x: 3, y: 0 },
  { x: -3, y: 0 },
  { x: 0, y: 3 },
  { x: 0, y: -3 }
];

const SHADOW_OFFSETS = Array.from({ length: SAMPLE_COUNT }, (_, index) => {
  const distance = ((index + 2) / SAMPLE_COUNT) * SHADOW_RADIUS_PX;
  const angle = index * GOLDEN_ANGLE_RADIANS;

  return {
    x: Math.round((Math.cos(angle) - LIGHT_BIAS) * distance),
    y: Math.round((Math.sin(angle) - LIGHT_BIAS) * distance),
    distance
  };
});

function getNeighborIndex({ x, y }, offset) {
  return clamp(y + offset.y, 0, RASTER_SIZE_PX - 1) * RASTER_SIZE_PX + clamp(x + offset.x, 0, RASTER_SIZE_PX - 1);
}

/**
 * Returns how much nearer parts shade a fragment, from 0 to 1.
 */
export function getShadow({ depths }, fragment) {
  const { normal, depth } = fragment;
  let sum = 0;

  for (const offset of SHADOW_OFFSETS) {
    const ownRise = (normal.y * offset.y - normal.x * offset.x) / Math.max(0.2, normal.z);
    const rise = depths[getNeighborIndex(fragment, offset)] - depth - Math.max(0, ownRise);

    sum += smoothstep(0.1, 1.1, rise / offset.distance);
  }

  return sum / SAMPLE_COUNT;
}

export function isOnOutline({ depths, triangles }, fragment) {
  return OUTLINE_OFFSETS.some(offset => {
    const index = getNeighborIndex(fragment, offset);

    return triangles[index]?.surface !== fragment.surface && depths[index] < fragment.depth - OUTLINE_DEPTH_STEP_PX;
  });
}
