// A material is { colors, patterns, gloss, sheen, outline }. colors run from the base of a part to its tip, and each
// pattern, { type, color, opacity, ... }, is painted over them. The other three values, 0 to 1, affect only lighting.
import memoize from 'lodash/memoize.js';

import { parseColor } from '../../common/color.mjs';
import { smoothstep } from '../../common/geometry.mjs';
import { createFractalNoise } from '../../common/noise.mjs';
import { createRgbRamp, mixRgb, scaleRgb } from '../../common/rgb.mjs';

const GRAIN_SIZE_PX = 60;
const GRAIN_CONTRAST = 0.045;

function getMidlineDistance(across) {
  return Math.abs(across - 0.5) * 2;
}

// Each function returns how much of a fragment its pattern covers, from 0 to 1.
const PATTERN_MASKS = {
  band: ({ from = -1, to = 2, softness = 0.01 }, { along }) =>
    smoothstep(from - softness, from + softness, along) * smoothstep(to + softness, to - softness, along),

  blotches: ({ size = 180, coverage = 0.5, softness = 0.45 }, { x, y }, noise) =>
    smoothstep(-softness, softness, noise.getFractal(x / size, y / size) + (coverage - 0.5) * 1.4),

  speckles: ({ size = 16, coverage = 0.22 }, { x, y }, noise) =>
    smoothstep(0.92 - coverage, 1.04 - coverage, noise.getSimplex(x / size, y / size)),

  streaks: ({ count }, { across, along }, noise) => smoothstep(0, 0.8, noise.getFractal(across * count, along * 1.2)),

  rings: ({ count }, { across, along }, noise) => smoothstep(0, 0.7, noise.getFractal(across * 3, along * count)),

  seams: ({ count, width = 0.06 }, { across }) =>
    smoothstep(1 - width * 2, 1, getMidlineDistance((across * count) % 1)),

  midrib: ({ width = 0.08 }, { across }) => smoothstep(width, width * 0.6, getMidlineDistance(across)),

  margin: ({ width = 0.2 }, { across, along }) => smoothstep(1 - width, 1, Math.max(getMidlineDistance(across), along)),

  veins: ({ count, sweep = 0.3, width = 0.3 }, { across, along }, noise) => {
    const wobble = noise.getSimplex(across * 5, along * 9) * 0.14;
    const phase = (along + 2 - getMidlineDistance(across) ** 0.6 * sweep) * count + wobble;

    return smoothstep(width, 0, getMidlineDistance(phase % 1));
  }
};

function compileMaterial({ colors, patterns = [] }, noise) {
  const getBaseRgb = createRgbRamp(colors);
  const layers = patterns.map(pattern => ({
    pattern,
    rgb: parseColor(pattern.color),
    getMask: PATTERN_MASKS[pattern.type]
  }));

  return fragment => {
    let rgb = getBaseRgb(fragment.along);

    for (const layer of layers) {
      rgb = mixRgb(rgb, layer.rgb, layer.getMask(layer.pattern, fragment, noise) * (layer.pattern.opacity ?? 1));
    }

    const grain = noise.getFractal(fragment.x / GRAIN_SIZE_PX, fragment.y / GRAIN_SIZE_PX);

    return scaleRgb(rgb, fragment.surface.brightness + grain * GRAIN_CONTRAST);
  };
}

/**
 * Returns getUnlitRgb(fragment).
 */
export function createMaterialSampler(random) {
  const noise = {
    getSimplex: random.createNoise(),
    getFractal: createFractalNoise(random, { width: 1, octaveCount: 4, persistence: 0.6 })
  };
  const getSampler = memoize(material => compileMaterial(material, noise));

  return fragment => getSampler(fragment.material)(fragment);
}
