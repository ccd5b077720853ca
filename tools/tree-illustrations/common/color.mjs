import clamp from 'lodash/clamp.js';

import { lerp } from './geometry.mjs';

// Colours are '#RRGGBB'. Highlights are warm and shadows cool, as in daylight.
const HIGHLIGHT_COLOR = '#FFFDE8';
const SHADOW_COLOR = '#0A1410';

function formatChannel(value) {
  return Math.round(clamp(value, 0, 255))
    .toString(16)
    .padStart(2, '0');
}

export function parseColor(color) {
  const [red, green, blue] = Buffer.from(color.slice(1), 'hex');

  return { red, green, blue };
}

export function mixColors(startColor, endColor, fraction) {
  const start = parseColor(startColor);
  const end = parseColor(endColor);
  const channels = ['red', 'green', 'blue'].map(channel => formatChannel(lerp(start[channel], end[channel], fraction)));

  return `#${channels.join('')}`;
}

export function lightenColor(color, fraction) {
  return mixColors(color, HIGHLIGHT_COLOR, fraction);
}

export function darkenColor(color, fraction) {
  return mixColors(color, SHADOW_COLOR, fraction);
}

export function addAlpha(color, opacity) {
  return `${color}${formatChannel(opacity * 255)}`;
}
