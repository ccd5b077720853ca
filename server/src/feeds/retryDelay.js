const FIRST_RETRY_DELAY_MS = 15_000;
const MAX_BACKOFF_MS = 10 * 60_000;

// Keeps a wrong header from freezing a feed for days.
const MAX_REQUESTED_DELAY_MS = 60 * 60_000;

function parseRequestedDelayMs(retryAfter, nowMs) {
  const delayMs = /^\d+$/.test(retryAfter) ? Number(retryAfter) * 1000 : Date.parse(retryAfter) - nowMs;

  return Number.isNaN(delayMs) ? 0 : Math.min(delayMs, MAX_REQUESTED_DELAY_MS);
}

/**
 * Returns the delay after failureCount consecutive failures. retryAfter is the provider's own delay in seconds, or
 * a date, if it sent one.
 */
export function getRetryDelayMs({ failureCount, retryAfter, nowMs }) {
  const backoffMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_BACKOFF_MS);

  return Math.max(backoffMs, parseRequestedDelayMs(retryAfter, nowMs));
}
