import { pipeline } from 'node:stream/promises';
import { stringify } from 'csv-stringify/sync';
import { from as copyFrom } from 'pg-copy-streams';

import { runInTransaction } from '../database/pool.js';
import {
  COPY_TO_STAGING_TABLE,
  COUNT_PLACES,
  CREATE_STAGING_TABLE,
  MERGE_STATEMENTS,
  STAGED_COLUMNS
} from './queries.js';
import { BUNDLED_FILES, findOrdnanceSurveyFiles, readPlaces } from './sourceFiles.js';

const BATCH_ROW_COUNT = 1000;

async function* generateCopyBatches(files, onFileRead) {
  let rows = [];

  for (const file of files) {
    let placeCount = 0;

    for await (const place of readPlaces(file)) {
      rows.push(STAGED_COLUMNS.map(column => place[column]));
      placeCount += place.kind === 'excluded_postcode' ? 0 : 1;

      if (rows.length === BATCH_ROW_COUNT) {
        yield stringify(rows);
        rows = [];
      }
    }

    onFileRead({ filePath: file.filePath, placeCount });
  }

  yield stringify(rows);
}

/**
 * Adds or updates places in one transaction, and returns the size of the whole gazetteer.
 *
 * sourcePaths are Code-Point Open or OS Open Names files or directories; with none, the bundled files are read.
 * onFileRead({ filePath, placeCount }) reports the places in England that each file had.
 */
export async function importGazetteer({ pool, sourcePaths = [], onFileRead = () => {} }) {
  const files = sourcePaths.length > 0 ? await findOrdnanceSurveyFiles(sourcePaths) : BUNDLED_FILES;

  return runInTransaction(pool, async client => {
    await client.query(CREATE_STAGING_TABLE);
    await pipeline(generateCopyBatches(files, onFileRead), client.query(copyFrom(COPY_TO_STAGING_TABLE)));

    for (const statement of MERGE_STATEMENTS) {
      await client.query(statement);
    }

    const { rows } = await client.query(COUNT_PLACES);

    return rows[0];
  });
}
