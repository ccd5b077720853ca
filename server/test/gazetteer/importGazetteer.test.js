import assert from 'node:assert/strict';
import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { beforeEach, describe, it } from 'node:test';

import { importGazetteer } from '../../src/gazetteer/importGazetteer.js';
import { searchPlaces } from '../../src/places/searchPlaces.js';
import { setUpStorage } from '../helpers/api.js';
import { lockTable, waitForBlockedStatement } from '../helpers/locks.js';
import { buildCodePointRow, buildOpenNamesRow } from '../helpers/ordnanceSurvey.js';

const SCOTLAND = 'S92000003';

const { pool } = await setUpStorage();
let sourceDirectory;

beforeEach(async testContext => {
  await pool.query('TRUNCATE settlements, postcode_districts, postcodes, excluded_postcodes');
  sourceDirectory = await fs.mkdtemp(path.join(os.tmpdir(), 'spinney-gazetteer-'));
  testContext.after(() => fs.rm(sourceDirectory, { recursive: true }));
});

async function importRows(rows, encoding = 'utf8') {
  await fs.mkdir(path.join(sourceDirectory, 'Data'), { recursive: true });
  await fs.writeFile(path.join(sourceDirectory, 'Data', 'rows.csv'), rows.join('\r\n'), encoding);

  return importGazetteer({ pool, sourcePaths: [sourceDirectory] });
}

async function searchLabels(searchText) {
  return (await searchPlaces(pool, searchText)).map(({ name, county }) => [name, county].filter(Boolean).join(', '));
}

describe('the bundled files', () => {
  it('give the same gazetteer when imported twice', async () => {
    await importGazetteer({ pool });

    assert.deepEqual(await importGazetteer({ pool }), { settlementCount: 4473, districtCount: 2098, postcodeCount: 0 });
  });

  it('do not move a district that was centred on its postcodes', async () => {
    await importRows([buildCodePointRow()]);

    await importGazetteer({ pool });

    assert.deepEqual(await searchPlaces(pool, 'LA22'), [
      { name: 'LA22', county: 'Ambleside', lat: 54.4314, lng: -2.9621, kind: 'district', isFuzzyMatch: false }
    ]);
  });
});

describe('Code-Point Open', () => {
  it('converts eastings and northings to WGS84', async () => {
    // Without the change of datum, the result would be 52.6576, 1.718.
    await importRows([buildCodePointRow({ easting: 651_410, northing: 313_177 })]);

    const [{ lat, lng }] = await searchPlaces(pool, 'LA22 9DB');

    assert.deepEqual([lat.toFixed(4), lng.toFixed(3)], ['52.6580', '1.716']);
  });

  it('reads postcodes that are padded or squeezed to seven characters', async () => {
    await importRows([buildCodePointRow({ postcode: 'B1  1AA' }), buildCodePointRow({ postcode: 'LA229DB' })]);

    assert.deepEqual([await searchLabels('B1 1AA'), await searchLabels('LA22 9DB')], [['B1 1AA'], ['LA22 9DB']]);
  });

  for (const [description, row] of [
    ['a postcode at 0,0', buildCodePointRow({ easting: 0, northing: 0 })],
    ['a Scottish postcode', buildCodePointRow({ postcode: 'EH1 1AA', country: SCOTLAND })],
    ["the download's column names", '\uFEFFPC,PQ,EA,NO,CY,RH,LH,CC,DC,WC']
  ]) {
    it(`skips ${description}`, async () => {
      assert.deepEqual(await importRows([row]), { settlementCount: 0, districtCount: 0, postcodeCount: 0 });
    });
  }

  it('finds only the English postcodes of a district that crosses the border', async () => {
    await importRows([
      buildCodePointRow({ postcode: 'TD12 4UU' }),
      buildCodePointRow({ postcode: 'TD12 4AA', country: SCOTLAND })
    ]);

    assert.deepEqual([await searchLabels('TD12 4UU'), await searchLabels('TD12 4AA')], [['TD12 4UU'], []]);
  });

  it('keeps the last position of a postcode that appears more than once', async () => {
    await importRows([buildCodePointRow({ northing: 100_000 })]);

    await importRows([buildCodePointRow({ northing: 200_000 }), buildCodePointRow()]);

    assert.equal((await searchPlaces(pool, 'LA22 9DB'))[0].lat.toFixed(2), '54.43');
  });
});

describe('OS Open Names', () => {
  it('adds a hamlet with its county', async () => {
    await importRows([buildOpenNamesRow({ name: 'Clappersgate', localType: 'Hamlet' })]);

    assert.deepEqual(await searchLabels('clappers'), ['Clappersgate, Westmorland and Furness']);
  });

  it('uses the metropolitan district where there is no county', async () => {
    await importRows([buildOpenNamesRow({ name: 'Haigh', district: 'Wigan', county: '' })]);

    assert.deepEqual(await searchLabels('haigh'), ['Haigh, Wigan']);
  });

  it('adds its postcodes', async () => {
    await importRows([buildOpenNamesRow({ name: 'LA22 9DB', type: 'other', localType: 'Postcode' })]);

    assert.deepEqual(await searchLabels('LA22 9DB'), ['LA22 9DB']);
  });

  for (const [description, fields] of [
    ['a road', { type: 'transportNetwork', localType: 'Named Road' }],
    ['a Welsh town', { country: 'Wales' }]
  ]) {
    it(`skips ${description}`, async () => {
      assert.equal((await importRows([buildOpenNamesRow(fields)])).settlementCount, 0);
    });
  }

  it('lists a bundled town once, before a distant hamlet of the same name', async () => {
    await importGazetteer({ pool });

    await importRows([
      buildOpenNamesRow({ name: 'Ambleside' }),
      buildOpenNamesRow({ id: 'osgb2', name: 'Ambleside', localType: 'Hamlet', northing: 130_000, county: 'Somerset' })
    ]);

    assert.deepEqual(await searchLabels('Ambleside'), ['Ambleside, Cumbria', 'Ambleside, Somerset']);
  });
});

describe('an invalid source', () => {
  for (const [description, row, expectedMessage] of [
    ['degrees', buildCodePointRow({ easting: 54.4316, northing: 0.9622 }), 'easting "54.4316" and northing "0.9622"'],
    ['a malformed postcode', buildCodePointRow({ postcode: 'LA22' }), '"LA22" is not a postcode'],
    ['an unknown country', buildCodePointRow({ country: 'GB' }), 'country "GB" is not one of'],
    ['other columns', 'LA22 9DB,54.43,-2.96', 'expected 10 comma-separated columns'],
    ['Latin-1 text', buildOpenNamesRow({ name: 'Café End' }), '"Caf\uFFFD End, Westmorland and Furness" is not UTF-8'],
    ['a missing id', buildOpenNamesRow({ id: '' }), 'ID "" and NAME1 "Ambleside"'],
    ['an oversized row', 'x'.repeat(20_000), 'Max Record Size']
  ]) {
    it(`is refused by file and row for ${description}`, async () => {
      await assert.rejects(
        importRows([buildCodePointRow(), row], 'latin1'),
        new RegExp(`rows.csv row 2: ${expectedMessage}`)
      );
    });
  }

  it('changes nothing', async () => {
    await assert.rejects(importRows([...Array(1500).fill(buildCodePointRow()), 'truncated']));

    assert.deepEqual(await searchLabels('LA22 9DB'), []);
  });

  it('is refused when a file is empty', async () => {
    await assert.rejects(importRows([]), /rows.csv is empty/);
  });

  it('is refused when the directory has no CSV file', async () => {
    await assert.rejects(importGazetteer({ pool, sourcePaths: [sourceDirectory] }), /Unzip a download first/);
  });
});

describe('search during an import', () => {
  it('answers from the previous gazetteer', async testContext => {
    await importRows([buildCodePointRow()]);
    // The import writes this table last, so it stops with every other change made but uncommitted.
    const releaseLock = await lockTable(testContext, pool, 'excluded_postcodes', 'SHARE');
    const pendingImport = importRows([buildCodePointRow({ northing: 100_000 })]);
    await waitForBlockedStatement(pool);

    const [place] = await searchPlaces(pool, 'LA22 9DB');
    await releaseLock();
    await pendingImport;

    assert.equal(place.lat.toFixed(2), '54.43');
  });
});
