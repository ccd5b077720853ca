import pg from 'pg';

const DEFAULT_CONNECTION_TIMEOUT_MS = 30_000;
const QUERY_TIMEOUT_MARGIN_MS = 1000;

/**
 * Creates a connection pool. Queries have no time limit unless statementTimeoutMs is given.
 */
export function createPool(
  databaseUrl,
  { connectionTimeoutMs = DEFAULT_CONNECTION_TIMEOUT_MS, statementTimeoutMs, logger } = {}
) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: connectionTimeoutMs,
    statement_timeout: statementTimeoutMs,
    // PostgreSQL enforces statement_timeout; query_timeout covers a connection that no longer answers at all.
    query_timeout: statementTimeoutMs && statementTimeoutMs + QUERY_TIMEOUT_MARGIN_MS
  });

  // Without these listeners a lost connection is an uncaught exception. The pool discards the client by itself, and
  // a query that was using it rejects.
  pool.on('connect', client => client.on('error', error => logger?.warn(`Database connection lost: ${error.message}`)));
  pool.on('error', () => {});

  return pool;
}

/**
 * Runs callback(client) in one transaction and returns its result. Rolls back if callback throws.
 */
export async function runInTransaction(pool, callback) {
  const client = await pool.connect();

  try {
    await client.query('BEGIN');
    const result = await callback(client);
    await client.query('COMMIT');
    client.release();

    return result;
  } catch (error) {
    // Closing the connection rolls back, and works when the error was the loss of the connection or an open COPY.
    client.release(true);
    throw error;
  }
}
