import { loadConfig } from '../config.js';
import { isDatabaseUnavailableError } from '../database/errors.js';
import { createPool } from '../database/pool.js';

const INSUFFICIENT_PRIVILEGE_SQLSTATE = '42501';
const UNDEFINED_TABLE_SQLSTATE = '42P01';

function formatError(error) {
  if (isDatabaseUnavailableError(error) || error.code === INSUFFICIENT_PRIVILEGE_SQLSTATE) {
    return `Cannot use the database at DATABASE_URL: ${error.message || error.code}`;
  }

  if (error.code === UNDEFINED_TABLE_SQLSTATE) {
    return `${error.message}. Run "npm run migrate" first.`;
  }

  return error.message;
}

/**
 * Runs command({ config, pool }), then closes the pool. A thrown error prints its message and exits with code 1.
 */
export async function runCommand(command) {
  try {
    const config = loadConfig();
    const pool = createPool(config.databaseUrl);
    await command({ config, pool });
    await pool.end();
  } catch (error) {
    // After a SASL error pg leaves its socket open, which would keep the process running.
    process.stderr.write(`${formatError(error)}\n`, () => process.exit(1));
  }
}
