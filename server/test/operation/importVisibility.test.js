import assert from 'node:assert/strict';
import { beforeEach, describe, it } from 'node:test';

import { startApi } from '../helpers/api.js';
import { setUpContentStore } from '../helpers/content.js';
import { lockTable, waitForBlockedStatement } from '../helpers/locks.js';

const store = await setUpContentStore();
let api;

// Gives the forest, its trail and its event the same name, so that a response that mixes two imports shows it.
function importRecordsNamed(name) {
  return store.importFiles({
    'forests.csv': `id,name,lat,lng\ndalby,${name},54.28,-0.69`,
    'trails.csv': `id,forest_id,name,grade,length_km\nbeck,dalby,${name},easy,3`,
    'events.csv': `id,forest_id,title,category,starts_at,ends_at\nowl,dalby,${name},walk,2027-03-02 18:00,2027-03-02 20:00`
  });
}

async function getNames() {
  const { body } = await api.get('/forests/dalby').expect(200);

  return [body.name, body.trails[0].name, body.events[0].title];
}

describe('a content import', () => {
  beforeEach(async testContext => {
    await importRecordsNamed('Old');
    api = await startApi(testContext, store);
  });

  it('is invisible until it commits', async testContext => {
    // The import's last statement updates this table.
    const releaseLock = await lockTable(testContext, store.pool, 'content_revision', 'SHARE');
    const pendingImport = importRecordsNamed('New');
    await waitForBlockedStatement(store.pool);

    const names = await getNames();
    await releaseLock();
    await pendingImport;

    assert.deepEqual(names, ['Old', 'Old', 'Old']);
  });

  it('replaces a cached response within 2 s', async () => {
    await getNames();

    await importRecordsNamed('New');
    api.advanceClock(2000);

    assert.deepEqual(await getNames(), ['New', 'New', 'New']);
  });

  it('is never mixed with the previous one in a response', async () => {
    let isImporting = true;

    async function importRepeatedly() {
      for (let index = 0; index < 15; index++) {
        await importRecordsNamed(`Version ${index}`);
      }
    }

    async function readRepeatedly() {
      while (isImporting) {
        api.advanceClock(61_000);
        assert.equal(new Set(await getNames()).size, 1);
      }
    }

    await Promise.all([importRepeatedly().finally(() => (isImporting = false)), readRepeatedly()]);
  });
});
