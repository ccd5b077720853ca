import querystring from 'node:querystring';
import { getStreamAsBuffer, MaxBufferError } from 'get-stream';

// Applies after decompression.
const MAX_RESPONSE_SIZE_BYTES = 5_000_000;

const USER_AGENT = 'Spinney';

/**
 * A provider's failure. It is logged, so it quotes no URL, header or body and has no cause: each can hold a credential.
 */
export class ProviderError extends Error {
  constructor(message, { isRateLimited = false, retryAfter = null } = {}) {
    super(message);
    this.isRateLimited = isRateLimited;
    this.retryAfter = retryAfter;
  }
}

// fetch() refuses a URL with a user name. It omits the Authorization header after a redirect to another origin.
function createRequest(url, headers) {
  const { origin, pathname, search, username, password } = new URL(url);
  const credentials = Buffer.from(querystring.unescape(`${username}:${password}`)).toString('base64');
  const basicHeaders = username || password ? { Authorization: `Basic ${credentials}` } : {};

  return new Request(origin + pathname + search, {
    headers: { 'User-Agent': USER_AGENT, ...basicHeaders, ...headers }
  });
}

function createStatusError({ status, headers }) {
  const isRateLimited = status === 429;

  // Mastodon sends no Retry-After, and sends X-RateLimit-Reset with every response.
  const rateLimitReset = isRateLimited ? headers.get('X-RateLimit-Reset') : null;

  return new ProviderError(`HTTP ${status}`, {
    isRateLimited,
    retryAfter: headers.get('Retry-After') ?? rateLimitReset
  });
}

function describeTransferError(error, signal) {
  if (error instanceof MaxBufferError) {
    return `Response exceeds ${MAX_RESPONSE_SIZE_BYTES} bytes`;
  }

  return signal.aborted ? 'Request timed out' : `Request failed with ${error.cause?.code ?? error.name}`;
}

/**
 * Sends a GET request and returns { status, headers, body: Buffer }. Every failure is a ProviderError.
 */
export async function sendProviderRequest(url, { headers, signal, expectedStatuses = [200] }) {
  try {
    const response = await fetch(createRequest(url, headers), { signal });

    if (!expectedStatuses.includes(response.status)) {
      await response.body?.cancel();
      throw createStatusError(response);
    }

    const body = await getStreamAsBuffer(response.body, { maxBuffer: MAX_RESPONSE_SIZE_BYTES });

    return { status: response.status, headers: response.headers, body };
  } catch (error) {
    throw error instanceof ProviderError ? error : new ProviderError(describeTransferError(error, signal));
  }
}
