import { readFile, realpath, stat } from 'node:fs/promises';
import { isAbsolute, relative, resolve, sep, win32 } from 'node:path';

import { formatMegabytes } from '../limits.js';
import { InputError } from '../problems.js';

const OUTSIDE_MESSAGE = 'is not a path inside the content directory; copy the file there and give its relative path';
const MISSING_FILE_CODES = ['ENOENT', 'ENOTDIR'];

function isInsideDirectory(path, directory) {
  const relativePath = relative(directory, path);

  return relativePath.split(sep)[0] !== '..' && !isAbsolute(relativePath);
}

async function resolveMediaPath(contentDirectory, relativePath) {
  const path = resolve(contentDirectory, relativePath);
  if (win32.isAbsolute(relativePath) || relativePath.includes('://') || !isInsideDirectory(path, contentDirectory)) {
    throw new InputError(OUTSIDE_MESSAGE);
  }

  // A symbolic link inside the directory may point outside it.
  const targetPath = await realpath(path);
  if (!isInsideDirectory(targetPath, await realpath(contentDirectory))) {
    throw new InputError(OUTSIDE_MESSAGE);
  }

  return targetPath;
}

export async function readMediaFile(contentDirectory, relativePath, maxSizeBytes) {
  try {
    const path = await resolveMediaPath(contentDirectory, relativePath);

    const stats = await stat(path);
    if (!stats.isFile()) {
      throw new InputError('is not a file');
    }
    if (stats.size > maxSizeBytes) {
      throw new InputError(`is ${formatMegabytes(stats.size)}; the limit is ${formatMegabytes(maxSizeBytes)}`);
    }

    return await readFile(path);
  } catch (error) {
    if (MISSING_FILE_CODES.includes(error.code)) {
      throw new InputError('does not exist; check its spelling and letter case');
    }

    throw error.syscall ? new InputError(`cannot be read (${error.code})`) : error;
  }
}
