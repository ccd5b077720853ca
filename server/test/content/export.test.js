import assert from 'node:assert/strict';
import fs from 'node:fs/promises';
import path from 'node:path';
import { describe, it } from 'node:test';
import { stringify } from 'csv-stringify/sync';
import fc from 'fast-check';

import { exportContent } from '../../src/content/exportContent.js';
import { exportTrees } from '../../src/content/exportTrees.js';
import { selectContentSnapshot } from '../../src/content/queries.js';
import { setUpContentStore } from '../helpers/content.js';
import { buildGpxTrack, createImage } from '../helpers/mediaFiles.js';

const ALL_FILES = {
  'forests.csv': ['id,name,lat,lng,facilities,hero_image', 'dalby,Dalby,54.28,-0.69,parking|cafe,lake.png'],
  'opening_hours.csv': [
    'forest_id,days,opens,closes,valid_from,valid_to,repeats_yearly,closed',
    'dalby,Mon-Fri,dawn,24:00',
    'dalby,Daily,,,25/12/2027,25/12/2027,yes,yes'
  ],
  'trails.csv': ['id,forest_id,name,grade,step_free,map_file,gpx_file', 'loop,dalby,Loop,easy,no,lake.png,loop.gpx'],
  'events.csv': [
    'id,forest_id,title,category,starts_at,ends_at',
    'stars,dalby,Stars,nature,30/10/2027 9pm,31/10/2027 01:30 GMT'
  ],
  'notices.csv': ['id,forest_id,severity,title,starts_at,trail_id', 'ice,dalby,warning,Ice,2027-01-01,loop'],
  'accommodation.csv': ['id,type,name,lat,lng,booking_url', 'keldy,cabin,Keldy,54.3,-0.8,https://example.org/keldy'],
  'trees.csv': [
    'id,common_name,latin_name,leaf_type,bud_arrangement,is_native,facts',
    'ash,Ash,Fraxinus excelsior,broad|none,opposite,yes,Its buds are black.'
  ],
  'lake.png': await createImage(40, 20).png().toBuffer(),
  'loop.gpx': buildGpxTrack([
    [-0.69, 54.28],
    [-0.69, 54.29]
  ])
};

const store = await setUpContentStore();

async function exportToNewDirectory(existingFiles = {}) {
  const outputDirectory = await store.writeDirectory(existingFiles);
  await exportContent({ pool: store.pool, outputDirectory, mediaDirectory: store.mediaDirectory });

  return outputDirectory;
}

async function selectContentAndVersions() {
  return [
    await selectContentSnapshot(store.pool),
    await store.selectRows('SELECT content_version FROM forests ORDER BY id')
  ];
}

async function assertExportRestores(files) {
  await store.clearContent();
  await store.importFiles(files);
  const expected = await selectContentAndVersions();
  const directory = await exportToNewDirectory();

  await store.clearContent();
  await store.importDirectory(directory);

  assert.deepEqual(await selectContentAndVersions(), expected);
}

describe('exportContent', () => {
  it('restores every table and content version into an empty store', () => assertExportRestores(ALL_FILES));

  it('restores any text, position and set of days', async () => {
    const fragment = fc.constantFrom(...'=+-@\'",;|\t\n\r 0.a£é🌲', 'TRUE', 'May');
    const text = fc.string({ unit: fragment, maxLength: 8 }).filter(value => value.trim() !== '');
    const forest = fc.record({
      id: fc.constantFrom('dalby', '007', '1-2', '1e5'),
      name: text,
      lat: fc.double({ min: 50, max: 55, noNaN: true }),
      lng: fc.double({ min: -5, max: 1, noNaN: true }),
      summary: text
    });
    const days = fc.subarray(['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'], { minLength: 1 });

    await fc.assert(
      fc.asyncProperty(forest, days, (record, dayNames) =>
        assertExportRestores({
          'forests.csv': stringify([Object.keys(record), Object.values(record)], { quoted: true }),
          'opening_hours.csv': ['forest_id,days,closed', `${record.id},${dayNames.join('|')},yes`]
        })
      ),
      { seed: 3, numRuns: 40 }
    );
  });

  it('writes a file that Excel reads as UTF-8 and that holds no formula', async () => {
    await store.importFiles({
      'accommodation.csv': ['id,type,name,lat,lng,booking_url', '007,cabin,=Café;=1,54.3,-0.8,https://example.org/']
    });

    const directory = await exportToNewDirectory();

    assert.equal(
      await fs.readFile(path.join(directory, 'accommodation.csv'), 'utf8'),
      `\uFEFFid,type,name,lat,lng,booking_url,forest_id\r\n'007,cabin,"'=Café;=1",54.3,-0.8,https://example.org/,\r\n`
    );
  });

  it("writes the editor's original photo", async () => {
    await store.importFiles(ALL_FILES);

    const directory = await exportToNewDirectory();

    assert.deepEqual(await fs.readFile(path.join(directory, 'photos/dalby.png')), ALL_FILES['lake.png']);
  });

  it('refuses a directory that is not empty', async () => {
    await assert.rejects(exportToNewDirectory({ 'forests.csv': 'unpublished edits' }), /is not empty/);
  });
});

describe('exportTrees', () => {
  it('returns each tree with its typical traits, variants and image paths', async () => {
    await store.importFiles({ 'trees.csv': ALL_FILES['trees.csv'] });

    assert.deepEqual(await exportTrees(store.pool), [
      {
        id: 'ash',
        commonName: 'Ash',
        latinName: 'Fraxinus excelsior',
        leafType: 'broad',
        traits: { leafType: 'broad', budArrangement: 'opposite' },
        traitVariants: { leafType: ['none'] },
        imageUrls: {
          leaf: 'trees/ash/leaf.webp',
          bark: 'trees/ash/bark.webp',
          fruit: 'trees/ash/fruit.webp',
          silhouette: 'trees/ash/silhouette.webp'
        },
        facts: 'Its buds are black.',
        hazard: null,
        isNative: true,
        identificationHint: null,
        similarSpecies: []
      }
    ]);
  });
});
