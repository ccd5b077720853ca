import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

const PROJECT_DIRECTORY = path.resolve(import.meta.dirname, '../..');
const FILE_SUFFIX_BY_SCALE = { 1: '', 2: '@2x', 3: '@3x' };

export async function writeProjectFile(relativePath, content) {
  const filePath = path.join(PROJECT_DIRECTORY, relativePath);

  await mkdir(path.dirname(filePath), { recursive: true });
  await writeFile(filePath, content);
}

/** Writes `renderPng(scale)` for each screen density, under the names that Metro expects. */
export async function writeScaledImages(pathWithoutExtension, renderPng) {
  for (const [scale, suffix] of Object.entries(FILE_SUFFIX_BY_SCALE)) {
    await writeProjectFile(`${pathWithoutExtension}${suffix}.png`, await renderPng(Number(scale)));
  }
}
