import { createReadStream } from 'node:fs';
import fs from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream';
import { parse } from 'csv-parse';

import { SERVER_DIRECTORY } from '../config.js';
import { parseBundledDistrict, parseBundledSettlement, parseOrdnanceSurveyRecord } from './recordParsers.js';

// A real row has under 1,500 bytes. The limit keeps a file with no line breaks out of memory.
const MAX_ROW_SIZE_BYTES = 10_000;

const BUNDLED_DIRECTORY = path.join(SERVER_DIRECTORY, 'data', 'gazetteer');

export const BUNDLED_FILES = [
  { filePath: path.join(BUNDLED_DIRECTORY, 'settlements.csv'), hasHeader: true, parseRecord: parseBundledSettlement },
  { filePath: path.join(BUNDLED_DIRECTORY, 'outcodes.csv'), hasHeader: true, parseRecord: parseBundledDistrict }
];

async function listCsvFiles(sourcePath) {
  const stats = await fs.stat(sourcePath);
  const relativePaths = stats.isDirectory() ? await fs.readdir(sourcePath, { recursive: true }) : [''];
  const filePaths = relativePaths
    .map(relativePath => path.join(sourcePath, relativePath))
    .filter(filePath => /^[^.].*\.csv$/i.test(path.basename(filePath)));

  if (filePaths.length === 0) {
    throw new Error(`${sourcePath} is neither a .csv file nor a directory that contains one. Unzip a download first.`);
  }

  return filePaths.sort();
}

export async function findOrdnanceSurveyFiles(sourcePaths) {
  const filePaths = await Promise.all(sourcePaths.map(listCsvFiles));

  return filePaths.flat().map(filePath => ({ filePath, hasHeader: false, parseRecord: parseOrdnanceSurveyRecord }));
}

/**
 * Yields the places in one file without holding the file in memory.
 */
export async function* readPlaces({ filePath, hasHeader, parseRecord }) {
  let rowNumber = hasHeader ? 2 : 1;
  const parser = parse({ bom: true, from: rowNumber, relax_column_count: true, max_record_size: MAX_ROW_SIZE_BYTES });

  try {
    // pipeline() passes a read error to the loop, so its callback has nothing to do.
    for await (const record of pipeline(createReadStream(filePath), parser, () => {})) {
      const fields = record.map(field => field.trim());
      const place = fields.some(Boolean) ? parseRecord(fields) : null;

      if (place) {
        yield place;
      }

      rowNumber += 1;
    }
  } catch (error) {
    // A syntax error carries its own line number, because the parser reads ahead of the loop.
    throw new Error(`${filePath} row ${error.lines ?? rowNumber}: ${error.message}`, { cause: error });
  }

  if (rowNumber === 1) {
    throw new Error(`${filePath} is empty. Download or unzip it again.`);
  }
}
