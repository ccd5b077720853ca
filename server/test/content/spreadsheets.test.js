import assert from 'node:assert/strict';
import fs from 'node:fs/promises';
import path from 'node:path';
import { describe, it } from 'node:test';
import { stringify } from 'csv-stringify/sync';
import fc from 'fast-check';

import { FORESTS_CSV, setUpContentStore } from '../helpers/content.js';

const [HEADER, DALBY_ROW] = FORESTS_CSV;

const store = await setUpContentStore();

const dialect = fc.record({
  bom: fc.boolean(),
  delimiter: fc.constantFrom(',', ';', '\t'),
  quoted: fc.boolean(),
  record_delimiter: fc.constantFrom('\n', '\r\n', '\r')
});

/** Returns an arbitrary CSV text with one record, in any layout, with any of each column's spellings. */
function buildSheetArbitrary(spellingsByColumn) {
  const columns = Object.entries(spellingsByColumn).map(([name, spellings]) =>
    fc.tuple(fc.constantFrom(name, name.toUpperCase(), ` ${name.replaceAll('_', ' ')} `), fc.constantFrom(...spellings))
  );
  const shuffledColumns = fc.tuple(...columns).chain(pairs => fc.shuffledSubarray(pairs, { minLength: pairs.length }));
  const titleRows = fc.subarray([['sep=;'], ['Forests; hours, 2027'], ['', '']]);
  const blankRows = fc.subarray([[''], ['', '', '']]);

  return fc.tuple(shuffledColumns, titleRows, blankRows, dialect).map(([pairs, titles, blanks, options]) => {
    const rows = [...titles, pairs.map(([name]) => name), ...blanks, pairs.map(([, text]) => text), ...blanks];

    return stringify(rows, options);
  });
}

describe('a spreadsheet file', () => {
  it('gives the same records in every layout and spelling', async () => {
    await store.importFiles({
      'forests.csv': ['id,name,lat,lng,facilities', 'dalby,"Dalby, ""the Great""",54.28,-0.69,cafe|play_area'],
      'opening_hours.csv': [
        'forest_id,days,opens,closes,valid_from,valid_to,repeats_yearly',
        'dalby,Mon-Fri,09:00,17:00,2027-03-01,2027-12-25,yes'
      ]
    });
    const files = fc.record({
      'forests.csv': buildSheetArbitrary({
        id: ['dalby', ' dalby '],
        name: ['Dalby, "the Great"'],
        lat: ['54.28', '54,28', '54.280'],
        lng: ['-0.69', '-0,69', '−.69'],
        facilities: ['cafe|play_area', 'Play area, Café']
      }),
      'opening_hours.csv': buildSheetArbitrary({
        forest_id: ['dalby'],
        days: ['Mon-Fri', 'Monday to Friday', 'weekdays'],
        opens: ['09:00', '9:00', '9am', '9:00:00 AM'],
        closes: ['17:00', '5pm', '17:00:00'],
        valid_from: ['2027-03-01', '01/03/2027', '1 Mar 2027'],
        valid_to: ['2027-12-25', '25/12/2027', '25.12.2027'],
        repeats_yearly: ['yes', 'Yes', 'TRUE']
      })
    });

    await fc.assert(
      fc.asyncProperty(files, async variantFiles => {
        await store.importFiles(variantFiles, { shouldPrune: true });

        assert.deepEqual(await store.selectRows('SELECT revision FROM content_revision'), [{ revision: 1 }]);
      }),
      { seed: 2, numRuns: 60 }
    );
  });

  it('may name its columns in camel case or with a unit in brackets', async () => {
    await store.importFiles({
      'forests.csv': FORESTS_CSV,
      'trails.csv': ['ID,forestId,Name,Grade,Length (km)', 'beck,dalby,Beck,easy,3']
    });

    assert.deepEqual(await store.selectRows('SELECT forest_id, length_km FROM trails'), [
      { forest_id: 'dalby', length_km: 3 }
    ]);
  });

  it('is found whatever the letter case of its name', async () => {
    const { changes } = await store.importFiles({ 'Forests.CSV': FORESTS_CSV });

    assert.deepEqual(changes[0].addedKeys, ['dalby', 'grizedale']);
  });

  it('is ignored with a warning when its name is unknown', async () => {
    const { warnings } = await store.importFiles({ 'forests.csv': FORESTS_CSV, 'notice.csv': 'id' });

    assert.match(warnings[0], /^notice.csv: the file is ignored/);
  });

  it('is ignored with a warning when it was not saved as CSV', async () => {
    const { warnings } = await store.importFiles({
      'forests.csv': FORESTS_CSV,
      'forests.xlsx': '',
      'notices.xlsx': ''
    });

    assert.deepEqual(warnings, ['notices.xlsx: the file is ignored; save it as notices.csv in the format "CSV UTF-8"']);
  });

  it('counts a cell with a line break as one row', async () => {
    const problems = await store.getImportProblems({ 'forests.csv': [HEADER, 'a,"Two\nlines",54,-1', 'b,,54,-1'] });

    assert.deepEqual(problems, ['forests.csv row 3: name is blank and is required']);
  });

  for (const [description, data, expectedPattern] of [
    [
      'Windows-1252 text',
      Buffer.from(`${HEADER}\na,Café,54,-1`, 'latin1'),
      /not UTF-8 text; in Excel save it as "CSV UTF-8"/
    ],
    ['UTF-16 text', Buffer.from(`\uFEFF${HEADER}`, 'utf16le'), /not UTF-8 text/],
    ['no content', '', /has no header/],
    ['an unknown column', [`${HEADER},Sumary`], /row 1: column "Sumary" is unknown/],
    ['a repeated column', [`${HEADER},Name`], /row 1: column "Name" appears twice/],
    ['a missing required column', ['id,name,lat'], /row 1: column lng is missing/],
    ['a record above the header', [DALBY_ROW, HEADER], /row 1: the row is above the header in row 2/],
    ['more cells than columns', [HEADER, `${DALBY_ROW},extra`], /row 2: "extra" is in a column without a name/],
    ['an unclosed quotation mark', [HEADER, DALBY_ROW, 'a,"Alice,54,-1'], /misplaced quotation mark in row 3/],
    ['100,001 rows', [HEADER, ...Array(100_000).fill(DALBY_ROW)], /more than the limit of 100000 rows/]
  ]) {
    it(`is refused for ${description}`, async () => {
      await assert.rejects(store.importFiles({ 'forests.csv': data }), expectedPattern);
    });
  }

  it('is refused at over 50 MB', async () => {
    const directory = await store.writeDirectory({ 'forests.csv': FORESTS_CSV });
    await fs.truncate(path.join(directory, 'forests.csv'), 50_000_001);

    await assert.rejects(store.importDirectory(directory), /forests.csv: the file is 50.1 MB; the limit is 50 MB/);
  });

  it('is named when it cannot be read', async () => {
    assert.deepEqual(await store.getImportProblems({ 'forests.csv/Sheet 1.csv': FORESTS_CSV }), [
      'forests.csv: the file is not a regular file'
    ]);
  });

  it('is required in the content directory', async () => {
    await assert.rejects(store.importFiles({ 'forests.xlsx': '' }), /has no content file/);
  });
});
