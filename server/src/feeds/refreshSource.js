import { selectBlocks } from './blocklist.js';
import { acquireRefreshLease, deleteSourcesDueBefore, recordFailure, replacePosts } from './queries.js';
import { getRetryDelayMs } from './retryDelay.js';

// 274 hashtags of two pages each then stay below Mastodon's limit of 300 requests in 5 minutes.
const REFRESH_INTERVAL_MS = 10 * 60_000;

// The time that a lease allows for queries, on top of the fetch timeout.
const LEASE_MARGIN_MS = 15_000;

// Expiry also removes the posts of a hashtag or feed URL that has been replaced.
const UNUSED_SOURCE_TTL_MS = 30 * 24 * 60 * 60_000;

// Allows for a feed that labels British Summer Time as GMT.
const MAX_CLOCK_SKEW_MS = 65 * 60_000;

// More than a response holds, so that older posts replace blocked ones.
const MAX_STORED_POST_COUNT = 200;

function getNewestPosts(posts, nowMs) {
  const getTimeMs = post => Date.parse(post.body.postedAt);
  const postsById = new Map(posts.map(post => [post.body.id, post]));

  // A post dated in the future would otherwise stay at the top.
  return [...postsById.values()]
    .filter(post => getTimeMs(post) <= nowMs + MAX_CLOCK_SKEW_MS)
    .sort((first, second) => getTimeMs(second) - getTimeMs(first))
    .slice(0, MAX_STORED_POST_COUNT);
}

async function fetchAndStorePosts(source, { pool, clock, fetchTimeoutMs }) {
  const blockedTargets = new Set((await selectBlocks(pool)).map(block => block.target));

  const posts = await source.fetchPosts({
    signal: AbortSignal.timeout(fetchTimeoutMs),
    isBlocked: post => post.blockTargets.some(target => blockedTargets.has(target))
  });

  await replacePosts(pool, source, {
    posts: getNewestPosts(posts, clock.now()),
    fetchedAt: new Date(clock.now()),
    nextRefreshAt: new Date(clock.now() + REFRESH_INTERVAL_MS)
  });
}

/**
 * Replaces a source's cached posts if this call obtains the lease. A failure keeps them, postpones the next attempt
 * and is rethrown.
 */
export async function refreshSource(source, { pool, clock, fetchTimeoutMs }) {
  const lease = await acquireRefreshLease(pool, source, {
    now: new Date(clock.now()),
    expiresAt: new Date(clock.now() + fetchTimeoutMs + LEASE_MARGIN_MS)
  });

  if (!lease) {
    return;
  }

  try {
    await fetchAndStorePosts(source, { pool, clock, fetchTimeoutMs });
  } catch (error) {
    const { isRateLimited, retryAfter } = error;
    const delayMs = getRetryDelayMs({ failureCount: lease.failureCount + 1, retryAfter, nowMs: clock.now() });

    await recordFailure(pool, source, { nextRefreshAt: new Date(clock.now() + delayMs), isRateLimited });
    throw error;
  }

  await deleteSourcesDueBefore(pool, new Date(clock.now() - UNUSED_SOURCE_TTL_MS));
}
