import { group } from 'd3-array';

/**
 * @typedef {Record<string, Map<string, object[]>>} Content Each table's records by key. A key has one record,
 * except in opening_rules, where a forest's id is the key of all its rules.
 */

/** Groups records by key in a canonical order without duplicates, so that equal content compares and hashes equally. */
export function indexRecords(table, records) {
  const recordsByKey = group(records, record => record[table.keyColumn]);

  for (const [key, keyRecords] of recordsByKey) {
    if (keyRecords.length > 1) {
      const distinctJson = new Set(keyRecords.map(record => JSON.stringify(record)));
      recordsByKey.set(
        key,
        [...distinctJson].sort().map(json => JSON.parse(json))
      );
    }
  }

  return recordsByKey;
}

export function listRecords(recordsByKey) {
  return [...recordsByKey.values()].flat();
}

/** Returns the id of the forest that a record of a versioned table belongs to. */
export function getForestId(record) {
  return record.forest_id ?? record.id;
}
