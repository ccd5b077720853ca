import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { FORESTS_CSV, setUpContentStore } from '../helpers/content.js';

const HOURS_HEADER = 'forest_id,days,opens,closes';
const TRAILS_HEADER = 'id,forest_id,name,grade,length_km';
const BASE_FILES = {
  'forests.csv': FORESTS_CSV,
  'opening_hours.csv': [HOURS_HEADER, 'dalby,Sat-Sun,08:00,20:00', 'grizedale,Sun,dawn,dusk'],
  'trails.csv': [TRAILS_HEADER, 'ellerburn,dalby,Ellerburn,easy,2.8', 'crag,grizedale,Carron Crag,moderate,5']
};

const store = await setUpContentStore();

async function selectIds(tableName) {
  return (await store.selectRows(`SELECT id FROM ${tableName} ORDER BY id`)).map(row => row.id);
}

/** Imports BASE_FILES and then `files`, and returns the ids of the forests whose version the second import changed. */
async function getChangedVersionIds(files, options) {
  const versionsSql = 'SELECT id, content_version FROM forests ORDER BY id';

  await store.importFiles(BASE_FILES);
  const before = await store.selectRows(versionsSql);
  await store.importFiles(files, options);
  const after = await store.selectRows(versionsSql);

  return after.filter((row, index) => row.content_version !== before[index].content_version).map(row => row.id);
}

describe('an import', () => {
  it('derives a slug from the forest name', async () => {
    await store.importFiles({ 'forests.csv': ['id,name,lat,lng', 'F1,Abbot’s Wood & Café,50.84,0.21'] });

    assert.deepEqual(await store.selectRows('SELECT id, slug FROM forests'), [{ id: 'F1', slug: 'abbots-wood-cafe' }]);
  });

  it('keeps records that the file leaves out', async () => {
    await store.importFiles(BASE_FILES);

    await store.importFiles({ 'trails.csv': [TRAILS_HEADER] });

    assert.deepEqual(await selectIds('trails'), ['crag', 'ellerburn']);
  });

  for (const [title, secondFile, options, expectedRegion] of [
    ['keeps the value of a column that the file leaves out', FORESTS_CSV.slice(0, 2), {}, 'Yorkshire'],
    ['keeps the value of an absent column when pruning', FORESTS_CSV.slice(0, 2), { shouldPrune: true }, 'Yorkshire'],
    ['clears the value of a blank cell', ['id,name,lat,lng,region', 'dalby,Dalby,54.28,-0.69,'], {}, null]
  ]) {
    it(title, async () => {
      await store.importFiles({ 'forests.csv': ['id,name,lat,lng,region', 'dalby,Dalby,54.28,-0.69,Yorkshire'] });

      await store.importFiles({ 'forests.csv': secondFile }, options);

      assert.deepEqual(await store.selectRows('SELECT region FROM forests'), [{ region: expectedRegion }]);
    });
  }

  it('replaces the opening rules of only the forests in the file', async () => {
    await store.importFiles(BASE_FILES);

    await store.importFiles({ 'opening_hours.csv': [HOURS_HEADER, 'dalby,Mon,09:00,17:00'] });

    assert.deepEqual(await store.selectRows('SELECT forest_id, day_of_week, opens FROM opening_rules ORDER BY 1'), [
      { forest_id: 'dalby', day_of_week: 1, opens: '09:00' },
      { forest_id: 'grizedale', day_of_week: 0, opens: 'dawn' }
    ]);
  });

  it('stores nothing when one row of another file is invalid', async () => {
    await store.getImportProblems({ ...BASE_FILES, 'trails.csv': [TRAILS_HEADER, 'crag,grizedale,Crag,steep,5'] });

    assert.deepEqual(await selectIds('forests'), []);
  });

  it('stores nothing when the database rejects the last table', async testContext => {
    await store.pool.query('ALTER TABLE trails ADD CONSTRAINT reject_all CHECK (false)');
    testContext.after(() => store.pool.query('ALTER TABLE trails DROP CONSTRAINT reject_all'));

    await assert.rejects(store.importFiles(BASE_FILES), /reject_all/);

    assert.deepEqual(await selectIds('forests'), []);
  });

  it('stores nothing in a dry run', async () => {
    await store.importFiles(BASE_FILES, { isDryRun: true });

    assert.deepEqual(await selectIds('forests'), []);
  });

  it('waits for a concurrent import and sees its result', async () => {
    const results = await Promise.all([store.importFiles(BASE_FILES), store.importFiles(BASE_FILES)]);

    assert.deepEqual(results.map(({ changes }) => changes[0].addedKeys.length).sort(), [0, 2]);
  });

  it('increments the revision only when it changes a record', async () => {
    await store.importFiles(BASE_FILES);
    await store.importFiles(BASE_FILES);

    assert.deepEqual(await store.selectRows('SELECT revision FROM content_revision'), [{ revision: 1 }]);
  });
});

describe('pruning', () => {
  it('removes records only from the tables whose file is present', async () => {
    await store.importFiles(BASE_FILES);

    await store.importFiles({ 'trails.csv': BASE_FILES['trails.csv'].slice(0, 2) }, { shouldPrune: true });

    assert.deepEqual([await selectIds('trails'), await selectIds('forests')], [['ellerburn'], ['dalby', 'grizedale']]);
  });

  it('removes a forest together with its records', async () => {
    await store.importFiles(BASE_FILES);
    const dalbyFiles = Object.entries(BASE_FILES).map(([fileName, lines]) => [fileName, lines.slice(0, 2)]);

    await store.importFiles(Object.fromEntries(dalbyFiles), { shouldPrune: true });

    assert.deepEqual(await selectIds('forests'), ['dalby']);
  });

  it('refuses to remove a forest that a record of an absent file uses', async () => {
    await store.importFiles({ 'forests.csv': FORESTS_CSV, 'trails.csv': BASE_FILES['trails.csv'] });

    const problems = await store.getImportProblems({ 'forests.csv': FORESTS_CSV.slice(0, 2) }, { shouldPrune: true });

    assert.match(problems.join('\n'), /^trails.csv: .*forest_id "grizedale".*published record "crag" uses it.*$/);
  });
});

describe('a content version', () => {
  for (const [fileName, ...lines] of [
    ['forests.csv', 'id,name,lat,lng', 'dalby,Dalby Woods,54.28,-0.69'],
    ['opening_hours.csv', HOURS_HEADER, 'dalby,Sat-Sun,08:00,19:00'],
    ['trails.csv', TRAILS_HEADER, 'ellerburn,dalby,Ellerburn,easy,3'],
    ['events.csv', 'id,forest_id,title,category,starts_at,ends_at', 'run,dalby,Run,run,2027-05-01,2027-05-01'],
    ['notices.csv', 'id,forest_id,severity,title,starts_at', 'storm,dalby,closed,Storm,2027-05-01']
  ]) {
    it(`changes for only the forest edited in ${fileName}`, async () => {
      assert.deepEqual(await getChangedVersionIds({ [fileName]: lines }), ['dalby']);
    });
  }

  it('changes when a trail is pruned', async () => {
    const files = { 'trails.csv': BASE_FILES['trails.csv'].slice(0, 2) };

    assert.deepEqual(await getChangedVersionIds(files, { shouldPrune: true }), ['grizedale']);
  });

  it('changes for both forests when a trail moves between them', async () => {
    const files = { 'trails.csv': [TRAILS_HEADER, 'crag,dalby,Carron Crag,moderate,5'] };

    assert.deepEqual(await getChangedVersionIds(files), ['dalby', 'grizedale']);
  });

  it('is unchanged by importing the same files again', async () => {
    assert.deepEqual(await getChangedVersionIds(BASE_FILES), []);
  });

  it('is unchanged by splitting, reordering and respelling opening rules', async () => {
    const files = { 'opening_hours.csv': [HOURS_HEADER, 'dalby,Sunday,8am,8pm', 'dalby,Weekends,8:00,20:00'] };

    assert.deepEqual(await getChangedVersionIds(files), []);
  });

  it('is unchanged by accommodation, which is not part of a download', async () => {
    const lines = [
      'id,type,name,lat,lng,booking_url,forest_id',
      'keldy,cabin,Keldy,54.3,-0.8,https://example.org,dalby'
    ];

    assert.deepEqual(await getChangedVersionIds({ 'accommodation.csv': lines }), []);
  });
});
