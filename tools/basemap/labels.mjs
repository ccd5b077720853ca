import { createCanvas } from '@napi-rs/canvas';

import { loadFont } from '../fonts.mjs';
import { layOutLabels } from './labelLayout.mjs';
import { listLabels } from './labelSources.mjs';
import { projectToPixels } from './projection.mjs';

const HALO_STYLE = { strokeStyle: 'rgba(247, 247, 238, 0.9)', lineWidth: 5 };
const DOT_RADIUS_EM = 0.15;

function paintLabel(context, { text, x, y, textX, textY, style }) {
  Object.assign(context, { font: loadFont(style.font, style.sizePx), fillStyle: style.color });

  if (style.hasDot) {
    context.beginPath();
    context.arc(x, y, style.sizePx * DOT_RADIUS_EM, 0, 2 * Math.PI);
    context.stroke();
    context.fill();
  }

  context.strokeText(text, textX, textY);
  context.fillText(text, textX, textY);
}

export function createLabelPainter(settlements, zoom, coverageBox) {
  const measuringContext = createCanvas(1, 1).getContext('2d');

  function measureLabel({ text, position, style }) {
    const [x, y] = projectToPixels(position, zoom);
    measuringContext.font = loadFont(style.font, style.sizePx);

    return { text, style, x, y, widthPx: measuringContext.measureText(text).width };
  }

  const labels = layOutLabels(listLabels(settlements, zoom).map(measureLabel), coverageBox);

  return function paintLabels(context) {
    Object.assign(context, HALO_STYLE, { textAlign: 'center', textBaseline: 'middle' });
    labels.forEach(label => paintLabel(context, label));
  };
}
