import { createCanvas } from '@napi-rs/canvas';
import sharp from 'sharp';

import { FRAME_SIZE } from './common/canvas.mjs';
import { createRandom } from './common/random.mjs';

const DEFAULT_SIZE_PX = 900;
const DEFAULT_QUALITY = 76;
const DEFAULT_ALPHA_QUALITY = 40;

/**
 * Returns the illustration as a WebP buffer. imageUrl is the seed, so one picture never changes another.
 */
export function renderIllustration({ imageUrl, draw, sizePx = DEFAULT_SIZE_PX, ...encoding }) {
  const { quality = DEFAULT_QUALITY, alphaQuality = DEFAULT_ALPHA_QUALITY } = encoding;
  const context = createCanvas(sizePx, sizePx).getContext('2d');
  context.scale(sizePx / FRAME_SIZE, sizePx / FRAME_SIZE);
  draw(context, createRandom(imageUrl));

  const { data } = context.getImageData(0, 0, sizePx, sizePx);

  return sharp(data, { raw: { width: sizePx, height: sizePx, channels: 4 } })
    .webp({ quality, alphaQuality, effort: 5 })
    .toBuffer();
}
