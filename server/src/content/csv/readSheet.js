import { CsvError, parse } from 'csv-parse/sync';

import { findKeyword } from '../cells/keywords.js';
import { readInputFile } from '../inputFiles.js';
import { MAX_CSV_BYTES, MAX_CSV_ROW_COUNT } from '../limits.js';
import { InputError } from '../problems.js';

const DELIMITERS = [',', ';', '\t'];
const HEADER_SEARCH_ROW_COUNT = 20;
const MIN_HEADER_MATCH_COUNT = 2;
const PARSE_OPTIONS = { record_delimiter: ['\r\n', '\n', '\r'], relax_column_count: true, trim: true };

function decodeText(bytes) {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new InputError(
      'is not UTF-8 text; in Excel save it as "CSV UTF-8", and in Numbers export it with the encoding "Unicode (UTF-8)"'
    );
  }
}

function parseRows(text, options) {
  try {
    return parse(text, { ...PARSE_OPTIONS, ...options });
  } catch (error) {
    if (!(error instanceof CsvError)) {
      throw error;
    }

    throw new InputError(
      `has a misplaced quotation mark in row ${error.records + 1}; enclose the cell in quotation marks and double any inside it`
    );
  }
}

function isHeader(cells, columnNames) {
  return cells.filter(cell => findKeyword(cell, columnNames)).length >= MIN_HEADER_MATCH_COUNT;
}

// The header decides the delimiter, because a title row or decimal commas mislead a count of characters.
function findDelimiter(text, columnNames) {
  const lines = text.split(/\r\n|\n|\r/, HEADER_SEARCH_ROW_COUNT).map(line => line.replaceAll('"', ''));

  return DELIMITERS.find(delimiter => lines.some(line => isHeader(line.split(delimiter), columnNames)));
}

/**
 * Reads a CSV file as a spreadsheet saves it. Each row is `{ rowNumber, cells }`, numbered as the spreadsheet
 * shows it. The header is the first row that holds some of `columnNames`. Blank rows are dropped.
 */
export async function readSheet(path, columnNames) {
  const text = decodeText(await readInputFile(path, MAX_CSV_BYTES));
  const delimiter = findDelimiter(text, columnNames);

  const records = delimiter ? parseRows(text, { delimiter, to: MAX_CSV_ROW_COUNT + 1 }) : [];
  if (records.length > MAX_CSV_ROW_COUNT) {
    throw new InputError(`has more than the limit of ${MAX_CSV_ROW_COUNT} rows, counting blank ones`);
  }

  const rows = records
    .map((cells, index) => ({ rowNumber: index + 1, cells }))
    .filter(({ cells }) => cells.some(cell => cell.trim()));
  const headerIndex = rows.findIndex(({ cells }) => isHeader(cells, columnNames));
  if (headerIndex === -1) {
    throw new InputError(
      `has no header in its first ${HEADER_SEARCH_ROW_COUNT} rows; the columns are ${columnNames.join(', ')}`
    );
  }

  return {
    titleRows: rows.slice(0, headerIndex),
    header: rows[headerIndex],
    dataRows: rows.slice(headerIndex + 1),
    decimalSeparator: delimiter === ';' ? ',' : '.'
  };
}
