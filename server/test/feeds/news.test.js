import assert from 'node:assert/strict';
import { beforeEach, describe, it } from 'node:test';

import { setUpStorage, startApi } from '../helpers/api.js';
import { buildRss, buildRssItem } from '../helpers/feedProvider.js';
import { setUpFeeds, startFeedApi } from '../helpers/feeds.js';

const storage = await setUpStorage();

describe('GET /news', () => {
  let api, provider;

  beforeEach(async testContext => {
    ({ api, provider } = await setUpFeeds(testContext, storage));
  });

  async function getTexts(feed) {
    const { body } = await api.get(`/news?feed=${feed}`).expect(200);

    return body.map(post => post.text);
  }

  it('reads each feed from its own URL', async () => {
    provider.setHandler(({ path }, response) => response.send(buildRss(buildRssItem({ description: path }))));

    assert.deepEqual([await getTexts('a'), await getTexts('b')], [['/a'], ['/b']]);
  });

  it('returns the newest 30 posts of a feed that lists the oldest first', async () => {
    const items = Array.from({ length: 31 }, (_, index) =>
      buildRssItem({ guid: index, description: `Day ${index + 1}`, pubDate: `${index + 1} Jan 2027 09:00 GMT` })
    );
    provider.serveXml(buildRss(...items));

    const texts = await getTexts('a');

    assert.deepEqual([texts.length, texts[0], texts.at(-1)], [30, 'Day 31', 'Day 2']);
  });

  it('decodes the encoding that the XML declaration names', async () => {
    const xml = `<?xml version="1.0" encoding="windows-1252"?>${buildRss(buildRssItem({ description: 'Caf\xe9\x92s' }))}`;
    provider.setHandler((request, response) => response.end(Buffer.from(xml, 'latin1')));

    assert.deepEqual(await getTexts('a'), ['Café’s']);
  });

  it('decodes the encoding that Content-Type names', async () => {
    const body = Buffer.from(buildRss(buildRssItem({ description: '\xa35' })), 'latin1');
    provider.setHandler((request, response) => response.type('text/xml; charset=ISO-8859-1').end(body));

    assert.deepEqual(await getTexts('a'), ['£5']);
  });

  it('stores a post that contains NUL', async () => {
    provider.serveXml(buildRss(buildRssItem({ guid: 'a\0', description: 'Owl\0s' })));

    assert.deepEqual(await getTexts('a'), ['Owls']);
  });

  it('returns no posts for a feed with no items', async () => {
    provider.serveXml(buildRss());

    assert.deepEqual(await getTexts('a'), []);
  });

  it('returns no posts when NEWS_FEED_A_URL is unset', async testContext => {
    const unconfiguredApi = await startApi(testContext, storage);

    await unconfiguredApi.get('/news?feed=a').expect(200, []);
  });

  it("does not serve the previous URL's posts after NEWS_FEED_A_URL changes", async testContext => {
    provider.serveXml(buildRss(buildRssItem()));
    await api.triggerRefresh('/news?feed=a');
    provider.serveError(500);

    const environment = { NEWS_FEED_A_URL: `${provider.url}/new` };
    const restartedApi = await startFeedApi(testContext, storage, { provider, environment });

    await restartedApi.get('/news?feed=a').expect(503);
  });

  it('answers 400 for a feed other than a or b', async () => {
    await api.get('/news?feed=constructor').expect(400);
  });
});
