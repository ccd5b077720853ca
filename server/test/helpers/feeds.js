import { startApi } from './api.js';
import { startMockProvider } from './feedProvider.js';
import { deleteContent, getIds, insertForest } from './records.js';

export const REFRESH_INTERVAL_MS = 600_000;

/**
 * Leaves one forest, "dalby" with #DalbyForest, and no cached posts or blocks.
 */
async function resetFeeds(pool) {
  await pool.query('DELETE FROM feed_sources; DELETE FROM feed_blocks');
  await deleteContent(pool);
  await insertForest(pool, { hashtag: 'DalbyForest' });
}

/**
 * Starts an API instance whose gallery and feeds are at `provider`. Every credential contains "s3cret".
 */
export async function startFeedApi(testContext, storage, { provider, environment, timeouts }) {
  const providerEnvironment = {
    GALLERY_API_URL: provider.url,
    GALLERY_ACCESS_TOKEN: 's3cret-token',
    NEWS_FEED_A_URL: `${provider.url}/a?key=s3cret-key`,
    NEWS_FEED_B_URL: `${provider.url.replace('//', '//editor:s3cret%40password@')}/b`
  };
  const api = await startApi(testContext, storage, { ...providerEnvironment, ...environment }, timeouts);

  /** Requests url, then waits for any refresh that the request started. */
  async function triggerRefresh(url = '/gallery/dalby') {
    await api.get(url);
    await api.waitForRefreshes();
  }

  async function getPhotoIds(forestId = 'dalby') {
    const { body } = await api.get(`/gallery/${forestId}`).expect(200);

    return getIds(body);
  }

  return { ...api, triggerRefresh, getPhotoIds };
}

export async function setUpFeeds(testContext, storage, options) {
  await resetFeeds(storage.pool);
  const provider = await startMockProvider(testContext);

  return { provider, api: await startFeedApi(testContext, storage, { provider, ...options }) };
}
