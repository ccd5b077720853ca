import { smoothstep } from '../../common/geometry.mjs';
import { createFractalNoise } from '../../common/noise.mjs';
import { createRgbRamp, scaleRgb } from '../../common/rgb.mjs';
import { tintTexel } from '../surface.mjs';

/**
 * Covers about coverage (0 to 1) of the bark with irregular patches: a sheet of older bark where thickness is set,
 * or a stain where softness is. Patches stay out of furrows.
 */
export function addPatches(texels, layer, random) {
  const { width, height, coverage, thickness = 0, softness = 0.015, opacity = 1, persistence = 0.5 } = layer;
  const getMask = createFractalNoise(random, { width, height, octaveCount: 5, persistence });
  const getTone = createFractalNoise(random, { width, height });
  const getRgb = createRgbRamp(layer.colors);
  const threshold = (0.5 - coverage) * 1.3;

  for (const texel of texels) {
    const { x, y, grain } = texel;
    const mask = smoothstep(threshold - softness, threshold + softness, getMask(x, y) + grain * softness * 0.7);

    if (mask > 0) {
      const rgb = scaleRgb(getRgb(0.5 + getTone(x, y) * 0.7), 1 + grain * 0.05);

      tintTexel(texel, rgb, mask * opacity * smoothstep(-14, -5, texel.elevation));
      texel.elevation += mask * thickness;
    }
  }
}
