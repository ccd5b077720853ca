import { parseColor } from '../../common/color.mjs';
import { scaleRgb } from '../../common/rgb.mjs';
import { forEachTexelInBox, scatterPoints, tintTexel } from '../surface.mjs';

function stampPeel(texels, peel, { exposedRgb, rollRgb }) {
  const { x, y, length, halfHeight, rollRadius, direction, slant } = peel;

  forEachTexelInBox(texels, { x, y, reachX: length, reachY: halfHeight * 2 }, texel => {
    const offsetY = texel.y - y + texel.jitterY * 2;
    const tearDistance = (texel.x - x) * direction + offsetY * slant;
    const rollHeight = Math.sqrt(Math.max(0, rollRadius ** 2 - tearDistance ** 2));

    if (rollHeight > 0 && Math.abs(offsetY - rollHeight * 0.35) < halfHeight) {
      texel.elevation += 4 + rollHeight;
      tintTexel(texel, scaleRgb(rollRgb, 1 + texel.grain * 0.1), 0.9);
    } else if (
      tearDistance > 0 &&
      Math.abs(offsetY) < halfHeight * (1 - (tearDistance / length + texel.grain * 0.3) ** 4)
    ) {
      texel.elevation -= 1.5;
      tintTexel(texel, scaleRgb(exposedRgb, 1 + texel.grain * 0.1), 0.85);
    }
  });
}

/**
 * Tears count papery strips of about width by height sideways. Each exposes new bark and ends in a roll.
 */
export function addPeels(texels, { count, width, height, exposedColor, rollColor }, random) {
  const colors = { exposedRgb: parseColor(exposedColor), rollRgb: parseColor(rollColor) };

  for (const centre of scatterPoints(count, random)) {
    const peel = {
      ...centre,
      length: width * random.uniform(0.5, 1.3),
      halfHeight: (height / 2) * random.uniform(0.5, 1.3),
      rollRadius: random.uniform(5, 10),
      direction: random.pick([-1, 1]),
      slant: random.normal(0, 0.18)
    };

    stampPeel(texels, peel, colors);
  }
}
