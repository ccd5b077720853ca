import { readdir } from 'node:fs/promises';
import { join } from 'node:path';

import { normaliseKeyword } from '../cells/keywords.js';
import { ContentError } from '../problems.js';
import { TABLES } from '../tables/index.js';
import { readRows } from './readRows.js';

const FILE_NAMES_HINT = `the content files are ${TABLES.map(table => table.fileName).join(', ')}`;

// Names that start with "." or "~" are lock files and metadata of spreadsheets and operating systems.
const CSV_FILE_PATTERN = /^[^.~].*\.csv$/i;

async function listCsvFiles(contentDirectory) {
  try {
    return (await readdir(contentDirectory)).filter(fileName => CSV_FILE_PATTERN.test(fileName));
  } catch (error) {
    throw new ContentError([`${contentDirectory} is not a readable directory (${error.code})`]);
  }
}

/** Returns `{ table, rows }` for each content file in the directory. `rows` is null for an unreadable file. */
export async function readContentFiles(contentDirectory, { errors, warnings, onProgress }) {
  const files = [];

  for (const fileName of await listCsvFiles(contentDirectory)) {
    const table = TABLES.find(candidate => candidate.fileName === normaliseKeyword(fileName));

    if (!table) {
      warnings.add({ fileName }, `the file is ignored; ${FILE_NAMES_HINT}`);
    } else if (files.some(file => file.table === table)) {
      errors.add({ fileName }, `the directory has two files for ${table.fileName}; keep one`);
    } else {
      onProgress(`Reading ${fileName}`);
      files.push({ table, rows: await readRows(join(contentDirectory, fileName), table, errors) });
    }
  }

  if (files.length === 0) {
    throw new ContentError([`${contentDirectory} has no content file; ${FILE_NAMES_HINT}`]);
  }

  return files;
}
