// Per-pixel shading works on { red, green, blue }, because parsing '#RRGGBB' for each pixel is too slow.
import clamp from 'lodash/clamp.js';

import { parseColor } from './color.mjs';
import { lerp } from './geometry.mjs';

export function mixRgb(start, end, fraction) {
  return {
    red: lerp(start.red, end.red, fraction),
    green: lerp(start.green, end.green, fraction),
    blue: lerp(start.blue, end.blue, fraction)
  };
}

export function scaleRgb({ red, green, blue }, factor) {
  return { red: red * factor, green: green * factor, blue: blue * factor };
}

/**
 * Returns getRgb(fraction), which runs evenly through the '#RRGGBB' colors as fraction goes from 0 to 1.
 */
export function createRgbRamp(colors) {
  const stops = colors.map(parseColor);

  return fraction => {
    const position = clamp(fraction, 0, 1) * (stops.length - 1);

    return mixRgb(stops[Math.floor(position)], stops[Math.ceil(position)], position % 1);
  };
}

export function writePixel(data, pixelIndex, { red, green, blue }) {
  data[pixelIndex * 4] = red;
  data[pixelIndex * 4 + 1] = green;
  data[pixelIndex * 4 + 2] = blue;
  data[pixelIndex * 4 + 3] = 255;
}
