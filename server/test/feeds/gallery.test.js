import assert from 'node:assert/strict';
import { beforeEach, describe, it } from 'node:test';

import { setUpStorage, startApi } from '../helpers/api.js';
import { buildStatus, buildStatuses } from '../helpers/feedProvider.js';
import { setUpFeeds } from '../helpers/feeds.js';
import { insertForest } from '../helpers/records.js';

const storage = await setUpStorage();
let api, provider;

beforeEach(async testContext => {
  ({ api, provider } = await setUpFeeds(testContext, storage));
});

describe('GET /gallery/:forestId', () => {
  it('returns the preview, handle, date and link of a post', async () => {
    provider.serveStatuses([buildStatus(7)]);

    await api.get('/gallery/dalby').expect(200, [
      {
        id: '7',
        imageUrl: 'https://example.org/small.jpg',
        handle: 'robin',
        postedAt: '2027-02-01T00:07:00.000Z',
        permalink: 'https://example.org/p/7'
      }
    ]);
  });

  it('returns only the first image of an album', async () => {
    const attachments = [
      { type: 'video', preview_url: 'https://example.org/video.jpg' },
      { type: 'image', url: 'https://example.org/first.jpg', preview_url: null },
      { type: 'image', preview_url: 'https://example.org/second.jpg' }
    ];
    provider.serveStatuses([buildStatus(1, { media_attachments: attachments })]);

    const { body } = await api.get('/gallery/dalby');

    assert.deepEqual(
      body.map(photo => photo.imageUrl),
      ['https://example.org/first.jpg']
    );
  });

  it('orders photos by date, newest first', async () => {
    provider.serveStatuses([buildStatus(3, { created_at: '2027-01-01T00:00:00Z' }), buildStatus(2), buildStatus(1)]);

    assert.deepEqual(await api.getPhotoIds(), ['2', '1', '3']);
  });

  it('returns a repeated post once', async () => {
    provider.serveStatuses([buildStatus(1), buildStatus(1)]);

    assert.deepEqual(await api.getPhotoIds(), ['1']);
  });

  it('returns no photos when the provider does not know the hashtag', async () => {
    provider.setHandler((request, response) => response.status(404).json({ error: 'Record not found' }));

    await api.get('/gallery/dalby').expect(200, []);
  });

  it('returns no photos for a forest with no hashtag', async () => {
    await insertForest(storage.pool, { id: 'wyre' });
    provider.serveStatuses([buildStatus(1)]);

    await api.get('/gallery/wyre').expect(200, []);
  });

  it('returns no photos when GALLERY_API_URL is unset', async testContext => {
    const unconfiguredApi = await startApi(testContext, storage);

    await unconfiguredApi.get('/gallery/dalby').expect(200, []);
  });

  it('answers 404 for an unknown forest', async () => {
    await api.get('/gallery/wyre').expect(404);
  });
});

describe('the gallery drops a post', () => {
  const FIELDS_BY_CASE = {
    'marked sensitive': { sensitive: true },
    'with no sensitive field': { sensitive: undefined },
    'with a content warning': { spoiler_text: 'Dead deer' },
    'that is not public': { visibility: 'unlisted' },
    'with only a video': { media_attachments: [{ type: 'video', preview_url: 'https://example.org/video.jpg' }] },
    'whose image is not http(s)': { media_attachments: [{ type: 'image', preview_url: 'file:///photo.jpg' }] },
    'whose link is not http(s)': { url: 'javascript:alert(1)' },
    'whose link has a password': { url: 'https://robin:password@example.org/p/2' },
    'with no link': { url: null },
    'whose handle is not a handle': { account: { acct: '<b>robin</b>\0' } },
    'with an invalid date': { created_at: 'yesterday' },
    'dated tomorrow': { created_at: '2027-03-02T12:00:00Z' }
  };

  for (const [description, fields] of Object.entries(FIELDS_BY_CASE)) {
    it(description, async () => {
      provider.serveStatuses([buildStatus(2, fields), buildStatus(1)]);

      assert.deepEqual(await api.getPhotoIds(), ['1']);
    });
  }
});

describe('timeline paging', () => {
  it('returns the newest 60 photos', async () => {
    provider.serveStatuses(buildStatuses(200, 1));

    const ids = await api.getPhotoIds();

    assert.deepEqual([ids.length, ids[0], ids.at(-1)], [60, '200', '141']);
  });

  it('requests two pages of 40 for 60 photos', async () => {
    provider.serveStatuses(buildStatuses(200, 1));

    await api.triggerRefresh();

    assert.deepEqual(
      provider.requests.map(request => request.url),
      [
        '/api/v1/timelines/tag/DalbyForest?only_media=1&limit=40',
        '/api/v1/timelines/tag/DalbyForest?only_media=1&limit=40&max_id=161'
      ]
    );
  });

  it('stops after a page that is not full', async () => {
    provider.serveStatuses(buildStatuses(39, 1));

    await api.triggerRefresh();

    assert.equal(provider.requests.length, 1);
  });

  it('continues past a page of sensitive posts', async () => {
    provider.serveStatuses([...buildStatuses(41, 2, { sensitive: true }), buildStatus(1)]);

    assert.deepEqual(await api.getPhotoIds(), ['1']);
  });

  it('stops after five pages', async () => {
    provider.serveStatuses(buildStatuses(400, 1, { sensitive: true }));

    await api.triggerRefresh();

    assert.equal(provider.requests.length, 5);
  });
});
