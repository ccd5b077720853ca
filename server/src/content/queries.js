import { runInTransaction } from '../database/pool.js';
import { indexRecords } from './records.js';
import { TABLES } from './tables/index.js';

// Table and column names in these statements come from the table definitions, never from input.

const INSERT_BATCH_SIZE = 1000;
const MEDIA_FILE_COLUMNS = ['sha256', 'extension', 'size_bytes', 'width_px', 'height_px'];

/** Blocks other imports until the transaction ends. Readers are not blocked. */
export async function lockContent(client) {
  await client.query('SELECT FROM content_revision FOR UPDATE');
}

/** Returns all stored content. Records are read as JSON, the notation in which they are written. */
export async function selectContent(client) {
  await client.query("SET LOCAL TIME ZONE 'UTC'");

  const content = {};
  for (const table of TABLES) {
    const { rows } = await client.query(
      `SELECT to_json(stored) AS record
       FROM (SELECT ${table.recordColumns.join(', ')} FROM ${table.name}) AS stored
       ORDER BY ${table.keyColumn}`
    );
    content[table.name] = indexRecords(
      table,
      rows.map(row => row.record)
    );
  }

  return content;
}

/** Returns all stored content as of one instant, even if an import commits meanwhile. */
export function selectContentSnapshot(pool) {
  return runInTransaction(pool, async client => {
    await client.query('SET TRANSACTION ISOLATION LEVEL REPEATABLE READ, READ ONLY');

    return selectContent(client);
  });
}

export async function selectMediaFiles(client) {
  const { rows } = await client.query(`SELECT ${MEDIA_FILE_COLUMNS.join(', ')} FROM media_files`);

  return rows;
}

async function insertRecords(client, tableName, columnNames, records) {
  const columnList = columnNames.join(', ');

  for (let offset = 0; offset < records.length; offset += INSERT_BATCH_SIZE) {
    await client.query(
      `INSERT INTO ${tableName} (${columnList}) SELECT ${columnList} FROM json_populate_recordset(NULL::${tableName}, $1)`,
      [JSON.stringify(records.slice(offset, offset + INSERT_BATCH_SIZE))]
    );
  }
}

export async function insertMediaFiles(client, mediaFiles) {
  await insertRecords(client, 'media_files', MEDIA_FILE_COLUMNS, mediaFiles);
}

/** A changed key is deleted and inserted again, so foreign keys are checked when the transaction commits. */
export async function replaceRecords(client, { table, addedKeys, changedKeys, removedKeys }, content) {
  const records = [...addedKeys, ...changedKeys].flatMap(key => content[table.name].get(key));

  await client.query('SET CONSTRAINTS ALL DEFERRED');
  await client.query(`DELETE FROM ${table.name} WHERE ${table.keyColumn} = ANY ($1)`, [
    [...changedKeys, ...removedKeys]
  ]);
  await insertRecords(client, table.name, table.recordColumns, records);
  await client.query(`ANALYZE ${table.name}`);
}

export async function updateContentVersions(client, versionsByForestId) {
  await client.query(
    `UPDATE forests SET content_version = versions.content_version, updated_at = statement_timestamp()
     FROM unnest($1::text[], $2::text[]) AS versions (forest_id, content_version)
     WHERE forests.id = versions.forest_id`,
    [[...versionsByForestId.keys()], [...versionsByForestId.values()]]
  );
}

export async function incrementRevision(client) {
  await client.query('UPDATE content_revision SET revision = revision + 1');
}
