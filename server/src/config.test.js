import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { parseConfig } from './config.js';

const DATABASE_URL = 'postgres://localhost/spinney';

describe('parseConfig', () => {
  it('uses the default for an empty variable', () => {
    assert.equal(parseConfig({ DATABASE_URL, PORT: '' }).port, 4000);
  });

  it('names every invalid variable without repeating its value', () => {
    assert.throws(() => parseConfig({ DATABASE_URL, TRUST_PROXY: 'true', NEWS_FEED_A_URL: 'ftp://user:secret@host' }), {
      message: 'Invalid TRUST_PROXY: expected the number of proxies\nInvalid NEWS_FEED_A_URL: expected an http(s) URL'
    });
  });
});
