import { readFile } from 'node:fs/promises';
import { createCanvas, loadImage } from '@napi-rs/canvas';
import sharp from 'sharp';

import { loadFont } from '../fonts.mjs';

const CONTENT_COLOR = '#FFFFFF';
const SHADOW = { color: 'rgba(10, 16, 12, 0.4)', blurPt: 3.5 };
const BORDER_WIDTH_PT = 2.5;
const HALO_OPACITY = 0.2;
const ICON_TO_DISC_RATIO = 0.5;
const TEXT_SIZE_PT = 16;

// The margin holds the shadow. The whole image is the marker's touch target, which must be at least 44 pt.
const MARGIN_PT = 5;
const MIN_IMAGE_SIZE_PT = 48;

function fillDisc(context, diameterPt, style) {
  context.save();
  Object.assign(context, style);
  context.beginPath();
  context.arc(0, 0, diameterPt / 2, 0, 2 * Math.PI);
  context.fill();
  context.restore();
}

async function drawIcon(context, lucideName, sizePt, scale) {
  const svg = await readFile(new URL(import.meta.resolve(`lucide-static/icons/${lucideName}.svg`)), 'utf8');
  const png = await sharp(Buffer.from(svg.replaceAll('currentColor', CONTENT_COLOR)))
    .resize(sizePt * scale)
    .png()
    .toBuffer();

  context.drawImage(await loadImage(png), -sizePt / 2, -sizePt / 2, sizePt, sizePt);
}

function drawText(context, text) {
  Object.assign(context, {
    font: loadFont('FiraSans-SemiBold', TEXT_SIZE_PT),
    fillStyle: CONTENT_COLOR,
    textAlign: 'center'
  });

  context.fillText(text, 0, context.measureText('1').actualBoundingBoxAscent / 2);
}

/** Resolves to the PNG of a bordered disc, centred in its image, with an optional Lucide `icon`, `text` or halo. */
export async function drawMarker({ diameterPt, color, icon, text, hasHalo }, scale) {
  const imageSizePt = Math.max(diameterPt + 2 * MARGIN_PT, MIN_IMAGE_SIZE_PT);
  const canvas = createCanvas(imageSizePt * scale, imageSizePt * scale);
  const context = canvas.getContext('2d');
  context.scale(scale, scale);
  context.translate(imageSizePt / 2, imageSizePt / 2);

  if (hasHalo) {
    fillDisc(context, imageSizePt, { fillStyle: color, globalAlpha: HALO_OPACITY });
  }

  // A canvas does not apply its transform to shadows.
  const shadow = { shadowColor: SHADOW.color, shadowBlur: SHADOW.blurPt * scale, shadowOffsetY: scale };
  fillDisc(context, diameterPt, { fillStyle: CONTENT_COLOR, ...shadow });
  fillDisc(context, diameterPt - 2 * BORDER_WIDTH_PT, { fillStyle: color });

  if (icon) {
    await drawIcon(context, icon, diameterPt * ICON_TO_DISC_RATIO, scale);
  }
  if (text) {
    drawText(context, text);
  }

  return canvas.encode('png');
}
