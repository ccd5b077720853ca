import { createFractalNoise } from '../../common/noise.mjs';
import { scaleRgb } from '../../common/rgb.mjs';

/**
 * Raises rounded folds of about width by height: flutes when large, fibres when thin, and wrinkles when wide and low.
 * sharpness, 0 to 1, narrows the creases between them, and contrast darkens those creases.
 */
export function addFolds(texels, layer, random) {
  const { width, height, depth, sharpness = 0.9, contrast = 0.2, sway = 12, twist = 0 } = layer;
  const getFold = createFractalNoise(random, { width, height, octaveCount: 2, persistence: 0.25 });
  const getSway = createFractalNoise(random, { width: 240, height: 320, octaveCount: 2, persistence: 0.3 });

  for (const texel of texels) {
    const { x, y } = texel;
    const offset = getSway(x, y) * sway;
    const fold = Math.hypot(getFold(x + offset + y * twist, y + offset), 1 - sharpness) - (1.2 - sharpness);

    texel.elevation += fold * depth;
    texel.rgb = scaleRgb(texel.rgb, 1 + fold * contrast);
  }
}
