import { getBlankValue } from '../cells/cell.js';

/**
 * @typedef {object} Table One content file and the database table that stores it.
 * @property {string} name The database table.
 * @property {Record<string, import('../cells/cell.js').CellType>} columns The CSV columns, in export order.
 * @property {string[]} requiredColumns
 * @property {string} [fileName]
 * @property {string} [label] The name in an import's summary.
 * @property {string} [keyColumn] The records that share a key are added, replaced and removed together.
 * @property {Record<string, object>} [mediaColumns] The media type of each column that names a file.
 * @property {string[]} [derivedColumns] The database columns that `toRecords` adds.
 * @property {string[]} [recordColumns] All the database columns that an import writes.
 * @property {(values: object) => object[]} [toRecords] Converts one row's values to database records. It is also
 *   called for invalid rows, where a value may be undefined.
 * @property {(records: object[]) => object[]} [toRowValues] Converts one key's records back to rows' values.
 * @property {(row: object, errors: object) => void} checkRow Applies the rules between a row's cells.
 * @property {(rows: object[], errors: object) => void} [checkRows] Applies the rules between a file's rows.
 */

/** Fills in the defaults of a Table. */
export function defineTable(definition) {
  const { name, columns, mediaColumns = {}, derivedColumns = [] } = definition;
  const mediaOutputColumns = Object.values(mediaColumns).flatMap(mediaType => mediaType.outputColumns);

  return {
    fileName: `${name}.csv`,
    label: name,
    keyColumn: 'id',
    mediaColumns,
    recordColumns: [...Object.keys(columns), ...mediaOutputColumns, ...derivedColumns],
    blankValues: Object.fromEntries([
      ...Object.entries(columns).map(([columnName, cellType]) => [columnName, getBlankValue(cellType)]),
      ...mediaOutputColumns.map(columnName => [columnName, null])
    ]),
    toRecords: values => [values],
    toRowValues: records => records,
    ...definition
  };
}
