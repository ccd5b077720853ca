import { smoothstep } from '../../common/geometry.mjs';
import { createRgbRamp, scaleRgb } from '../../common/rgb.mjs';
import { forEachTexelInBox, scatterPoints, tintTexel } from '../surface.mjs';

const DEFAULTS = {
  thickness: 1.5,
  // How far the rim of a flake curls away from the trunk.
  curl: 0,
  // The exponent of the outline: 1 is a diamond, 2 an ellipse and 4 nearly a rectangle.
  squareness: 2.5,
  raggedness: 6,
  // The standard deviation of the slant, in horizontal pixels for each vertical pixel.
  slant: 0.12,
  opacity: 0.7
};

function createFlake({ width, height, slant }, getRgb, random) {
  return {
    radiusX: (width / 2) * random.uniform(0.55, 1.35),
    radiusY: (height / 2) * random.uniform(0.55, 1.35),
    slant: random.normal(0, slant),
    tiltX: random.uniform(-0.6, 0.6),
    tiltY: random.uniform(-0.3, 0.8),
    rgb: getRgb(random.next())
  };
}

/**
 * Lays count overlapping scales or strips of about width by height on the bark.
 */
export function addFlakes(texels, layer, random) {
  const options = { ...DEFAULTS, ...layer };
  const { count, thickness, curl, squareness, raggedness, opacity } = options;
  const getRgb = createRgbRamp(options.colors);
  const coveredTexels = new Set();

  // The outermost flake comes first, and each later one fills only what is still uncovered.
  for (const [index, centre] of scatterPoints(count, random).entries()) {
    const flake = { ...centre, ...createFlake(options, getRgb, random) };
    const reachY = flake.radiusY + raggedness * 1.5;
    const reachX = flake.radiusX + raggedness * 1.5 + Math.abs(flake.slant) * reachY;

    forEachTexelInBox(texels, { ...flake, reachX, reachY }, texel => {
      const offsetY = texel.y - flake.y;
      const localX = (texel.x - flake.x + offsetY * flake.slant + texel.jitterX * raggedness) / flake.radiusX;
      const localY = (offsetY + texel.jitterY * raggedness) / flake.radiusY;
      const extent = Math.abs(localX) ** squareness + Math.abs(localY) ** squareness;

      if (extent > 1 || coveredTexels.has(texel)) {
        return;
      }

      const tilt = localX * flake.tiltX + localY * flake.tiltY;

      coveredTexels.add(texel);
      texel.elevation += thickness * (2.4 - (1.6 * index) / count + tilt * 0.7) + curl * extent * (0.6 + tilt);
      tintTexel(texel, scaleRgb(flake.rgb, 1 + texel.grain * 0.05 + smoothstep(0.6, 1, extent) * 0.1), opacity);
    });
  }
}
