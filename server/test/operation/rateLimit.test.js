import { describe, it } from 'node:test';

import { setUpStorage, startApi } from '../helpers/api.js';

const storage = await setUpStorage();

describe('the rate limit', () => {
  it('allows 6,000 requests a minute by default, enough for 300 phones behind one address', async testContext => {
    const api = await startApi(testContext, storage);

    await api.get('/forests').expect('RateLimit-Policy', '6000;w=60');
  });

  it('answers 429 with Retry-After beyond RATE_LIMIT_PER_MINUTE', async testContext => {
    const api = await startApi(testContext, storage, { RATE_LIMIT_PER_MINUTE: '2' });
    await api.get('/forests').expect(200);
    await api.get('/events').expect(200);

    await api.get('/forests').expect(429).expect('Retry-After', /^\d+$/);
  });

  it('never refuses a health check', async testContext => {
    const api = await startApi(testContext, storage, { RATE_LIMIT_PER_MINUTE: '1' });
    await api.get('/forests');

    await api.get('/health').expect(200, { status: 'ok' });
  });

  it('counts the clients of a trusted proxy separately', async testContext => {
    const api = await startApi(testContext, storage, { RATE_LIMIT_PER_MINUTE: '1', TRUST_PROXY: '1' });
    await api.get('/forests').set('X-Forwarded-For', '192.0.2.1');

    await api.get('/forests').set('X-Forwarded-For', '192.0.2.2').expect(200);
  });

  it('ignores X-Forwarded-For when no proxy is trusted', async testContext => {
    const api = await startApi(testContext, storage, { RATE_LIMIT_PER_MINUTE: '1' });
    await api.get('/forests').set('X-Forwarded-For', '192.0.2.1');

    await api.get('/forests').set('X-Forwarded-For', '192.0.2.2').expect(429);
  });
});
