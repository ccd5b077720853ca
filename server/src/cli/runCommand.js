import { loadConfig } from '../config.js';
import { isDatabaseUnavailableError } from '../database/errors.js';
import { createPool } from '../database/pool.js';

const UNDEFINED_TABLE_SQLSTATE = '42P01';

function formatError(error) {
  if (isDatabaseUnavailableError(error)) {
    return `Cannot use the database at DATABASE_URL: ${error.message || error.code}`;
  }

  if (error.code === UNDEFINED_TABLE_SQLSTATE) {
    return `${error.message}. Run "npm run migrate" first.`;
  }

  return error.message;
}

/**
 * Runs command({ config, pool }), then closes the pool. A thrown error prints its message and sets exit code 1.
 */
export async function runCommand(command) {
  let pool;

  try {
    const config = loadConfig();
    pool = createPool(config.databaseUrl);
    await command({ config, pool });
  } catch (error) {
    console.error(formatError(error));
    process.exitCode = 1;
  } finally {
    await pool?.end();
  }
}
