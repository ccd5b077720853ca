import { createCanvas, loadImage } from '@napi-rs/canvas';
import chunk from 'lodash/chunk.js';

import { loadFont } from '../fonts.mjs';
import { writeProjectFile } from '../output.mjs';
import { getAssetPath } from './assets.mjs';

const OUTPUT_DIRECTORY = 'reports/tree-illustrations';
const COLUMN_COUNT = 5;
const IMAGES_PER_SHEET = 15;
const CELL_SIZE_PX = 380;
const ROW_HEIGHT_PX = 410;

async function renderSheet(imageUrls) {
  const canvas = createCanvas(COLUMN_COUNT * CELL_SIZE_PX, Math.ceil(imageUrls.length / COLUMN_COUNT) * ROW_HEIGHT_PX);
  const context = canvas.getContext('2d');

  context.fillStyle = '#E6EFD0';
  context.fillRect(0, 0, canvas.width, canvas.height);
  Object.assign(context, {
    fillStyle: '#1D2A20',
    font: loadFont('FiraSans-Regular', 20),
    textAlign: 'center',
    imageSmoothingQuality: 'high'
  });

  for (const [index, imageUrl] of imageUrls.entries()) {
    const left = (index % COLUMN_COUNT) * CELL_SIZE_PX;
    const top = Math.floor(index / COLUMN_COUNT) * ROW_HEIGHT_PX;

    context.drawImage(await loadImage(getAssetPath(imageUrl)), left, top, CELL_SIZE_PX, CELL_SIZE_PX);
    context.fillText(imageUrl.replace(/^trees\/|\.webp$/g, ''), left + CELL_SIZE_PX / 2, top + ROW_HEIGHT_PX - 10);
  }

  return canvas.encode('jpeg', 90);
}

/**
 * Writes labelled sheets of the images for review, and returns the paths of the sheets.
 */
export async function writeContactSheets(kind, imageUrls) {
  const sheetPaths = [];

  for (const [index, sheetImageUrls] of chunk(imageUrls, IMAGES_PER_SHEET).entries()) {
    const sheetPath = `${OUTPUT_DIRECTORY}/${kind}-${index + 1}.jpg`;

    await writeProjectFile(sheetPath, await renderSheet(sheetImageUrls));
    sheetPaths.push(sheetPath);
  }

  return sheetPaths;
}
