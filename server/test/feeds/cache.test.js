import assert from 'node:assert/strict';
import { beforeEach, describe, it } from 'node:test';

import { setUpStorage } from '../helpers/api.js';
import { buildStatus, buildStatuses } from '../helpers/feedProvider.js';
import { REFRESH_INTERVAL_MS, setUpFeeds, startFeedApi } from '../helpers/feeds.js';
import { insertForest } from '../helpers/records.js';

const DAY_MS = 86_400_000;

const storage = await setUpStorage();
const { pool } = storage;
let api, otherApi, provider;

beforeEach(async testContext => {
  ({ api, provider } = await setUpFeeds(testContext, storage));
  otherApi = await startFeedApi(testContext, storage, { provider });
});

function requestFromBothInstances() {
  return Promise.all(Array.from({ length: 20 }, (_, index) => [api, otherApi][index % 2].getPhotoIds()));
}

/** Returns how many requests the provider receives when the gallery is requested after each delay in turn. */
async function countRequestsAfterDelays(delaysMs) {
  const requestCounts = [];

  for (const delayMs of delaysMs) {
    const previousCount = provider.requests.length;

    api.advanceClock(delayMs);
    await api.triggerRefresh();
    requestCounts.push(provider.requests.length - previousCount);
  }

  return requestCounts;
}

describe('an empty cache', () => {
  it('answers 20 simultaneous requests to two instances from one fetch', async () => {
    provider.serveStatuses([buildStatus(1)]);

    assert.deepEqual(await requestFromBothInstances(), Array(20).fill(['1']));
    assert.equal(provider.requests.length, 1);
  });

  it('is filled by a response that arrives after the request has timed out', async testContext => {
    const shortWaitApi = await startFeedApi(testContext, storage, { provider, timeouts: { waitTimeoutMs: 10 } });
    const heldResponse = provider.holdNextRequest();
    await shortWaitApi.get('/gallery/dalby').expect(503);

    (await heldResponse).json([buildStatus(1)]);
    await shortWaitApi.waitForRefreshes();

    assert.deepEqual(await shortWaitApi.getPhotoIds(), ['1']);
  });

  it("answers 503 when another instance's refresh does not end in time", async testContext => {
    const shortWaitApi = await startFeedApi(testContext, storage, { provider, timeouts: { waitTimeoutMs: 10 } });
    await api.triggerRefresh();
    await pool.query('UPDATE feed_sources SET is_refreshing = true');

    await shortWaitApi.get('/gallery/dalby').expect(503);
  });
});

describe('a filled cache', () => {
  beforeEach(async () => {
    provider.serveStatuses([buildStatus(2), buildStatus(1)]);
    await api.triggerRefresh();
  });

  async function refreshAndGetPhotoIds() {
    api.advanceClock(REFRESH_INTERVAL_MS);
    await api.triggerRefresh();

    return api.getPhotoIds();
  }

  it('is refreshed after 10 minutes, and not before', async () => {
    assert.deepEqual(await countRequestsAfterDelays([599_000, 1000]), [0, 1]);
  });

  it('answers while its refresh is pending', async () => {
    const heldResponse = provider.holdNextRequest();
    api.advanceClock(REFRESH_INTERVAL_MS);

    const idsDuringRefresh = await api.getPhotoIds();
    (await heldResponse).json([buildStatus(3)]);
    await api.waitForRefreshes();

    assert.deepEqual([idsDuringRefresh, await api.getPhotoIds()], [['2', '1'], ['3']]);
  });

  it('is refreshed once for 20 simultaneous requests to two instances', async () => {
    api.advanceClock(REFRESH_INTERVAL_MS);
    otherApi.advanceClock(REFRESH_INTERVAL_MS);

    await requestFromBothInstances();
    await Promise.all([api.waitForRefreshes(), otherApi.waitForRefreshes()]);

    assert.equal(provider.requests.length, 2);
  });

  it('is refreshed by another instance 30 s after one stalls', async () => {
    const heldResponse = provider.holdNextRequest();
    api.advanceClock(REFRESH_INTERVAL_MS);
    await api.getPhotoIds();
    await heldResponse;

    provider.serveStatuses([buildStatus(3)]);
    otherApi.advanceClock(REFRESH_INTERVAL_MS + 30_000);
    await otherApi.triggerRefresh();

    assert.deepEqual(await otherApi.getPhotoIds(), ['3']);
  });

  it('loses a deleted post at the next refresh', async () => {
    provider.serveStatuses([buildStatus(2)]);

    assert.deepEqual(await refreshAndGetPhotoIds(), ['2']);
  });

  it('is emptied when every post has been deleted', async () => {
    provider.serveStatuses([]);

    assert.deepEqual(await refreshAndGetPhotoIds(), []);
  });

  it('loses a post that has since been marked sensitive', async () => {
    provider.serveStatuses([buildStatus(2, { sensitive: true }), buildStatus(1)]);

    assert.deepEqual(await refreshAndGetPhotoIds(), ['1']);
  });

  it('is kept whole when the second page fails', async () => {
    provider.setHandler(({ query }, response) => response.status(query.max_id ? 500 : 200).json(buildStatuses(50, 11)));

    assert.deepEqual(await refreshAndGetPhotoIds(), ['2', '1']);
  });

  it('is shared by forests with the same hashtag, whatever its case', async () => {
    await insertForest(pool, { id: 'keldy', hashtag: 'dalbyforest' });
    provider.serveError(500);

    assert.deepEqual(await api.getPhotoIds('keldy'), ['2', '1']);
  });

  it("is not served after the forest's hashtag changes", async () => {
    await pool.query("UPDATE forests SET hashtag = 'DalbyWoods'");
    provider.serveError(500);

    await api.get('/gallery/dalby').expect(503);
  });

  it('is deleted 31 days after its hashtag was replaced', async () => {
    await pool.query("UPDATE forests SET hashtag = 'DalbyWoods'");
    provider.serveStatuses([buildStatus(9)]);

    api.advanceClock(31 * DAY_MS);
    await api.triggerRefresh();

    assert.deepEqual((await pool.query("SELECT body ->> 'id' AS id FROM feed_posts")).rows, [{ id: '9' }]);
  });
});

describe('after a failed refresh', () => {
  it('waits 15 s, then 30 s', async () => {
    provider.serveError(500);

    assert.deepEqual(await countRequestsAfterDelays([0, 14_000, 1000, 29_000, 1000]), [1, 0, 1, 0, 1]);
  });

  it('returns to a wait of 15 s once a refresh has succeeded', async () => {
    provider.serveError(500);
    await countRequestsAfterDelays([0, 15_000]);
    provider.serveStatuses([]);
    await countRequestsAfterDelays([30_000]);

    provider.serveError(500);

    assert.deepEqual(await countRequestsAfterDelays([REFRESH_INTERVAL_MS, 15_000]), [1, 1]);
  });

  for (const headers of [{ 'Retry-After': '120' }, { 'X-RateLimit-Reset': '2027-03-01T12:02:00.000000Z' }]) {
    it(`waits for the ${Object.keys(headers)} of a 429`, async () => {
      provider.serveError(429, headers);

      assert.deepEqual(await countRequestsAfterDelays([0, 119_000, 1000]), [1, 0, 1]);
    });
  }

  async function requestOtherHashtagAfterError(status) {
    await insertForest(pool, { id: 'wyre', hashtag: 'WyreForest' });
    provider.serveError(status);
    await api.triggerRefresh();
    await otherApi.triggerRefresh('/gallery/wyre');
  }

  it('suspends other hashtags on every instance after a 429', async () => {
    await requestOtherHashtagAfterError(429);

    assert.equal(provider.requests.length, 1);
  });

  it('still fetches other hashtags after a 500', async () => {
    await requestOtherHashtagAfterError(500);

    assert.equal(provider.requests.length, 2);
  });
});
