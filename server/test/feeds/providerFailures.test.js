import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { gzipSync } from 'node:zlib';

import { setUpStorage } from '../helpers/api.js';
import { buildRss, buildRssItem, buildStatus, startMockProvider } from '../helpers/feedProvider.js';
import { REFRESH_INTERVAL_MS, setUpFeeds, startFeedApi } from '../helpers/feeds.js';

const ROUTES = [
  { url: '/gallery/dalby', validBody: JSON.stringify([buildStatus(1)]) },
  { url: '/news?feed=a', validBody: buildRss(buildRssItem()) }
];

const SHORT_TIMEOUTS = { fetchTimeoutMs: 100 };
const OVERSIZED_BODY_LENGTH = 5_000_001;

const FAILURES = {
  'never answers': { respond() {}, reason: /^Request timed out$/, timeouts: SHORT_TIMEOUTS },
  'stalls in the body': {
    respond: (response, body) => response.write(body),
    reason: /^Request timed out$/,
    timeouts: SHORT_TIMEOUTS
  },
  'has stopped': { isStopped: true, reason: /^Request failed with / },
  'resets the connection': { respond: response => response.socket.destroy(), reason: /^Request failed with / },
  'redirects in a loop': { respond: response => response.redirect(response.req.url), reason: /^Request failed with / },
  'refuses the credentials': { respond: response => response.sendStatus(401), reason: /^HTTP 401$/ },
  'limits the rate': { respond: response => response.sendStatus(429), reason: /^HTTP 429$/ },
  'answers 404': { respond: response => response.sendStatus(404), reason: /^HTTP 404/ },
  'answers 500': { respond: response => response.sendStatus(500), reason: /^HTTP 500$/ },
  'sends an HTML page': { respond: response => response.send('<html>Maintenance</html>'), reason: /is not a/ },
  'sends an empty body': { respond: response => response.end(), reason: /is not a/ },
  'sends JSON of another shape': { respond: response => response.json([{ id: '1' }]), reason: /is not a/ },
  'truncates the document': { respond: (response, body) => response.send(body.slice(0, -6)), reason: /is not a/ },
  'sends over 5 MB': {
    respond: (response, body) => response.end(body.padEnd(OVERSIZED_BODY_LENGTH)),
    reason: /^Response exceeds 5000000 bytes$/
  },
  'sends gzip that expands to over 5 MB': {
    respond: (response, body) =>
      response.set('Content-Encoding', 'gzip').end(gzipSync(body.padEnd(OVERSIZED_BODY_LENGTH))),
    reason: /^Response exceeds 5000000 bytes$/
  }
};

const storage = await setUpStorage();

function getLoggedReason(api) {
  return api.logLines.map(line => JSON.parse(line).reason).find(Boolean);
}

for (const [description, { respond, isStopped, reason, timeouts }] of Object.entries(FAILURES)) {
  describe(`when the provider ${description}`, () => {
    function startFailure(provider, validBody) {
      if (isStopped) {
        provider.stop();
      } else {
        provider.setHandler((request, response) => respond(response, validBody));
      }
    }

    for (const { url, validBody } of ROUTES) {
      it(`${url} answers 503 with no cache`, async testContext => {
        const { api, provider } = await setUpFeeds(testContext, storage, { timeouts });
        startFailure(provider, validBody);

        await api.get(url).expect(503, /The provider is unavailable/);

        assert.match(getLoggedReason(api), reason);
      });

      it(`${url} keeps its last cache`, async testContext => {
        const { api: firstApi, provider } = await setUpFeeds(testContext, storage);
        provider.setHandler((request, response) => response.send(validBody));
        const { body: cachedPosts } = await firstApi.get(url).expect(200, /example.org/);

        const api = await startFeedApi(testContext, storage, { provider, timeouts });
        startFailure(provider, validBody);
        api.advanceClock(REFRESH_INTERVAL_MS);
        await api.triggerRefresh(url);

        assert.match(getLoggedReason(api), reason);
        await api.get(url).expect(200, cachedPosts);
      });
    }
  });
}

describe('credentials', () => {
  const URLS = ['/gallery/dalby', '/news?feed=a', '/news?feed=b'];

  /** Requests every route, and returns all response headers, bodies and log lines as one text. */
  async function collectOutput(api) {
    const responses = [];

    for (const url of URLS) {
      const { headers, text } = await api.get(url).expect(503);
      responses.push({ headers, text });
    }

    return JSON.stringify([responses, api.logLines]);
  }

  it('are sent to the provider in the Authorization header', async testContext => {
    const { api, provider } = await setUpFeeds(testContext, storage);

    await collectOutput(api);

    assert.deepEqual(
      provider.requests.map(request => request.headers.authorization),
      ['Bearer s3cret-token', undefined, `Basic ${btoa('editor:s3cret@password')}`]
    );
  });

  it('do not follow a redirect to another origin', async testContext => {
    const { api, provider } = await setUpFeeds(testContext, storage);
    const otherOrigin = await startMockProvider(testContext);
    provider.setHandler((request, response) => response.redirect(otherOrigin.url));

    await collectOutput(api);

    assert.equal(otherOrigin.requests.length, 3);
    assert.doesNotMatch(JSON.stringify(otherOrigin.requests.map(({ url, headers }) => [url, headers])), /s3cret|Basic/);
  });

  for (const status of [200, 401]) {
    it(`reach no response or log when a ${status} body repeats them`, async testContext => {
      const { api, provider } = await setUpFeeds(testContext, storage);
      provider.setHandler((request, response) => response.status(status).send(`s3cret-token ${request.url}`));

      assert.doesNotMatch(await collectOutput(api), /s3cret/);
    });
  }

  it('reach no response or log when the token is not a valid header value', async testContext => {
    const { api } = await setUpFeeds(testContext, storage, { environment: { GALLERY_ACCESS_TOKEN: 's3cret\ntoken' } });

    assert.doesNotMatch(await collectOutput(api), /s3cret/);
  });
});
