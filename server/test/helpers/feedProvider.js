import { once } from 'node:events';
import express from 'express';

const FIRST_STATUS_TIME_MS = Date.parse('2027-02-01T00:00:00Z');

/**
 * Returns a Mastodon status with one photo, posted `id` minutes after FIRST_STATUS_TIME_MS.
 */
export function buildStatus(id, fields) {
  return {
    id: String(id),
    created_at: new Date(FIRST_STATUS_TIME_MS + id * 60_000).toISOString(),
    url: `https://example.org/p/${id}`,
    visibility: 'public',
    sensitive: false,
    spoiler_text: '',
    account: { acct: 'robin', url: 'https://example.org/@robin' },
    media_attachments: [
      { type: 'image', url: 'https://example.org/original.jpg', preview_url: 'https://example.org/small.jpg' }
    ],
    ...fields
  };
}

export function buildStatuses(newestId, oldestId, fields) {
  return Array.from({ length: newestId - oldestId + 1 }, (_, index) => buildStatus(newestId - index, fields));
}

/**
 * Returns an RSS item. `elements` maps a tag name to its XML content, or to null to omit a default element.
 */
export function buildRssItem(elements, extraXml = '') {
  const defaults = { link: 'https://example.org/owls', pubDate: 'Mon, 01 Feb 2027 09:30:00 GMT', description: 'Owls' };
  const children = Object.entries({ ...defaults, ...elements })
    .filter(([, content]) => content !== null)
    .map(([tagName, content]) => `<${tagName}>${content}</${tagName}>`);

  return `<item>${children.join('')}${extraXml}</item>`;
}

export function buildRss(...items) {
  return `<rss version="2.0" xmlns:media="http://search.yahoo.com/mrss/"
    xmlns:content="http://purl.org/rss/1.0/modules/content/"><channel><title>News</title>${items.join('')}</channel></rss>`;
}

/**
 * Starts a loopback provider for one test. It records its requests and answers with the Express handler last set.
 */
export async function startMockProvider(testContext) {
  const requests = [];
  let handleRequest = (request, response) => response.sendStatus(500);

  const server = express()
    .use((request, response) => {
      requests.push(request);

      return handleRequest(request, response);
    })
    .listen(0, '127.0.0.1');

  await once(server, 'listening');

  function setHandler(handler) {
    handleRequest = handler;
  }

  function serveStatuses(statuses) {
    setHandler(({ query }, response) => {
      const olderStatuses = statuses.filter(status => Number(status.id) < Number(query.max_id ?? Infinity));

      response.json(olderStatuses.slice(0, query.limit));
    });
  }

  function stop() {
    server.close();
    server.closeAllConnections();
  }

  testContext.after(stop);

  return {
    url: `http://127.0.0.1:${server.address().port}`,
    requests,
    setHandler,
    serveStatuses,
    serveXml: xml => setHandler((request, response) => response.type('xml').send(xml)),
    serveError: (status, headers = {}) => setHandler((request, response) => response.set(headers).sendStatus(status)),
    /** Resolves with the next request's response, which the test then sends. */
    holdNextRequest: () => new Promise(resolve => setHandler((request, response) => resolve(response))),
    stop
  };
}
