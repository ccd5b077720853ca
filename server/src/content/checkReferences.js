import omit from 'lodash/omit.js';

import { quoteText } from './problems.js';
import { listRecords } from './records.js';
import { TABLES } from './tables/index.js';

/** Describes each reference in `values` to a record that does not exist. An absent table is not checked. */
function findBrokenReferences(values, { forests, trails, trees }) {
  const { forest_id: forestId, trail_id: trailId, similar_species: similarIds = [] } = values;

  if (forests && forestId && !forests.has(forestId)) {
    return [`forest_id "${forestId}" is not the id of a forest`];
  }
  if (trails && forestId && trailId && trails.get(trailId)?.[0].forest_id !== forestId) {
    return [`trail_id "${trailId}" is not the id of a trail in forest "${forestId}"`];
  }

  return similarIds.filter(id => trees && !trees.has(id)).map(id => `similar_species "${id}" is not the id of a tree`);
}

function checkImportedRows(rows, knownContent, errors) {
  for (const row of rows) {
    for (const message of findBrokenReferences(row.values, knownContent)) {
      errors.add(row, `${message}; check its spelling and letter case`);
    }
  }
}

function checkKeptRecords(table, rows, knownContent, errors) {
  const importedKeys = new Set(rows.map(row => row.values[table.keyColumn]));
  const records = listRecords(knownContent[table.name]).filter(record => !importedKeys.has(record[table.keyColumn]));

  for (const record of records) {
    for (const message of findBrokenReferences(record, knownContent)) {
      errors.add(
        table,
        `after this import, ${message}, but the published record ${quoteText(record[table.keyColumn])} uses it; ` +
          'include this file to change or prune that record'
      );
    }
  }
}

export function checkReferences(files, content, errors) {
  // A file without keys is one problem, and every reference to its records would read as another.
  const unknownTableNames = files.filter(file => !file.hasKeys).map(file => file.table.name);
  const knownContent = omit(content, unknownTableNames);

  for (const table of TABLES) {
    const rows = files.find(file => file.table === table)?.rows ?? [];

    checkImportedRows(rows, knownContent, errors);
    if (knownContent[table.name]) {
      checkKeptRecords(table, rows, knownContent, errors);
    }
  }
}
