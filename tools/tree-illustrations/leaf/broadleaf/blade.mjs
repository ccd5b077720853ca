import { createCanvas } from '@napi-rs/canvas';

import { addColorStops, fillPolygon, strokePolyline, strokeTapered } from '../../common/canvas.mjs';
import { addAlpha, darkenColor, lightenColor, mixColors } from '../../common/color.mjs';
import { getBounds } from '../../common/geometry.mjs';
import { buildBladeGeometry } from './geometry.mjs';
import { drawAxilTufts, drawDown, drawFringe } from './hairs.mjs';
import { lightBlade } from './lighting.mjs';

export const MIDRIB_WIDTH = 1.45;

const SPRITE_PADDING_PX = 40;
const DEFAULT_FACE = { gloss: 0.25, quilting: 0.8, waviness: 1, down: 0 };
const DEFAULT_UNDERSIDE = { ...DEFAULT_FACE, gloss: 0, quilting: -0.55, waviness: 0.6 };

function getFace(blade, isUnderside) {
  if (isUnderside) {
    return { ...DEFAULT_UNDERSIDE, veinColor: lightenColor(blade.underside.color, 0.6), ...blade.underside };
  }

  return { ...DEFAULT_FACE, veinColor: mixColors(blade.face.color, '#E4F0A0', 0.66), ...blade.face };
}

function paintBlade(context, geometry, { color, veinColor, down }, random) {
  const { outline, shadedHalf, midrib, veins, veinlets, scale } = geometry;
  const gradient = context.createLinearGradient(midrib[0].x, midrib[0].y, midrib.at(-1).x, midrib.at(-1).y);
  fillPolygon(
    context,
    outline,
    addColorStops(gradient, [darkenColor(color, 0.1), color, mixColors(color, '#C4DC5A', 0.17)])
  );

  context.globalCompositeOperation = 'source-atop';
  fillPolygon(context, shadedHalf, addAlpha('#0C3320', 0.13));

  for (const { points, weight } of veinlets) {
    strokePolyline(context, points, {
      color: addAlpha(veinColor, 0.08 + weight * 1.7),
      width: weight * scale * MIDRIB_WIDTH
    });
  }

  for (const { points, weight } of veins) {
    const startWidth = weight * scale * MIDRIB_WIDTH;

    strokeTapered(context, points, {
      color: addAlpha(veinColor, 0.5 + weight * 0.6),
      startWidth,
      endWidth: scale * 0.16
    });
  }

  drawDown(context, geometry, down, random);
}

function renderSprite(geometry, face, random) {
  const bounds = getBounds(geometry.outline);
  const left = Math.floor(bounds.left) - SPRITE_PADDING_PX;
  const top = Math.floor(bounds.top) - SPRITE_PADDING_PX;
  const sizePx = Math.ceil(Math.max(bounds.right - left, bounds.bottom - top)) + SPRITE_PADDING_PX;
  const canvas = createCanvas(sizePx, sizePx);
  const context = canvas.getContext('2d');

  context.translate(-left, -top);
  paintBlade(context, geometry, face, random);
  lightBlade(context, { geometry, ...face }, random);

  return { canvas, left, top };
}

/**
 * Draws a blade at placement ({ x, y, heading, length, bend?, isUnderside? }).
 * Returns the point and colour with which its midrib starts, for the stalk to join.
 */
export function drawBlade(context, blade, placement, random) {
  const geometry = buildBladeGeometry(blade, placement, random);
  const face = getFace(blade, placement.isUnderside);
  const sprite = renderSprite(geometry, face, random);

  // source-atop casts the shadow on leaves behind this one and keeps the background transparent.
  context.save();
  Object.assign(context, {
    globalCompositeOperation: 'source-atop',
    shadowColor: addAlpha('#0A2010', 0.5),
    shadowBlur: 22
  });
  context.drawImage(sprite.canvas, sprite.left, sprite.top);
  context.restore();

  if (blade.hasFringe) {
    drawFringe(context, geometry.outline, { count: 650, length: geometry.scale * 1.7 }, random);
  }

  context.drawImage(sprite.canvas, sprite.left, sprite.top);
  strokePolyline(context, geometry.outline, face.rim ?? { color: darkenColor(face.color, 0.5), width: 2.4 });

  if (face.tuftColor) {
    drawAxilTufts(context, geometry, face.tuftColor, random);
  }

  return { base: geometry.midrib[0], veinColor: face.veinColor };
}
