import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { getRetryDelayMs } from './retryDelay.js';

const FIRST_FAILURE = { failureCount: 1, retryAfter: null, nowMs: Date.parse('2027-03-01T12:00:00Z') };

describe('getRetryDelayMs', () => {
  it('stops doubling at 10 minutes', () => {
    assert.equal(getRetryDelayMs({ ...FIRST_FAILURE, failureCount: 5000 }), 600_000);
  });

  it('reads retryAfter as an HTTP date', () => {
    assert.equal(getRetryDelayMs({ ...FIRST_FAILURE, retryAfter: 'Mon, 01 Mar 2027 12:20:00 GMT' }), 1_200_000);
  });

  it('limits retryAfter to one hour', () => {
    assert.equal(getRetryDelayMs({ ...FIRST_FAILURE, retryAfter: '999999999' }), 3_600_000);
  });

  it('keeps its own backoff when retryAfter is shorter', () => {
    assert.equal(getRetryDelayMs({ ...FIRST_FAILURE, retryAfter: '0' }), 15_000);
  });

  it('ignores an invalid retryAfter', () => {
    assert.equal(getRetryDelayMs({ ...FIRST_FAILURE, retryAfter: 'soon' }), 15_000);
  });
});
