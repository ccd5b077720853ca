import { createCanvas } from '@napi-rs/canvas';
import range from 'lodash/range.js';
import sharp from 'sharp';

import { TILE_SIZE_PX } from './projection.mjs';
import { LAND_COLOR } from './style.mjs';

// Stroking the coastline takes as long for one tile as for many, so tiles are cut from larger blocks.
const BLOCK_SIZE_PX = 10 * TILE_SIZE_PX;

function splitBox(box, sizePx) {
  return range(box.left, box.right, sizePx).flatMap(left =>
    range(box.top, box.bottom, sizePx).map(top => ({
      left,
      top,
      right: Math.min(left + sizePx, box.right),
      bottom: Math.min(top + sizePx, box.bottom)
    }))
  );
}

function paintBlock(painters, { left, top, right, bottom }) {
  const context = createCanvas(right - left, bottom - top).getContext('2d');
  Object.assign(context, { fillStyle: LAND_COLOR, imageSmoothingQuality: 'high', lineCap: 'round', lineJoin: 'round' });
  context.fillRect(0, 0, right - left, bottom - top);

  context.translate(-left, -top);
  painters.forEach(paint => paint(context));

  return context;
}

function encodeTile({ data, width, height }, jpegOptions) {
  return sharp(data, { raw: { width, height, channels: 4 } })
    .jpeg(jpegOptions)
    .toBuffer();
}

/** Yields `{ x, y, jpeg }` for each tile of `coverageBox`, drawn by `painters` in order. */
export async function* renderTiles(painters, coverageBox, jpegOptions) {
  for (const block of splitBox(coverageBox, BLOCK_SIZE_PX)) {
    const context = paintBlock(painters, block);

    yield* splitBox(block, TILE_SIZE_PX).map(async ({ left, top }) => ({
      x: left / TILE_SIZE_PX,
      y: top / TILE_SIZE_PX,
      jpeg: await encodeTile(
        context.getImageData(left - block.left, top - block.top, TILE_SIZE_PX, TILE_SIZE_PX),
        jpegOptions
      )
    }));
  }
}
