import pick from 'lodash/pick.js';

import { indexRecords } from './records.js';

/** Gives each row a value for the columns that its file leaves out: the stored record's value, or else a blank. */
export function completeRows({ table, rows }, storedContent) {
  for (const row of rows) {
    const [storedValues] = table.toRowValues(storedContent[table.name].get(row.values.id) ?? []);

    row.values = { ...table.blankValues, ...storedValues, ...row.values };
  }
}

/** Returns the content as it will be after the import. */
export function mergeContent(storedContent, files, shouldPrune) {
  const content = { ...storedContent };

  for (const { table, rows } of files) {
    const keptEntries = shouldPrune ? [] : storedContent[table.name];
    const records = rows.flatMap(row => table.toRecords(row.values)).map(record => pick(record, table.recordColumns));

    content[table.name] = new Map([...keptEntries, ...indexRecords(table, records)]);
  }

  return content;
}
