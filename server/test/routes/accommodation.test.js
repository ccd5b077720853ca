import assert from 'node:assert/strict';
import { beforeEach, describe, it } from 'node:test';

import { setUpStorage, startApi } from '../helpers/api.js';
import { getIds, insertAccommodation } from '../helpers/records.js';

const storage = await setUpStorage();

// From 52°N 1°W, these lie 11.1 km north, 29.9 km south and 30.1 km east.
await insertAccommodation(storage.pool, { id: 'north', name: 'Cedar Cabins', lat: 52.1, lng: -1 });
await insertAccommodation(storage.pool, { id: 'south', name: 'Alder Cabins', lat: 51.731, lng: -1 });
await insertAccommodation(storage.pool, { id: 'east', name: 'Birch Cabins', lat: 52, lng: -0.56 });

describe('GET /accommodation', () => {
  let api;

  beforeEach(async testContext => {
    api = await startApi(testContext, storage);
  });

  async function getSiteIds(query) {
    const { body } = await api.get('/accommodation').query(query).expect(200);

    return getIds(body);
  }

  it('describes a site', async () => {
    await api.get('/accommodation?lat=52.1&lng=-1&radiusKm=0').expect(200, [
      {
        id: 'north',
        type: 'cabin',
        name: 'Cedar Cabins',
        forestId: null,
        lat: 52.1,
        lng: -1,
        bookingUrl: 'https://example.org/keldy'
      }
    ]);
  });

  it('lists every site by name when no point is given', async () => {
    assert.deepEqual(await getSiteIds({}), ['south', 'east', 'north']);
  });

  it('lists every site, nearest first, when no radius is given', async () => {
    assert.deepEqual(await getSiteIds({ lat: 52, lng: -1 }), ['north', 'south', 'east']);
  });

  it('keeps a site at 29.9 km and drops one at 30.1 km for a radius of 30 km', async () => {
    assert.deepEqual(await getSiteIds({ lat: 52, lng: -1, radiusKm: 30 }), ['north', 'south']);
  });

  it('accepts a point on the Greenwich meridian', async () => {
    assert.deepEqual(await getSiteIds({ lat: 52, lng: 0, radiusKm: 50 }), ['east']);
  });

  for (const [query, detail] of [
    ['lat=52', 'Parameter lng is missing: a point needs lat and lng.'],
    ['lat=91&lng=0', 'Invalid parameter lat 91: must be <= 90.'],
    ['lat=north&lng=0', 'Invalid parameter lat "north": must be number.']
  ]) {
    it(`answers 400 to ?${query}`, async () => {
      await api.get(`/accommodation?${query}`).expect(400, { title: 'Bad Request', status: 400, detail });
    });
  }
});
