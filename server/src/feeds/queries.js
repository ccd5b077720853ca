import { runInTransaction } from '../database/pool.js';

export async function selectForestHashtag(pool, forestId) {
  const { rows } = await pool.query('SELECT hashtag FROM forests WHERE id = $1', [forestId]);

  return rows[0] ?? null;
}

/**
 * Returns a source's state and its newest posts that are not blocked, or null if it has never been requested.
 */
export async function selectCacheEntry(pool, source) {
  const { rows } = await pool.query(
    `SELECT fetched_at AS "fetchedAt", next_refresh_at AS "nextRefreshAt", is_refreshing AS "isRefreshing",
       array_to_json(ARRAY(
         SELECT body
         FROM feed_posts
         WHERE source_id = $1 AND NOT EXISTS (SELECT FROM feed_blocks WHERE target = ANY (block_targets))
         ORDER BY position
         LIMIT $2
       )) AS posts
     FROM feed_sources
     WHERE id = $1`,
    [source.id, source.maxPostCount]
  );

  return rows[0] ?? null;
}

/**
 * Takes the exclusive right to refresh a source until expiresAt, and returns { failureCount }. Returns null when the
 * refresh is not due, another instance has the lease, or the provider's rate limit is in force.
 */
export async function acquireRefreshLease(pool, source, { now, expiresAt }) {
  const { rows } = await pool.query(
    `INSERT INTO feed_sources (id, provider_id, next_refresh_at, is_refreshing)
     SELECT $1, $2, $4, true
     WHERE NOT EXISTS (SELECT FROM feed_sources WHERE provider_id = $2 AND rate_limited_until > $3)
     ON CONFLICT (id) DO UPDATE SET next_refresh_at = excluded.next_refresh_at, is_refreshing = true
     WHERE feed_sources.next_refresh_at <= $3
     RETURNING failure_count AS "failureCount"`,
    [source.id, source.providerId, now, expiresAt]
  );

  return rows[0] ?? null;
}

export function replacePosts(pool, source, { posts, fetchedAt, nextRefreshAt }) {
  return runInTransaction(pool, async client => {
    await client.query(
      `UPDATE feed_sources
       SET fetched_at = $2, next_refresh_at = $3, is_refreshing = false, failure_count = 0, rate_limited_until = NULL
       WHERE id = $1`,
      [source.id, fetchedAt, nextRefreshAt]
    );

    await client.query('DELETE FROM feed_posts WHERE source_id = $1', [source.id]);

    await client.query(
      `INSERT INTO feed_posts (source_id, position, body, block_targets)
       SELECT $1, post.* FROM json_to_recordset($2) AS post (position integer, body json, "blockTargets" text[])`,
      [source.id, JSON.stringify(posts.map((post, position) => ({ ...post, position })))]
    );
  });
}

export async function recordFailure(pool, source, { nextRefreshAt, isRateLimited }) {
  await pool.query(
    `UPDATE feed_sources
     SET next_refresh_at = $2, is_refreshing = false, failure_count = failure_count + 1, rate_limited_until = $3
     WHERE id = $1`,
    [source.id, nextRefreshAt, isRateLimited ? nextRefreshAt : null]
  );
}

export async function deleteSourcesDueBefore(pool, dueBefore) {
  await pool.query('DELETE FROM feed_sources WHERE next_refresh_at < $1', [dueBefore]);
}
