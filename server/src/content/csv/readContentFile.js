import { basename } from 'node:path';

import { parseCell } from '../cells/cell.js';
import { findKeyword } from '../cells/keywords.js';
import { describeCell, getInputErrorMessage, quoteText } from '../problems.js';
import { readSheet } from './readSheet.js';

const MAX_TITLE_CELL_COUNT = 2;

// Sorting a whole sheet moves records above its header. Skipping them as titles would let --prune delete them.
function checkTitleRows({ titleRows, header, fileName }, errors) {
  for (const { rowNumber, cells } of titleRows) {
    if (cells.filter(Boolean).length > MAX_TITLE_CELL_COUNT) {
      errors.add(
        { fileName, rowNumber },
        `the row is above the header in row ${header.rowNumber}; move it below or delete it`
      );
    }
  }
}

function checkHeader({ header, headerNames, fileName }, table, errors) {
  const location = { fileName, rowNumber: header.rowNumber };
  const columnNames = Object.keys(table.columns);

  for (const [index, name] of headerNames.entries()) {
    if (name && !columnNames.includes(name)) {
      errors.add(
        location,
        `column ${quoteText(header.cells[index])} is unknown; the columns are ${columnNames.join(', ')}`
      );
    } else if (name && headerNames.indexOf(name) < index) {
      errors.add(location, `column ${quoteText(header.cells[index])} appears twice`);
    }
  }

  for (const name of table.requiredColumns.filter(requiredName => !headerNames.includes(requiredName))) {
    errors.add(location, `column ${name} is missing and is required`);
  }
}

function parseRow({ rowNumber, cells }, { headerNames, fileName, decimalSeparator }, table, errors) {
  const values = Object.fromEntries(table.requiredColumns.map(columnName => [columnName, undefined]));
  const row = { fileName, rowNumber, cells: {}, values };

  const unnamedCell = cells.find((cell, index) => cell.trim() && !headerNames[index]);
  if (unnamedCell) {
    errors.add(
      row,
      `${quoteText(unnamedCell)} is in a column without a name; a cell that holds the separator needs quotation marks`
    );
  }

  for (const [columnName, cellType] of Object.entries(table.columns)) {
    const index = headerNames.indexOf(columnName);
    if (index === -1) {
      continue;
    }

    row.cells[columnName] = cells[index] ?? '';
    try {
      const isRequired = table.requiredColumns.includes(columnName);
      row.values[columnName] = parseCell(row.cells[columnName], cellType, { isRequired, decimalSeparator });
    } catch (error) {
      row.values[columnName] = undefined;
      errors.add(row, `${describeCell(row, columnName)} ${getInputErrorMessage(error)}`);
    }
  }

  return row;
}

/**
 * Returns `{ table, rows, hasKeys }`. `hasKeys` is false when the file is unreadable or lacks its key column, so that
 * its ids are unknown. A row holds the editor's text in `cells` and the parsed `values`, both by column name. The
 * value of an invalid cell or a missing required column is undefined, so later checks skip it.
 */
export async function readContentFile(path, table, errors) {
  const fileName = basename(path);
  const columnNames = Object.keys(table.columns);

  try {
    const sheet = await readSheet(path, columnNames);
    const headerNames = sheet.header.cells.map(cell => findKeyword(cell, columnNames) ?? cell.trim());
    const namedSheet = { ...sheet, fileName, headerNames };

    checkTitleRows(namedSheet, errors);
    checkHeader(namedSheet, table, errors);

    return {
      table,
      rows: sheet.dataRows.map(dataRow => parseRow(dataRow, namedSheet, table, errors)),
      hasKeys: headerNames.includes(table.keyColumn)
    };
  } catch (error) {
    errors.add({ fileName }, `the file ${getInputErrorMessage(error)}`);

    return { table, rows: [], hasKeys: false };
  }
}
