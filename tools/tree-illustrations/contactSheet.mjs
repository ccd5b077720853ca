import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

import { createCanvas, GlobalFonts, loadImage } from '@napi-rs/canvas';

import { getAssetPath } from './assets.mjs';

const OUTPUT_DIRECTORY = path.resolve(import.meta.dirname, '../../reports/tree-illustrations');
const FONT_URL = import.meta.resolve('@expo-google-fonts/fira-sans/400Regular/FiraSans_400Regular.ttf');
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
    font: '20px Fira Sans',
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
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  GlobalFonts.registerFromPath(fileURLToPath(FONT_URL), 'Fira Sans');

  for (let offset = 0; offset < imageUrls.length; offset += IMAGES_PER_SHEET) {
    const sheetPath = path.join(OUTPUT_DIRECTORY, `${kind}-${sheetPaths.length + 1}.jpg`);

    await writeFile(sheetPath, await renderSheet(imageUrls.slice(offset, offset + IMAGES_PER_SHEET)));
    sheetPaths.push(sheetPath);
  }

  return sheetPaths;
}
