import assert from 'node:assert/strict';
import { beforeEach, describe, it } from 'node:test';

import { setUpStorage, startApi } from '../helpers/api.js';
import {
  deleteContent,
  getIds,
  insertEvent,
  insertForest,
  insertMediaFile,
  insertNotice,
  insertTrail
} from '../helpers/records.js';

const storage = await setUpStorage();
const { pool } = storage;
let api;

beforeEach(async testContext => {
  await deleteContent(pool);
  await insertForest(pool, { content_version: '3f9a', hashtag: 'DalbyForest', updated_at: '2027-02-01T09:30+01' });
  api = await startApi(testContext, storage);
});

async function getForest() {
  const { body } = await api.get('/forests/dalby').expect(200);

  return body;
}

describe('GET /forests/:forestId', () => {
  it("adds the detail fields to the forest's summary", async () => {
    const { body: summaries } = await api.get('/forests');

    assert.deepEqual(await getForest(), {
      ...summaries[0],
      postcode: null,
      summary: null,
      openingNote: null,
      parkingNote: null,
      hashtag: 'DalbyForest',
      updatedAt: '2027-02-01T08:30:00.000Z',
      contentVersion: '3f9a',
      trails: [],
      events: [],
      notices: [],
      files: []
    });
  });

  it('describes a trail with a georeferenced map', async () => {
    await insertTrail(pool, {
      map_sha256: await insertMediaFile(pool, 'a'),
      map_north: 54.3,
      map_south: 54.2,
      map_east: -0.6,
      map_west: -0.7
    });

    assert.deepEqual((await getForest()).trails, [
      {
        id: 'beck',
        forestId: 'dalby',
        name: 'Beck Trail',
        lengthKm: 3,
        grade: 'easy',
        durationMin: 45,
        description: null,
        surface: null,
        stepFree: null,
        climbMetres: null,
        route: null,
        mapFileUrl: `/media/${'a'.repeat(32)}.jpg`,
        mapWidthPx: 800,
        mapHeightPx: 600,
        mapBounds: { n: 54.3, s: 54.2, e: -0.6, w: -0.7 },
        fileSizeBytes: 1000
      }
    ]);
  });

  it("takes a trail's length and duration from its route when the editor gave none", async () => {
    await insertTrail(pool, {
      length_km: null,
      duration_min: null,
      route_length_km: 6.95,
      estimated_duration_min: 130
    });

    const [{ lengthKm, durationMin }] = (await getForest()).trails;

    assert.deepEqual({ lengthKm, durationMin }, { lengthKm: 6.95, durationMin: 130 });
  });

  it('orders trails by length', async () => {
    await insertTrail(pool, { id: 'long', length_km: 12 });
    await insertTrail(pool, { id: 'short', length_km: 2 });

    assert.deepEqual(getIds((await getForest()).trails), ['short', 'long']);
  });

  it('lists a map that two trails share once in files', async () => {
    const sha256 = await insertMediaFile(pool, 'a');
    await insertTrail(pool, { id: 'red', map_sha256: sha256 });
    await insertTrail(pool, { id: 'blue', map_sha256: sha256 });

    assert.deepEqual((await getForest()).files, [{ url: `/media/${'a'.repeat(32)}.jpg`, sizeBytes: 1000, sha256 }]);
  });

  it('lists the events from now to 60 days ahead', async () => {
    await insertEvent(pool, { id: 'ended', starts_at: '2027-03-01T10:00Z', ends_at: '2027-03-01T11:59Z' });
    await insertEvent(pool, { id: 'running', starts_at: '2027-02-01T10:00Z', ends_at: '2027-03-01T12:01Z' });
    await insertEvent(pool, { id: 'day-60', starts_at: '2027-04-30T11:59Z', ends_at: '2027-04-30T15:00Z' });
    await insertEvent(pool, { id: 'day-61', starts_at: '2027-04-30T12:01Z', ends_at: '2027-04-30T15:00Z' });

    assert.deepEqual(getIds((await getForest()).events), ['running', 'day-60']);
  });

  it('lists the notices that have not ended', async () => {
    await insertTrail(pool);
    await insertNotice(pool, { id: 'ended', ends_at: '2027-02-28T09:00Z' });
    await insertNotice(pool, { id: 'mud', trail_id: 'beck', severity: 'warning', title: 'Deep mud' });

    assert.deepEqual((await getForest()).notices, [
      {
        id: 'mud',
        forestId: 'dalby',
        trailId: 'beck',
        severity: 'warning',
        title: 'Deep mud',
        body: null,
        startsAt: '2027-02-27T09:00:00.000Z',
        endsAt: null
      }
    ]);
  });

  it('answers 404 for an unknown forest', async () => {
    await api
      .get('/forests/wyre')
      .expect(404, { title: 'Not Found', status: 404, detail: 'No forest has the id "wyre".' });
  });
});

describe('GET /version/:forestId', () => {
  it('returns the content version', async () => {
    await api.get('/version/dalby').expect(200, { contentVersion: '3f9a' });
  });

  it('answers 404 for an unknown forest', async () => {
    await api.get('/version/wyre').expect(404);
  });
});
