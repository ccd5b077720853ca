import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';

import { ProviderError } from './providers/request.js';
import { selectCacheEntry } from './queries.js';
import { refreshSource } from './refreshSource.js';

// Half of the app's request timeout.
const WAIT_TIMEOUT_MS = 5000;

// Covers all pages. A refresh outlives the request that started it, so a slow provider still fills the cache.
const FETCH_TIMEOUT_MS = 15_000;

const POLL_INTERVAL_MS = 200;

/**
 * Creates a stale-while-revalidate cache of the sources of sources.js. Instances share it through PostgreSQL.
 */
export function createFeedCache({
  pool,
  logger,
  clock = Date,
  waitTimeoutMs = WAIT_TIMEOUT_MS,
  fetchTimeoutMs = FETCH_TIMEOUT_MS
}) {
  const refreshesBySourceId = new Map();

  function logFailure(source, error) {
    if (error instanceof ProviderError) {
      logger.warn({ source: source.label, reason: error.message }, 'Feed refresh failed');
    } else {
      logger.error({ source: source.label, err: error }, 'Feed refresh failed');
    }
  }

  function startRefresh(source) {
    if (refreshesBySourceId.has(source.id)) {
      return;
    }

    const refresh = refreshSource(source, { pool, clock, fetchTimeoutMs })
      .catch(error => logFailure(source, error))
      .finally(() => refreshesBySourceId.delete(source.id));

    refreshesBySourceId.set(source.id, refresh);
  }

  async function waitForFirstRefresh(source) {
    const timeoutSignal = AbortSignal.timeout(waitTimeoutMs);

    await Promise.race([refreshesBySourceId.get(source.id), once(timeoutSignal, 'abort')]);
    let entry = await selectCacheEntry(pool, source);

    // Another instance has the lease.
    while (entry?.isRefreshing && !timeoutSignal.aborted) {
      await sleep(POLL_INTERVAL_MS);
      entry = await selectCacheEntry(pool, source);
    }

    return entry?.fetchedAt ? entry.posts : null;
  }

  /**
   * Returns the source's posts, or null when none are cached and the provider does not supply them in time.
   */
  async function getPosts(source) {
    const entry = await selectCacheEntry(pool, source);

    if (!entry || entry.nextRefreshAt.getTime() <= clock.now()) {
      startRefresh(source);
    }

    return entry?.fetchedAt ? entry.posts : waitForFirstRefresh(source);
  }

  /**
   * Resolves when this instance's background refreshes have ended. Call it before closing the pool.
   */
  async function waitForRefreshes() {
    await Promise.all(refreshesBySourceId.values());
  }

  return { getPosts, waitForRefreshes };
}
