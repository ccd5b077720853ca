import { readdir } from 'node:fs/promises';
import { join } from 'node:path';

import { findKeyword } from '../cells/keywords.js';
import { ContentError } from '../problems.js';
import { TABLES } from '../tables/index.js';
import { readContentFile } from './readContentFile.js';

const FILE_NAMES_HINT = `the content files are ${TABLES.map(table => table.fileName).join(', ')}`;
const CSV_EXTENSION_PATTERN = /\.csv$/i;

// Lock files and metadata of spreadsheets and operating systems.
const HIDDEN_FILE_PATTERN = /^[.~]/;

async function listFileNames(contentDirectory) {
  try {
    return (await readdir(contentDirectory)).filter(fileName => !HIDDEN_FILE_PATTERN.test(fileName));
  } catch (error) {
    throw new ContentError([`${contentDirectory} is not a readable directory (${error.code})`]);
  }
}

function findTable(fileName) {
  return TABLES.find(table => findKeyword(fileName, [table.fileName]));
}

// Otherwise a closure in notices.xlsx or notices.csv.txt would stay unpublished after a successful import.
function warnOfOtherFormats(fileNames, files, warnings) {
  for (const fileName of fileNames) {
    const table = findTable(fileName.replace(/\..*/, '.csv'));

    if (table && !files.some(file => file.table === table)) {
      warnings.add({ fileName }, `the file is ignored; save it as ${table.fileName} in the format "CSV UTF-8"`);
    }
  }
}

/** Returns the result of readContentFile for each content file in the directory. */
export async function readContentDirectory(contentDirectory, { errors, warnings, onProgress }) {
  const fileNames = await listFileNames(contentDirectory);
  const files = [];

  for (const fileName of fileNames.filter(name => CSV_EXTENSION_PATTERN.test(name))) {
    const table = findTable(fileName);

    if (!table) {
      warnings.add({ fileName }, `the file is ignored; ${FILE_NAMES_HINT}`);
    } else if (files.some(file => file.table === table)) {
      errors.add({ fileName }, `the directory has two files for ${table.fileName}; keep one`);
    } else {
      onProgress(`Reading ${fileName}`);
      files.push(await readContentFile(join(contentDirectory, fileName), table, errors));
    }
  }

  warnOfOtherFormats(fileNames, files, warnings);

  if (files.length === 0) {
    throw new ContentError([`${contentDirectory} has no content file; ${FILE_NAMES_HINT}`], warnings.formatLines());
  }

  return files;
}
