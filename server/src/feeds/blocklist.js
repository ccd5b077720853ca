import { parseHttpUrl } from './httpUrl.js';

/** Matches "name" for an account at the provider, and "name@domain" for any other. */
export const HANDLE_PATTERN = /^[\p{L}\p{N}_.-]{1,100}(@[\p{L}\p{N}.-]{1,253})?$/u;

/**
 * Returns the canonical spelling of a handle or URL, in which blocks and posts are compared, or null for other text.
 */
export function parseBlockTarget(text) {
  if (parseHttpUrl(text)) {
    const { origin, pathname, search } = new URL(text);

    return origin + pathname.replace(/\/$/, '') + search;
  }

  const handle = text.replace(/^@/, '');

  return HANDLE_PATTERN.test(handle) ? `@${handle.toLowerCase()}` : null;
}

export async function insertBlock(pool, target) {
  await pool.query('INSERT INTO feed_blocks (target) VALUES ($1) ON CONFLICT DO NOTHING', [target]);
}

/**
 * Returns false when target was not blocked.
 */
export async function deleteBlock(pool, target) {
  const { rowCount } = await pool.query('DELETE FROM feed_blocks WHERE target = $1', [target]);

  return rowCount > 0;
}

export async function selectBlocks(pool) {
  const { rows } = await pool.query(
    'SELECT target, created_at AS "createdAt" FROM feed_blocks ORDER BY created_at, target'
  );

  return rows;
}

export async function countMatchingPosts(pool, target) {
  const { rows } = await pool.query('SELECT count(*)::integer FROM feed_posts WHERE $1 = ANY (block_targets)', [
    target
  ]);

  return rows[0].count;
}
