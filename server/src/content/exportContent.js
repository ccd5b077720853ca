import { copyFile, mkdir, readdir, writeFile } from 'node:fs/promises';
import { extname, join } from 'node:path';
import { stringify } from 'csv-stringify/sync';
import { group } from 'd3-array';

import { formatCell } from './cells/cell.js';
import { getOriginalsDirectory } from './mediaStore.js';
import { selectContentSnapshot } from './queries.js';
import { TABLES } from './tables/index.js';

async function createEmptyDirectory(directory) {
  await mkdir(directory, { recursive: true });

  const entryNames = await readdir(directory);
  if (entryNames.some(name => !name.startsWith('.'))) {
    throw new Error(`${directory} is not empty; export to a new directory, so that no edit is overwritten`);
  }
}

/** Copies each original once, named after the first record that uses it, and points `rowValues` at the copy. */
async function exportMediaColumn(rowValues, columnName, { exportDirectory }, { outputDirectory, mediaDirectory }) {
  const rowValuesByOriginal = group(
    rowValues.filter(values => values[columnName]),
    values => values[columnName]
  );

  for (const [originalName, sharingValues] of rowValuesByOriginal) {
    const relativePath = `${exportDirectory}/${sharingValues[0].id}${extname(originalName)}`;

    await mkdir(join(outputDirectory, exportDirectory), { recursive: true });
    await copyFile(join(getOriginalsDirectory(mediaDirectory), originalName), join(outputDirectory, relativePath));

    for (const values of sharingValues) {
      values[columnName] = relativePath;
    }
  }
}

function formatCsv(table, rowValues) {
  const columns = Object.entries(table.columns);
  const rows = rowValues.map(values =>
    columns.map(([columnName, cellType]) => formatCell(values[columnName], cellType))
  );

  return stringify([Object.keys(table.columns), ...rows], {
    // Excel needs the byte order mark to read UTF-8.
    bom: true,
    record_delimiter: 'windows',
    // Some spreadsheets also split cells at semicolons and tabs, which could start a formula inside a text.
    quoted_match: /[;\t\n]/
  });
}

/** Writes every content file and its media to an empty `outputDirectory`. Returns `{ fileName, rowCount }` for each. */
export async function exportContent({ pool, outputDirectory, mediaDirectory }) {
  const content = await selectContentSnapshot(pool);
  await createEmptyDirectory(outputDirectory);

  const files = [];
  for (const table of TABLES) {
    const rowValues = [...content[table.name].values()].flatMap(table.toRowValues);

    for (const [columnName, mediaType] of Object.entries(table.mediaColumns)) {
      await exportMediaColumn(rowValues, columnName, mediaType, { outputDirectory, mediaDirectory });
    }

    await writeFile(join(outputDirectory, table.fileName), formatCsv(table, rowValues));
    files.push({ fileName: table.fileName, rowCount: rowValues.length });
  }

  return files;
}
