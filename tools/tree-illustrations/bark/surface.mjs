import clamp from 'lodash/clamp.js';
import maxBy from 'lodash/maxBy.js';

import { getDistance } from '../common/geometry.mjs';
import { createFractalNoise } from '../common/noise.mjs';
import { createRgbRamp, mixRgb, scaleRgb } from '../common/rgb.mjs';

// Every length in a bark recipe is in pixels of a square of this size.
export const SURFACE_SIZE_PX = 600;

const CANDIDATE_COUNT = 4;

/**
 * Returns the row-major texels of unbroken bark. Layers then change each texel's rgb and elevation.
 * jitterX and jitterY, about -1 to 1, are the displacement that layers use to make their edges ragged.
 */
export function createSurface({ colors, roughness = 1, grainWidth = 9, grainHeight = 22 }, random) {
  const getBaseRgb = createRgbRamp(colors);
  const getMottle = createFractalNoise(random, {
    width: grainWidth * 13,
    height: grainHeight * 11,
    octaveCount: 5,
    persistence: 0.72
  });
  const getGrain = createFractalNoise(random, { width: grainWidth, height: grainHeight, persistence: 0.6 });
  const getSwell = createFractalNoise(random, { width: 170, height: 260, octaveCount: 2 });
  const getSpeckle = createFractalNoise(random, { width: 7, octaveCount: 2, persistence: 0.9 });
  const getJitter = createFractalNoise(random, { width: 42, octaveCount: 4 });

  return Array.from({ length: SURFACE_SIZE_PX ** 2 }, (_, index) => {
    const x = index % SURFACE_SIZE_PX;
    const y = Math.floor(index / SURFACE_SIZE_PX);
    const grain = getGrain(x, y) * roughness;

    return {
      x,
      y,
      grain,
      jitterX: getJitter(x, y),
      jitterY: getJitter(y + SURFACE_SIZE_PX, x),
      elevation: grain * 0.75 + getSwell(x, y) * 3,
      rgb: scaleRgb(getBaseRgb(0.5 + getMottle(x, y) * 0.6), 1 + grain * 0.04 + getSpeckle(x, y) * 0.06)
    };
  });
}

export function tintTexel(texel, rgb, opacity) {
  texel.rgb = mixRgb(texel.rgb, rgb, opacity);
}

export function forEachTexelInBox(texels, { x, y, reachX, reachY }, visitTexel) {
  const clampIndex = value => clamp(Math.round(value), 0, SURFACE_SIZE_PX);

  for (let row = clampIndex(y - reachY); row < clampIndex(y + reachY); row += 1) {
    for (let column = clampIndex(x - reachX); column < clampIndex(x + reachX); column += 1) {
      visitTexel(texels[row * SURFACE_SIZE_PX + column]);
    }
  }
}

/**
 * Returns count points on the surface or just outside it. Each is the most isolated of a few candidates, so none clump.
 */
export function scatterPoints(count, random) {
  const points = [];
  const pickCoordinate = () => random.uniform(-0.02, 1.02) * SURFACE_SIZE_PX;
  const getClearance = candidate =>
    Math.min((SURFACE_SIZE_PX / Math.sqrt(count)) * 0.7, ...points.map(point => getDistance(point, candidate)));

  while (points.length < count) {
    const candidates = Array.from({ length: CANDIDATE_COUNT }, () => ({ x: pickCoordinate(), y: pickCoordinate() }));

    points.push(maxBy(candidates, getClearance));
  }

  return points;
}
