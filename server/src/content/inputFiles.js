import { readFile, realpath, stat } from 'node:fs/promises';
import { isAbsolute, relative, resolve, sep, win32 } from 'node:path';

import { formatMegabytes } from './limits.js';
import { InputError } from './problems.js';

const OUTSIDE_MESSAGE = 'is not a path inside the content directory; copy the file there and give its relative path';
const MISSING_FILE_CODES = ['ENOENT', 'ENOTDIR'];

function throwInputError({ code }) {
  throw new InputError(
    MISSING_FILE_CODES.includes(code)
      ? 'does not exist; check its spelling and letter case'
      : `cannot be read (${code})`
  );
}

export async function readInputFile(path, maxSizeBytes) {
  const stats = await stat(path).catch(throwInputError);

  if (!stats.isFile()) {
    throw new InputError('is not a regular file');
  }
  if (stats.size > maxSizeBytes) {
    throw new InputError(`is ${formatMegabytes(stats.size)}; the limit is ${formatMegabytes(maxSizeBytes)}`);
  }

  return readFile(path).catch(throwInputError);
}

function isInsideDirectory(path, directory) {
  const relativePath = relative(directory, path);

  return relativePath.split(sep)[0] !== '..' && !isAbsolute(relativePath);
}

export async function resolveMediaPath(contentDirectory, relativePath) {
  const path = resolve(contentDirectory, relativePath);
  if (win32.isAbsolute(relativePath) || relativePath.includes('://') || !isInsideDirectory(path, contentDirectory)) {
    throw new InputError(OUTSIDE_MESSAGE);
  }

  // A symbolic link inside the directory may point outside it.
  const targetPath = await realpath(path).catch(throwInputError);
  if (!isInsideDirectory(targetPath, await realpath(contentDirectory))) {
    throw new InputError(OUTSIDE_MESSAGE);
  }

  return targetPath;
}
