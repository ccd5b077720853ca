import { createListCell, flagCell, normaliseKeyword } from '../cells/keywords.js';
import { idCell, lineCell, paragraphsCell } from '../cells/text.js';
import { describeCell, InputError } from '../problems.js';
import { defineTable } from './defineTable.js';

export const TRAIT_COLUMNS = [
  'leaf_type',
  'leaf_shape',
  'leaf_edge',
  'arrangement',
  'bark',
  'fruit',
  'bud_arrangement',
  'bud'
];

const LEAF_TYPES = ['needle', 'broad'];

// The app owns the key's options, so its tests check that the key has one for every value.
const traitCell = createListCell({
  parse(text) {
    const value = normaliseKeyword(text).replaceAll('_', '-');
    if (!/^[a-z][a-z0-9-]{0,39}$/.test(value)) {
      throw new InputError('is not the value of an option in the tree key');
    }

    return value;
  }
});

const columns = {
  id: idCell,
  common_name: lineCell,
  latin_name: lineCell,
  ...Object.fromEntries(TRAIT_COLUMNS.map(columnName => [columnName, traitCell])),
  is_native: flagCell,
  hazard: paragraphsCell,
  identification_hint: paragraphsCell,
  similar_species: createListCell(idCell),
  facts: paragraphsCell
};

const plainColumns = Object.keys(columns).filter(columnName => !TRAIT_COLUMNS.includes(columnName));

export const treesTable = defineTable({
  name: 'trees',
  columns,
  requiredColumns: ['id', 'common_name', 'latin_name', 'leaf_type', 'facts'],
  recordColumns: [...plainColumns, 'leaf_type', 'traits'],

  toRecords(values) {
    const traits = Object.fromEntries(TRAIT_COLUMNS.map(columnName => [columnName, values[columnName]]));

    return [{ ...values, leaf_type: values.leaf_type?.[0], traits }];
  },

  toRowValues: records => records.map(record => ({ ...record, ...record.traits })),

  checkRow(row, errors) {
    if (row.values.leaf_type && !LEAF_TYPES.includes(row.values.leaf_type[0])) {
      errors.add(row, `${describeCell(row, 'leaf_type')} does not start with ${LEAF_TYPES.join(' or ')}`);
    }
  }
});
