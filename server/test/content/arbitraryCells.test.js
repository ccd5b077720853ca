import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import fc from 'fast-check';

import { TABLES } from '../../src/content/tables/index.js';
import { FORESTS_CSV, setUpContentStore } from '../helpers/content.js';

const store = await setUpContentStore();

describe('any cell text', () => {
  const validCells = {
    id: 'dalby',
    forest_id: 'dalby',
    name: 'Dalby',
    lat: '54',
    lng: '-1',
    days: 'Mon',
    opens: '9am',
    closes: '5pm',
    grade: 'easy',
    length_km: '2',
    title: 'Run',
    category: 'run',
    starts_at: '2027-01-01',
    ends_at: '2027-01-02',
    severity: 'info',
    type: 'cabin',
    booking_url: 'https://example.org',
    common_name: 'Yew',
    latin_name: 'Taxus',
    leaf_type: 'needle',
    facts: 'Old'
  };
  const cellText = fc.constantFrom(
    '',
    '|',
    '?',
    '\0',
    '0',
    '-1',
    '54',
    '1e999',
    'yes',
    'dusk',
    '24:00',
    '29/02/2028',
    '.',
    'forests.csv',
    'constructor'
  );

  for (const table of TABLES) {
    it(`in ${table.fileName} is imported or reported, and never crashes the import`, async () => {
      const columnNames = Object.keys(table.columns);
      const replacements = fc.dictionary(fc.constantFrom(...columnNames), cellText, { minKeys: 1, maxKeys: 3 });
      const headers = fc.subarray(columnNames, { minLength: columnNames.length - 1 });

      await fc.assert(
        fc.asyncProperty(replacements, headers, async (cells, header) => {
          const row = header.map(columnName => cells[columnName] ?? validCells[columnName]);
          const files = { 'forests.csv': FORESTS_CSV, [table.fileName]: [header.join(), row.join()] };

          await store.importFiles(files).catch(error => assert.equal(error.name, 'ContentError', error.stack));
        }),
        { seed: 4, numRuns: 50 }
      );
    });
  }
});
