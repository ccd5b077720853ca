import { parseColor } from '../../common/color.mjs';
import { smoothstep } from '../../common/geometry.mjs';
import { scaleRgb } from '../../common/rgb.mjs';
import { forEachTexelInBox, scatterPoints, tintTexel } from '../surface.mjs';

const DEFAULTS = {
  relief: 1.2,
  // The exponent of the outline: 1 is a diamond and 2 an ellipse.
  squareness: 1.7,
  raggedness: 1.2,
  roughness: 0,
  opacity: 0.85,
  // How far the two ends hang below the middle, as a fraction of the half width.
  droop: 0,
  maxPerRow: 1
};

function stampMark(texels, mark, { color, relief, squareness, raggedness, roughness, opacity, droop }) {
  const rgb = parseColor(color);
  const reachX = mark.radiusX + raggedness * 2;
  const reachY = mark.radiusY + raggedness * 4 + droop * mark.radiusX;

  forEachTexelInBox(texels, { ...mark, reachX, reachY }, texel => {
    const distanceX = Math.abs(texel.x - mark.x + texel.jitterX * raggedness);
    const distanceY = Math.abs(texel.y - mark.y + (texel.jitterY + texel.grain) * raggedness - distanceX * droop);
    const extent = (distanceX / mark.radiusX) ** squareness + (distanceY / mark.radiusY) ** squareness;
    const mask = smoothstep(1.05, 0.85, extent);
    const crust = Math.sin(texel.x * 0.45 + texel.jitterY * 9) * roughness;

    texel.elevation += relief * Math.max(0, 1 - extent) + crust * mask;
    tintTexel(texel, scaleRgb(rgb, 1 + crust * 0.12), mask * opacity);
  });
}

/**
 * Scatters count rows of lenticels, diamonds, scars or blisters, each about width by height.
 */
export function addMarks(texels, layer, random) {
  const options = { ...DEFAULTS, ...layer };
  const { count, width, height, maxPerRow } = options;

  for (const start of scatterPoints(count, random)) {
    const markCount = random.integer(1, maxPerRow);

    for (let index = 0; index < markCount; index += 1) {
      const scale = random.uniform(0.45, 1.3);
      const mark = {
        x: start.x + index * width * 0.95,
        y: start.y + random.normal(0, height * 0.15),
        radiusX: (width / 2) * scale,
        radiusY: (height / 2) * (scale + random.uniform(0.7, 1.2)) * 0.5
      };

      stampMark(texels, mark, options);
    }
  }
}
