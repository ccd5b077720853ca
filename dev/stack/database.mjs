import { cp, readFile } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { parse } from 'csv-parse/sync';

import { loadEnvironment } from '../../server/src/config.js';
import { createPool } from '../../server/src/database/pool.js';
import { writeSampleContent } from '../sample-content/index.mjs';
import { DATA_DIRECTORY, MEDIA_DIRECTORY } from './paths.mjs';
import { runScript } from './processes.mjs';

const SAMPLE_DIRECTORY = path.join(DATA_DIRECTORY, 'sample-content');
const SAMPLE_EVENTS_DIRECTORY = path.join(DATA_DIRECTORY, 'sample-events');

/** Reads DATABASE_URL as the server and its tests do: from the environment, then from server/.env. */
export function getDevelopmentDatabaseUrl() {
  const userName = encodeURIComponent(os.userInfo().username);

  return loadEnvironment().DATABASE_URL || `postgres://${userName}@localhost/spinney_development`;
}

/** Runs a script of server/src/cli/ against `databaseUrl`. */
export function runServerCommand(databaseUrl, scriptName, ...args) {
  return runScript([`server/src/cli/${scriptName}.js`, ...args], {
    env: { DATABASE_URL: databaseUrl, MEDIA_DIRECTORY },
    isQuiet: true
  });
}

async function selectIds(databaseUrl, tableName) {
  const pool = createPool(databaseUrl);
  try {
    const { rows } = await pool.query(`SELECT id FROM ${tableName}`);

    return new Set(rows.map(row => row.id));
  } finally {
    await pool.end();
  }
}

async function importSampleContent(databaseUrl) {
  console.log('Loading the sample content…');
  await writeSampleContent(SAMPLE_DIRECTORY, new Date());
  await runServerCommand(databaseUrl, 'importContent', SAMPLE_DIRECTORY);
}

/** Moves the sample events to dates relative to today, unless other content has replaced them. */
async function rescheduleSampleEvents(databaseUrl) {
  const templates = await readFile(new URL('../sample-content/data/events.csv', import.meta.url));
  const storedEventIds = await selectIds(databaseUrl, 'events');
  if (!parse(templates, { columns: true }).every(event => storedEventIds.has(event.id))) {
    return;
  }

  await writeSampleContent(SAMPLE_DIRECTORY, new Date());
  await cp(path.join(SAMPLE_DIRECTORY, 'events.csv'), path.join(SAMPLE_EVENTS_DIRECTORY, 'events.csv'));
  await runServerCommand(databaseUrl, 'importContent', SAMPLE_EVENTS_DIRECTORY);
}

/** Creates and migrates the database at `databaseUrl`, and loads the sample content if it has no forests. */
export async function prepareDatabase(databaseUrl) {
  await runServerCommand(databaseUrl, 'migrate', '--create-database');
  await runServerCommand(databaseUrl, 'importGazetteer');

  const forestIds = await selectIds(databaseUrl, 'forests');
  await (forestIds.size === 0 ? importSampleContent(databaseUrl) : rescheduleSampleEvents(databaseUrl));
}
