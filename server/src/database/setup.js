import path from 'node:path';
import { runner } from 'node-pg-migrate';
import pg from 'pg';

import { SERVER_DIRECTORY } from '../config.js';
import { createPool } from './pool.js';

/**
 * Runs one query in the "postgres" database of the server at databaseUrl, whose own database need not exist.
 */
export async function queryMaintenanceDatabase(databaseUrl, text, values) {
  const maintenanceUrl = new URL(databaseUrl);
  maintenanceUrl.pathname = '/postgres';
  const pool = createPool(maintenanceUrl.href);

  try {
    return await pool.query(text, values);
  } finally {
    await pool.end();
  }
}

export async function createDatabaseIfAbsent(databaseUrl) {
  const databaseName = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
  const { rowCount } = await queryMaintenanceDatabase(databaseUrl, 'SELECT FROM pg_database WHERE datname = $1', [
    databaseName
  ]);

  if (rowCount === 0) {
    await queryMaintenanceDatabase(
      databaseUrl,
      `CREATE DATABASE ${pg.escapeIdentifier(databaseName)} ENCODING 'UTF8' TEMPLATE template0`
    );
  }
}

/**
 * Applies the pending migrations and returns their names.
 */
export async function migrateDatabase(pool) {
  const client = await pool.connect();

  try {
    const migrations = await runner({
      dbClient: client,
      dir: path.join(SERVER_DIRECTORY, 'migrations'),
      direction: 'up',
      migrationsTable: 'migrations',
      singleTransaction: true,
      log: () => {}
    });

    return migrations.map(migration => migration.name);
  } finally {
    client.release();
  }
}
