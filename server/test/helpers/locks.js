import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 20;
const POLL_TIMEOUT_MS = 30_000;

/**
 * Takes a lock that suspends other connections' statements on a table, and returns the function that releases it.
 * The mode SHARE blocks writes; ACCESS EXCLUSIVE also blocks reads.
 */
export async function lockTable(testContext, pool, table, mode) {
  const client = await pool.connect();

  testContext.after(() => client.release(true));
  await client.query(`BEGIN; LOCK TABLE ${table} IN ${mode} MODE`);

  return () => client.query('ROLLBACK');
}

/**
 * Resolves with the process id of a connection as soon as its statement waits for a lock.
 */
export async function waitForBlockedStatement(pool) {
  const signal = AbortSignal.timeout(POLL_TIMEOUT_MS);

  while (true) {
    const { rows } = await pool.query(
      "SELECT pid FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'"
    );

    if (rows.length > 0) {
      return rows[0].pid;
    }

    await sleep(POLL_INTERVAL_MS, undefined, { signal });
  }
}
