import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

const PROJECT_DIRECTORY = path.resolve(import.meta.dirname, '../..');

export async function writeProjectFile(relativePath, content) {
  const filePath = path.join(PROJECT_DIRECTORY, relativePath);

  await mkdir(path.dirname(filePath), { recursive: true });
  await writeFile(filePath, content);
}
