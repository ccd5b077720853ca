import assert from 'node:assert/strict';
import { beforeEach, describe, it } from 'node:test';

import { setUpStorage, startApi } from '../helpers/api.js';
import {
  deleteContent,
  getIds,
  insertForest,
  insertMediaFile,
  insertNotice,
  insertOpeningRule,
  insertTrail
} from '../helpers/records.js';

const storage = await setUpStorage();
const { pool } = storage;

describe('GET /forests', () => {
  let api;

  beforeEach(async testContext => {
    await deleteContent(pool);
    api = await startApi(testContext, storage);
  });

  async function getFirstForest() {
    const { body } = await api.get('/forests').expect(200);

    return body[0];
  }

  it('returns an empty array before the first import', async () => {
    await api.get('/forests').expect(200, []);
  });

  it('returns null for every value that the editor left blank', async () => {
    await insertForest(pool);

    assert.deepEqual(await getFirstForest(), {
      id: 'dalby',
      name: 'Dalby Forest',
      slug: 'dalby-forest',
      lat: 54.28,
      lng: -0.69,
      carParkLat: null,
      carParkLng: null,
      region: null,
      address: null,
      facilities: [],
      thumbnailUrl: null,
      heroImageUrl: null,
      openingHours: [],
      closures: [],
      trailCount: 0,
      downloadSizeBytes: 0
    });
  });

  it('orders forests by name', async () => {
    await insertForest(pool, { id: 'first-id', name: 'Wyre Forest' });
    await insertForest(pool, { id: 'second-id', name: 'Alice Holt' });

    const { body } = await api.get('/forests');

    assert.deepEqual(getIds(body), ['second-id', 'first-id']);
  });

  it('gives the dates of an opening rule as calendar dates', async () => {
    await insertForest(pool);
    await insertOpeningRule(pool, { opens: '08:00', closes: 'dusk', valid_from: '2027-04-01', valid_to: '2027-09-30' });

    assert.deepEqual((await getFirstForest()).openingHours, [
      {
        dayOfWeek: 1,
        opens: '08:00',
        closes: 'dusk',
        validFrom: '2027-04-01',
        validTo: '2027-09-30',
        repeatsYearly: false,
        closed: false
      }
    ]);
  });

  it('lists current and future closures', async () => {
    await insertForest(pool);
    await insertNotice(pool);
    await insertNotice(pool, {
      id: 'rally',
      title: 'Rally',
      starts_at: '2027-09-25T00:00Z',
      ends_at: '2027-09-26T00:00Z'
    });

    assert.deepEqual((await getFirstForest()).closures, [
      { title: 'Storm damage', startsAt: '2027-02-27T09:00:00.000Z', endsAt: null },
      { title: 'Rally', startsAt: '2027-09-25T00:00:00.000Z', endsAt: '2027-09-26T00:00:00.000Z' }
    ]);
  });

  for (const [description, columns] of [
    ['a closure that has ended', { ends_at: '2027-03-01T11:59Z' }],
    ['the closure of one trail', { trail_id: 'beck' }],
    ['a warning', { severity: 'warning' }]
  ]) {
    it(`does not list ${description} in closures`, async () => {
      await insertForest(pool);
      await insertTrail(pool);
      await insertNotice(pool, columns);

      assert.deepEqual((await getFirstForest()).closures, []);
    });
  }

  it('counts the trails of that forest only', async () => {
    await insertForest(pool);
    await insertForest(pool, { id: 'wyre', name: 'Wyre Forest' });
    await insertTrail(pool);
    await insertTrail(pool, { id: 'buzzard', forest_id: 'wyre' });

    assert.equal((await getFirstForest()).trailCount, 1);
  });

  it('counts a map that two trails share once in the download size', async () => {
    const mapHash = await insertMediaFile(pool, 'a', { size_bytes: 500_000 });
    await insertForest(pool, { hero_sha256: await insertMediaFile(pool, 'b', { size_bytes: 30_000 }) });
    await insertTrail(pool, { id: 'red', map_sha256: mapHash });
    await insertTrail(pool, { id: 'blue', map_sha256: mapHash });

    assert.equal((await getFirstForest()).downloadSizeBytes, 530_000);
  });
});
