import clamp from 'lodash/clamp.js';

import { blurGrid } from '../common/blur.mjs';
import { smoothstep } from '../common/geometry.mjs';
import { scaleRgb, writePixel } from '../common/rgb.mjs';
import { SURFACE_SIZE_PX } from './surface.mjs';

const LIGHT_DIRECTION = { x: -0.55, y: -0.45, z: 0.7 };
const AMBIENT_LIGHT = 0.5;
const DIRECT_LIGHT = 0.82;
const SHADOW_DROP_PER_TEXEL = 1.1;
const OCCLUSION_RADIUS_PX = 7;

function getGridValue(grid, x, y) {
  return grid[clamp(y, 0, SURFACE_SIZE_PX - 1) * SURFACE_SIZE_PX + clamp(x, 0, SURFACE_SIZE_PX - 1)];
}

/**
 * Returns, for each texel, the elevation below which it lies in the shadow of the texels up and to its left.
 */
function getShadowElevations(texels) {
  const shadowElevations = new Float32Array(texels.length).fill(-Infinity);

  texels.forEach(({ x, y, elevation }, index) => {
    shadowElevations[index] = Math.max(elevation, getGridValue(shadowElevations, x - 1, y - 1) - SHADOW_DROP_PER_TEXEL);
  });

  return shadowElevations;
}

function getDiffuseLight(elevations, { x, y }) {
  const slopeX = (getGridValue(elevations, x + 1, y) - getGridValue(elevations, x - 1, y)) / 2;
  const slopeY = (getGridValue(elevations, x, y + 1) - getGridValue(elevations, x, y - 1)) / 2;
  const facing = LIGHT_DIRECTION.z - slopeX * LIGHT_DIRECTION.x - slopeY * LIGHT_DIRECTION.y;

  return Math.max(0, facing / Math.sqrt(slopeX ** 2 + slopeY ** 2 + 1));
}

// The light falls off towards both sides, and more to the right, so that the square reads as part of a round trunk.
function getTrunkCurvatureLight(x) {
  return 1 - 0.85 * (x / SURFACE_SIZE_PX - 0.38) ** 2;
}

export function drawLitSurface(context, texels) {
  const imageData = context.createImageData(SURFACE_SIZE_PX, SURFACE_SIZE_PX);
  const { data } = imageData;
  const elevations = Float32Array.from(texels, texel => texel.elevation);
  const meanElevations = blurGrid(elevations, SURFACE_SIZE_PX, OCCLUSION_RADIUS_PX);
  const shadowElevations = getShadowElevations(texels);

  texels.forEach((texel, index) => {
    const shadow = smoothstep(0, 5, shadowElevations[index] - texel.elevation);
    const occlusion = clamp(1 + (texel.elevation - meanElevations[index]) * 0.04, 0.65, 1.12);
    const light = AMBIENT_LIGHT + DIRECT_LIGHT * getDiffuseLight(elevations, texel) * (1 - shadow * 0.7);

    writePixel(data, index, scaleRgb(texel.rgb, light * occlusion * getTrunkCurvatureLight(texel.x)));
  });

  context.putImageData(imageData, 0, 0);
}
