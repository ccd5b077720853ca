import omit from 'lodash/omit';

export const API_URL = 'http://api.test';

const DETAIL_ONLY_FIELDS = [
  'contentVersion',
  'events',
  'files',
  'hashtag',
  'notices',
  'openingNote',
  'parkingNote',
  'postcode',
  'summary',
  'trails',
  'updatedAt'
];

export function createProblemResponse(status) {
  return Response.json({ status }, { status, headers: { 'Content-Type': 'application/problem+json' } });
}

function findJsonBody(content, { pathname, searchParams }) {
  const [, resource, forestId] = pathname.split('/');
  const forest = content.forests.find(candidate => candidate.id === forestId);

  switch (resource) {
    case 'forests':
      return forestId ? forest : content.forests.map(record => omit(record, DETAIL_ONLY_FIELDS));
    case 'version':
      return forest && { contentVersion: forest.contentVersion };
    case 'places':
      return content.places[searchParams.get('q')] ?? [];
    case 'news':
      return content.news[searchParams.get('feed')];
    default:
      return content[resource];
  }
}

function createContentResponse(content, url) {
  if (url.pathname in content.media) {
    return new Response(content.media[url.pathname]);
  }

  const body = url.pathname.startsWith('/media/') ? undefined : findJsonBody(content, url);

  return body ? Response.json(body) : createProblemResponse(404);
}

/**
 * An in-memory API. A test may change `content` at any time. `places` is keyed by search text, `news` by feed, and
 * `media` by path. Collections are returned unfiltered: filtering is the server's job and has the server's tests.
 */
export function createFakeApi(initialContent, network) {
  const content = {
    forests: [],
    events: [],
    accommodation: [],
    gallery: [],
    news: { a: [], b: [] },
    places: {},
    media: {},
    ...initialContent
  };
  const requestedUrls = [];
  let interceptRequest = null;

  async function handleRequest(request) {
    const url = new URL(request.url);
    requestedUrls.push(url.pathname + url.search);
    if (network.getIsConnected() === false) {
      throw new TypeError('Network request failed');
    }

    return (await interceptRequest?.(url, request)) || createContentResponse(content, url);
  }

  function fetch(input, init) {
    const request = input instanceof Request ? input : new Request(input, init);

    return new Promise((resolve, reject) => {
      request.signal.addEventListener('abort', () => reject(new Error('Aborted')));
      handleRequest(request).then(resolve, reject);
    });
  }

  /** `interceptor(url, request)` answers in place of the API when it returns a Response, throws or never settles. */
  function setInterceptor(interceptor) {
    interceptRequest = interceptor;
  }

  return { content, requestedUrls, fetch, setInterceptor };
}
