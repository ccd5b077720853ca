import assert from 'node:assert/strict';
import { beforeEach, describe, it } from 'node:test';

import { setUpStorage, startApi } from '../helpers/api.js';
import { deleteContent, getIds, insertEvent, insertForest } from '../helpers/records.js';

const storage = await setUpStorage();
const { pool } = storage;

describe('GET /events', () => {
  let api;

  beforeEach(async testContext => {
    await deleteContent(pool);
    await insertForest(pool);
    await insertForest(pool, { id: 'wyre', name: 'Wyre Forest', lat: 52.36, lng: -2.37 });
    api = await startApi(testContext, storage);
  });

  async function getEventIds(query = {}) {
    const { body } = await api.get('/events').query(query).expect(200);

    return getIds(body);
  }

  it('drops a cached event once it has ended', async () => {
    await insertEvent(pool, { starts_at: '2027-03-01T10:00:00Z', ends_at: '2027-03-01T12:00:30Z' });
    await getEventIds();

    api.advanceClock(61_000);

    assert.deepEqual(await getEventIds(), []);
  });

  it("returns a cancelled event with its forest's name", async () => {
    await insertEvent(pool, { price_note: '£5', cancelled: true });

    await api.get('/events').expect(200, [
      {
        id: 'owl-walk',
        forestId: 'dalby',
        forestName: 'Dalby Forest',
        title: 'Owl walk',
        category: 'nature',
        startsAt: '2027-03-02T18:00:00.000Z',
        endsAt: '2027-03-02T20:00:00.000Z',
        description: null,
        priceNote: '£5',
        bookingUrl: null,
        cancelled: true
      }
    ]);
  });

  it('hides an event that has ended, even when from precedes it', async () => {
    await insertEvent(pool, { starts_at: '2027-03-01T09:00Z', ends_at: '2027-03-01T11:00Z' });

    assert.deepEqual(await getEventIds({ from: '2027-03-01T00:00:00Z' }), []);
  });

  it('returns the events that overlap from..to, by start time', async () => {
    await insertEvent(pool, { id: 'friday', starts_at: '2027-03-05T10:00Z', ends_at: '2027-03-05T12:00Z' });
    await insertEvent(pool, { id: 'saturday', starts_at: '2027-03-06T10:00Z', ends_at: '2027-03-06T12:00Z' });
    await insertEvent(pool, { id: 'whole-month', starts_at: '2027-03-01T00:00Z', ends_at: '2027-04-01T00:00Z' });
    await insertEvent(pool, { id: 'monday', starts_at: '2027-03-08T00:00Z', ends_at: '2027-03-08T12:00Z' });

    const eventIds = await getEventIds({ from: '2027-03-06T00:00:00.000Z', to: '2027-03-08T01:00:00+01:00' });

    assert.deepEqual(eventIds, ['whole-month', 'saturday']);
  });

  it('omits an all-day event that ends as the period starts', async () => {
    await insertEvent(pool, { starts_at: '2027-03-05T00:00Z', ends_at: '2027-03-06T00:00Z' });

    assert.deepEqual(await getEventIds({ from: '2027-03-06T00:00:00Z' }), []);
  });

  for (const query of [
    'from=2027-07-03&to=2027-07-03',
    'from=2027-07-03T00:00&to=2027-07-04T00:00',
    'from=2027-07-03T00:00:00+01:00&to=2027-07-03T23:00:00Z'
  ]) {
    it(`reads ?${query} as 3 July in the UK`, async () => {
      await insertEvent(pool, { id: '2-july', starts_at: '2027-07-02T23:15+01', ends_at: '2027-07-02T23:45+01' });
      await insertEvent(pool, { id: '3-july', starts_at: '2027-07-03T00:15+01', ends_at: '2027-07-03T00:45+01' });
      await insertEvent(pool, { id: '4-july', starts_at: '2027-07-04T00:15+01', ends_at: '2027-07-04T00:45+01' });

      assert.deepEqual(await getEventIds(query), ['3-july']);
    });
  }

  it('filters by forest', async () => {
    await insertEvent(pool);
    await insertEvent(pool, { id: 'parkrun', forest_id: 'wyre' });

    assert.deepEqual(await getEventIds({ forestId: 'wyre' }), ['parkrun']);
  });

  it('filters by category', async () => {
    await insertEvent(pool);
    await insertEvent(pool, { id: 'parkrun', category: 'run' });

    assert.deepEqual(await getEventIds({ category: 'run' }), ['parkrun']);
  });

  it('filters by the distance to the forest', async () => {
    await insertEvent(pool);
    await insertEvent(pool, { id: 'parkrun', forest_id: 'wyre' });

    assert.deepEqual(await getEventIds({ lat: 52.48, lng: -1.9, radiusKm: 50 }), ['parkrun']);
  });

  it('pages through simultaneous events by id', async () => {
    for (const id of ['d', 'b', 'e', 'a', 'c']) {
      await insertEvent(pool, { id });
    }

    assert.deepEqual(await getEventIds({ limit: 2, offset: 2 }), ['c', 'd']);
  });

  it('returns 50 events by default', async () => {
    await Promise.all(Array.from({ length: 51 }, (_, index) => insertEvent(pool, { id: `event-${index}` })));

    assert.equal((await getEventIds()).length, 50);
  });

  for (const [query, detail] of [
    ['limit=201', 'Invalid parameter limit 201: must be <= 200.'],
    ['to=2027-02-30', 'Invalid parameter to "2027-02-30": no such date or time exists.'],
    ['from=2027-03-08&to=2027-03-01', 'Parameter to "2027-03-01" is before from "2027-03-08".'],
    ['radiusKm=50', 'Parameter lat is missing: a point needs lat and lng.']
  ]) {
    it(`answers 400 to ?${query}`, async () => {
      await api.get(`/events?${query}`).expect(400, { title: 'Bad Request', status: 400, detail });
    });
  }
});
