import { copyFile, cp, mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { parse } from 'csv-parse/sync';
import { stringify } from 'csv-stringify/sync';

import { scheduleEvent, scheduleNotice } from './schedule.mjs';
import { TRAILS_DIRECTORY, writeTrailFiles } from './trails.mjs';

const DATA_DIRECTORY = path.join(import.meta.dirname, 'data');
const UNCHANGED_FILE_NAMES = ['forests.csv', 'opening_hours.csv', 'accommodation.csv'];

async function readRows(fileName) {
  return parse(await readFile(path.join(DATA_DIRECTORY, fileName)), { columns: true });
}

async function convertTemplates(outputDirectory, fileName, convertTemplate) {
  const rows = [];
  for (const template of await readRows(fileName)) {
    rows.push(await convertTemplate(template));
  }

  const columns = [...new Set(rows.flatMap(Object.keys))];
  await writeFile(path.join(outputDirectory, fileName), stringify(rows, { header: true, columns }));
}

/**
 * Writes a directory for `content:import`, with events and notices dated relative to now.
 * Maps that outputDirectory already holds are not drawn again.
 */
export async function writeSampleContent(outputDirectory, now) {
  await mkdir(path.join(outputDirectory, TRAILS_DIRECTORY), { recursive: true });
  await cp(path.join(import.meta.dirname, 'photos'), path.join(outputDirectory, 'photos'), { recursive: true });

  for (const fileName of UNCHANGED_FILE_NAMES) {
    await copyFile(path.join(DATA_DIRECTORY, fileName), path.join(outputDirectory, fileName));
  }

  const forestsById = new Map((await readRows('forests.csv')).map(forest => [forest.id, forest]));
  await convertTemplates(outputDirectory, 'trails.csv', template =>
    writeTrailFiles(outputDirectory, template, forestsById.get(template.forest_id))
  );
  await convertTemplates(outputDirectory, 'events.csv', template => scheduleEvent(template, now));
  await convertTemplates(outputDirectory, 'notices.csv', template => scheduleNotice(template, now));
}
