import { addColorStops, fillEllipse, strokeTapered } from '../common/canvas.mjs';
import { darkenColor, lightenColor } from '../common/color.mjs';
import { getHeading, lerp } from '../common/geometry.mjs';

// Outline, shade, body and highlight. Each is narrower than the last and shifted further towards the light.
const STEM_LAYERS = [
  { widthRatio: 1.12, shiftRatio: 0, tintColor: color => darkenColor(color, 0.5) },
  { widthRatio: 0.88, shiftRatio: 0.02, tintColor: color => darkenColor(color, 0.16) },
  { widthRatio: 0.6, shiftRatio: 0.1, tintColor: color => color },
  { widthRatio: 0.22, shiftRatio: 0.17, tintColor: color => lightenColor(color, 0.26) }
];

/**
 * Draws a stalk or twig as a shaded cylinder along points.
 */
export function drawStem(context, points, { color, endColor = color, startWidth, endWidth }) {
  const [start, second] = points;
  const end = points.at(-1);
  const cap = {
    x: start.x,
    y: start.y,
    heading: getHeading(start, second),
    radiusX: startWidth * 0.56,
    radiusY: startWidth * 0.25
  };
  fillEllipse(context, cap, darkenColor(color, 0.4));

  for (const { widthRatio, shiftRatio, tintColor } of STEM_LAYERS) {
    const gradient = context.createLinearGradient(start.x, start.y, end.x, end.y);
    const shiftedPoints = points.map((point, index) => {
      const shift = shiftRatio * lerp(startWidth, endWidth, index / points.length);

      return { x: point.x - shift, y: point.y - shift };
    });

    strokeTapered(context, shiftedPoints, {
      color: addColorStops(gradient, [color, color, color, endColor].map(tintColor)),
      startWidth: startWidth * widthRatio,
      endWidth: endWidth * widthRatio
    });
  }
}
