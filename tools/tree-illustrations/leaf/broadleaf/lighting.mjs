import { createCanvas } from '@napi-rs/canvas';

import { fillPolygon, strokeTapered } from '../../common/canvas.mjs';
import { blurGrid } from '../../common/blur.mjs';

// The slope, towards the top left, at which the surface mirrors the light into the eye.
const HIGHLIGHT_SLOPE = 0.3;
const HIGHLIGHT_SPREAD = 0.075;
const HIGHLIGHT_CHANNELS = [232, 244, 226];

function paintField(sourceContext, paint) {
  const { width, height } = sourceContext.canvas;
  const context = createCanvas(width, height).getContext('2d');
  context.setTransform(sourceContext.getTransform());
  paint(context);

  const { data } = context.getImageData(0, 0, width, height);

  return new Float32Array(width * height).map((_, index) => data[index * 4 + 3] / 255);
}

function buildHeights(context, { geometry, quilting, waviness }, noise) {
  const { outline, veins, veinlets, scale } = geometry;
  const bladeField = paintField(context, fieldContext => fillPolygon(fieldContext, outline, '#000000'));
  const veinField = paintField(context, fieldContext => {
    for (const { points, weight } of [...veins, ...veinlets]) {
      const width = weight ** 1.4 * scale * 1.8;

      strokeTapered(fieldContext, points, { color: '#000000', startWidth: width, endWidth: width * 0.5 });
    }
  });

  const size = context.canvas.width;
  const blurField = (field, radius) => blurGrid(blurGrid(field, size, Math.ceil(radius)), size, Math.ceil(radius));
  const creases = blurField(veinField, scale * 0.45);
  const valleys = blurField(veinField, scale * 2.3);
  const dome = blurField(bladeField, scale * 3.7);

  return dome.map((domeHeight, index) => {
    const x = (index % size) / scale;
    const y = index / size / scale;
    const undulation = waviness * noise(x / 24, y / 24) * (1.25 - domeHeight) * 1.5;

    return scale * (domeHeight * 1.5 + undulation - quilting * (creases[index] * 0.55 + valleys[index] * 4.6));
  });
}

/**
 * Lights the blade painted on a square canvas from the top left, as a surface that swells between its veins.
 * A negative surface.quilting raises the veins, as on the underside.
 */
export function lightBlade(context, surface, random) {
  const { width, height } = context.canvas;
  const { scale } = surface.geometry;
  const noise = random.createNoise();
  const heights = buildHeights(context, surface, noise);
  const image = context.getImageData(0, 0, width, height);
  const { data } = image;

  for (let index = width; index < width * (height - 1); index += 1) {
    if (data[index * 4 + 3] === 0) {
      continue;
    }

    const slopeX = (heights[index + 1] - heights[index - 1]) / 2;
    const slopeY = (heights[index + width] - heights[index - width]) / 2;
    const mottle = 0.03 * noise((index % width) / scale / 13, index / width / scale / 13);
    const brightness = 1 + 0.33 * Math.tanh((slopeX + slopeY) * 1.15) + mottle;
    const slopeError = (slopeX - HIGHLIGHT_SLOPE) ** 2 + (slopeY - HIGHLIGHT_SLOPE) ** 2;
    const highlight = surface.gloss * 0.55 * Math.exp(-slopeError / HIGHLIGHT_SPREAD);

    for (let channel = 0; channel < 3; channel += 1) {
      const litValue = data[index * 4 + channel] * brightness;

      data[index * 4 + channel] = litValue + (HIGHLIGHT_CHANNELS[channel] - litValue) * highlight;
    }
  }

  context.putImageData(image, 0, 0);
}
