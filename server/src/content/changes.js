import { isDeepStrictEqual } from 'node:util';
import { group } from 'd3-array';

import { hashBytes } from './mediaStore.js';
import { getForestId, listRecords } from './records.js';
import { VERSIONED_TABLES } from './tables/index.js';

const CONTENT_VERSION_LENGTH = 16;

function listChangedColumns(table, storedRecords, records) {
  const getColumn = (keyRecords, columnName) => table.toRowValues(keyRecords).map(values => values[columnName]);

  return Object.keys(table.columns).filter(
    columnName => !isDeepStrictEqual(getColumn(storedRecords, columnName), getColumn(records, columnName))
  );
}

/** Returns the keys of one table that an import adds, changes and removes. */
export function diffTable(table, storedContent, content) {
  const before = storedContent[table.name];
  const after = content[table.name];
  const changedKeys = [...after.keys()].filter(
    key => before.has(key) && !isDeepStrictEqual(before.get(key), after.get(key))
  );

  return {
    table,
    addedKeys: [...after.keys()].filter(key => !before.has(key)),
    changedKeys,
    changedColumnsByKey: new Map(
      changedKeys.map(key => [key, listChangedColumns(table, before.get(key), after.get(key))])
    ),
    removedKeys: [...before.keys()].filter(key => !after.has(key))
  };
}

export function listAffectedKeys({ addedKeys, changedKeys, removedKeys }) {
  return [...addedKeys, ...changedKeys, ...removedKeys];
}

// A record that moves between forests changes both, so its stored and new forms are both read.
function findAffectedForestIds(changes, storedContent, content) {
  const forestIds = new Set();

  for (const change of changes.filter(({ table }) => VERSIONED_TABLES.includes(table))) {
    for (const key of listAffectedKeys(change)) {
      const records = [storedContent, content].flatMap(snapshot => snapshot[change.table.name].get(key) ?? []);
      records.forEach(record => forestIds.add(getForestId(record)));
    }
  }

  return forestIds;
}

function hashRecords(records) {
  const sortedJson = records.map(record => JSON.stringify(record)).sort();

  return hashBytes(sortedJson.join('\n')).slice(0, CONTENT_VERSION_LENGTH);
}

/**
 * Returns the new content version of each forest that `changes` affect. A version is a hash of the content, so
 * restoring an export into another database makes no visitor's download stale.
 */
export function getContentVersions(changes, storedContent, content) {
  const forestIds = findAffectedForestIds(changes, storedContent, content);
  const records = VERSIONED_TABLES.flatMap(table => listRecords(content[table.name]));
  const recordsByForestId = group(
    records.filter(record => forestIds.has(getForestId(record))),
    getForestId
  );

  return new Map([...recordsByForestId].map(([forestId, forestRecords]) => [forestId, hashRecords(forestRecords)]));
}
