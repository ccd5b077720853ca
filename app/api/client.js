import createClient from 'openapi-fetch';

import { ApiError } from 'api/errors';
import { SECOND_MS } from 'config/constants';

/** @typedef {import('types/api').paths} Paths */

const REQUEST_TIMEOUT_MS = 10 * SECOND_MS;

function hasContentVersion(data) {
  return typeof data?.contentVersion === 'string';
}

export function createApiClient(baseUrl) {
  /** @type {import('openapi-fetch').Client<Paths>} */
  const client = createClient({ baseUrl });

  async function sendRequest(path, params) {
    const abortController = new AbortController();
    const timeoutId = setTimeout(() => abortController.abort(), REQUEST_TIMEOUT_MS);

    try {
      return await client.GET(path, { params, signal: abortController.signal });
    } catch (error) {
      throw new ApiError(`GET ${path} failed: ${error.message}`, null, { cause: error });
    } finally {
      clearTimeout(timeoutId);
    }
  }

  async function getJson(path, params, isExpectedBody) {
    const { data, response } = await sendRequest(path, params);

    // A captive portal can answer with any status, so its 404 must not read as a withdrawn forest.
    const contentType = response.headers.get('Content-Type');
    if (!contentType?.includes('json')) {
      throw new ApiError(`GET ${path} returned Content-Type "${contentType}", expected JSON`, null);
    }
    if (!isExpectedBody(data)) {
      throw new ApiError(`GET ${path} returned HTTP ${response.status} without the expected body`, response.status);
    }

    return data;
  }

  function getCollection(path, params) {
    return getJson(path, params, Array.isArray);
  }

  return {
    getForests: () => getCollection('/forests'),
    getForest: forestId => getJson('/forests/{forestId}', { path: { forestId } }, hasContentVersion),
    getVersion: forestId => getJson('/version/{forestId}', { path: { forestId } }, hasContentVersion),
    getEvents: query => getCollection('/events', { query }),
    getAccommodation: query => getCollection('/accommodation', { query }),
    getPlaces: searchText => getCollection('/places', { query: { q: searchText } }),
    getGallery: forestId => getCollection('/gallery/{forestId}', { path: { forestId } }),
    getNews: feed => getCollection('/news', { query: { feed } }),
    getMediaUrl: path => `${baseUrl.replace(/\/$/, '')}${path}`
  };
}
