import assert from 'node:assert/strict';
import { beforeEach, describe, it } from 'node:test';

import { setUpStorage, startApi } from '../helpers/api.js';
import { deleteContent, getIds, insertEvent, insertForest, insertNotice } from '../helpers/records.js';

const storage = await setUpStorage();
const { pool } = storage;
let api;

beforeEach(async testContext => {
  await deleteContent(pool);
  await insertForest(pool);
  api = await startApi(testContext, storage);
});

async function publishForestName(name) {
  await pool.query('UPDATE forests SET name = $1', [name]);
  await pool.query('UPDATE content_revision SET revision = revision + 1');
  api.advanceClock(2000);
}

for (const url of ['/forests', '/forests/dalby']) {
  describe(`the cached body of ${url}`, () => {
    it('is gzipped for a client that accepts only gzip', async () => {
      await api.get(url).set('Accept-Encoding', 'gzip').expect('Content-Encoding', 'gzip');
    });

    it('is plain for a client that accepts no encoding', async () => {
      const { headers } = await api.get(url).set('Accept-Encoding', 'identity').expect(200);

      assert.equal(headers['content-encoding'], undefined);
    });

    it('must be revalidated by HTTP caches', async () => {
      await api.get(url).expect('Cache-Control', 'no-cache').expect('Vary', 'Accept-Encoding');
    });

    it('answers 304 to its ETag, even after an import that left it unchanged', async () => {
      const { headers } = await api.get(url);
      await publishForestName('Dalby Forest');

      await api.get(url).set('If-None-Match', headers.etag).expect(304);
    });

    it('shows an import 2 s later', async () => {
      const { headers } = await api.get(url);
      await publishForestName('Great Yorkshire Forest');

      await api
        .get(url)
        .set('If-None-Match', headers.etag)
        .expect(200, /Great Yorkshire Forest/);
    });

    it('costs 20 concurrent requests one revision query and one content query', async testContext => {
      const query = testContext.mock.method(pool, 'query');

      await Promise.all(Array.from({ length: 20 }, () => api.get(url).expect(200)));

      assert.equal(query.mock.callCount(), 2);
    });
  });
}

describe('with no import', () => {
  it('adds an event that has entered the 60-day window', async () => {
    await insertEvent(pool, { starts_at: '2027-04-30T12:00:30Z', ends_at: '2027-04-30T15:00Z' });
    await api.get('/forests/dalby').expect(/"events":\[\]/);

    api.advanceClock(61_000);
    const { body } = await api.get('/forests/dalby');

    assert.deepEqual(getIds(body.events), ['owl-walk']);
  });

  it('drops a closure that has ended', async () => {
    await insertNotice(pool, { ends_at: '2027-03-01T12:00:30Z' });
    await api.get('/forests').expect(/Storm damage/);

    api.advanceClock(61_000);
    const { body } = await api.get('/forests');

    assert.deepEqual(body[0].closures, []);
  });

  it('does not cache a 404', async () => {
    await api.get('/forests/wyre').expect(404);

    await insertForest(pool, { id: 'wyre' });

    await api.get('/forests/wyre').expect(200);
  });
});
