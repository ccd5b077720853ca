import { randomBytes } from 'node:crypto';
import os from 'node:os';

import { loadEnvironment } from '../../src/config.js';
import { createPool } from '../../src/database/pool.js';
import { createDatabaseIfAbsent, migrateDatabase, queryMaintenanceDatabase } from '../../src/database/setup.js';

const SERVER_URL =
  loadEnvironment().DATABASE_URL || `postgres://${encodeURIComponent(os.userInfo().username)}@localhost/postgres`;

/**
 * Creates and migrates a database with a random name on the server at DATABASE_URL. The database that DATABASE_URL
 * names is never opened.
 */
export async function createTestDatabase() {
  const databaseName = `spinney_test_${randomBytes(6).toString('hex')}`;
  const url = new URL(SERVER_URL);
  url.pathname = `/${databaseName}`;

  await createDatabaseIfAbsent(url.href);
  const pool = createPool(url.href);

  async function dropDatabase() {
    await pool.end();
    await queryMaintenanceDatabase(url.href, `DROP DATABASE ${databaseName} WITH (FORCE)`);
  }

  try {
    await migrateDatabase(pool);
  } catch (error) {
    await dropDatabase();
    throw error;
  }

  return { pool, databaseUrl: url.href, dropDatabase };
}
