import { createHash } from 'node:crypto';
import { promisify } from 'node:util';
import zlib from 'node:zlib';
import { LRUCache } from 'lru-cache';

import { selectContentRevision } from '../database/contentRevision.js';

// Bounds the delay before an import, or the loss of the database, becomes visible.
const REVISION_TTL_MS = 500;

// A body also changes with no import: events and notices end, and the 60-day event window moves.
const BODY_TTL_MS = 60_000;

const MAX_CACHE_SIZE_BYTES = 128_000_000;
const MAX_BODY_COUNT = 20_000;

const gzip = promisify(zlib.gzip);

async function encodeBody(value) {
  const json = Buffer.from(JSON.stringify(value));

  return {
    json,
    // gzip is the one encoding that both Android and iOS request.
    gzippedJson: await gzip(json, { level: zlib.constants.Z_BEST_COMPRESSION }),
    // A hash of the content is the same on every instance, and survives imports that change other records.
    etag: `W/"${createHash('sha256').update(json).digest('base64url')}"`
  };
}

/**
 * Sends a body from encodeBody(). Express answers 304 instead when the request's If-None-Match has its ETag.
 */
function sendBody(request, response, body) {
  response.set({ 'Content-Type': 'application/json; charset=utf-8', ETag: body.etag }).vary('Accept-Encoding');

  if (request.acceptsEncodings('gzip')) {
    response.set('Content-Encoding', 'gzip').send(body.gzippedJson);
  } else {
    response.send(body.json);
  }
}

/**
 * Creates a cache of encoded JSON bodies. Concurrent requests for one URL share one call of loadValue.
 */
export function createResponseCache({ pool, clock, bodyTtlMs = BODY_TTL_MS }) {
  const expiryOptions = { perf: clock, ttlResolution: 0 };

  const revisions = new LRUCache({
    ...expiryOptions,
    ttl: REVISION_TTL_MS,
    max: 1,
    fetchMethod: () => selectContentRevision(pool)
  });

  const bodies = new LRUCache({
    ...expiryOptions,
    ttl: bodyTtlMs,
    max: MAX_BODY_COUNT,
    maxSize: MAX_CACHE_SIZE_BYTES,
    sizeCalculation: (body, key) => key.length + body.json.length + body.gzippedJson.length,
    // Otherwise the eviction of an entry that is still loading fails the requests that wait for it.
    ignoreFetchAbort: true,
    fetchMethod: async (key, staleBody, { context: loadValue }) => encodeBody(await loadValue())
  });

  /**
   * Sends the result of loadValue(), which may depend only on the request's URL, the content and the clock.
   */
  async function sendJson(request, response, loadValue) {
    const revision = await revisions.fetch('revision');
    const body = await bodies.fetch(`${revision} ${request.originalUrl}`, { context: loadValue });

    sendBody(request, response, body);
  }

  return { sendJson };
}
