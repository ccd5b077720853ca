import { group } from 'd3-array';

import { dateCell } from '../cells/dates.js';
import { daysCell } from '../cells/days.js';
import { flagCell } from '../cells/keywords.js';
import { idCell } from '../cells/text.js';
import { closesCell, opensCell } from '../cells/times.js';
import { describeCell } from '../problems.js';
import { defineTable } from './defineTable.js';
import { addYears, checkOpeningConflicts } from './openingConflicts.js';
import { checkTimeOrder, hasValues } from './rowChecks.js';

const TIME_COLUMNS = ['opens', 'closes'];
const DATE_COLUMNS = ['valid_from', 'valid_to'];
const SCHEDULE_COLUMNS = [...DATE_COLUMNS, 'repeats_yearly', ...TIME_COLUMNS, 'closed'];

// The sun rises before this time all year in England.
const LATEST_DAWN = '09:00';

function checkTimes(row, errors) {
  const { opens, closes, closed } = row.values;

  for (const columnName of TIME_COLUMNS) {
    if (closed === true && row.values[columnName]) {
      errors.add(row, `${describeCell(row, columnName)} must be blank with ${describeCell(row, 'closed')}`);
    }
    if (closed === false && row.values[columnName] === null) {
      errors.add(row, `${columnName} is blank; give a time, or set closed to yes`);
    }
  }

  if (opens === 'dawn' && closes !== 'dusk' && closes < LATEST_DAWN) {
    errors.add(row, `${describeCell(row, 'closes')} can be before dawn; write an afternoon time as 17:00 or 5pm`);
  }
  if (opens !== 'dawn' && closes !== 'dusk') {
    checkTimeOrder(row, TIME_COLUMNS, errors);
  }
}

function checkDates(row, errors) {
  const { valid_from: validFrom, valid_to: validTo, repeats_yearly: repeatsYearly } = row.values;

  if (repeatsYearly && (validFrom === null || validTo === null)) {
    errors.add(row, `${describeCell(row, 'repeats_yearly')} needs both valid_from and valid_to`);
  }
  if (!hasValues(row, DATE_COLUMNS)) {
    return;
  }

  const [fromCell, toCell] = DATE_COLUMNS.map(columnName => describeCell(row, columnName));
  if (validTo < validFrom) {
    errors.add(row, `${toCell} is before ${fromCell}; a range across New Year ends in the following year`);
  }
  if (repeatsYearly && validTo >= addYears(validFrom, 1)) {
    errors.add(row, `${toCell} is a year or more after ${fromCell}, so the rule cannot repeat yearly`);
  }
}

export const openingRulesTable = defineTable({
  name: 'opening_rules',
  fileName: 'opening_hours.csv',
  label: 'opening hours (by forest)',
  keyColumn: 'forest_id',
  columns: {
    forest_id: idCell,
    days: daysCell,
    opens: opensCell,
    closes: closesCell,
    valid_from: dateCell,
    valid_to: dateCell,
    repeats_yearly: flagCell,
    closed: flagCell
  },
  requiredColumns: ['forest_id', 'days'],
  recordColumns: ['forest_id', ...SCHEDULE_COLUMNS, 'day_of_week'],
  toRecords: ({ days = [], ...rule }) => days.map(dayOfWeek => ({ ...rule, day_of_week: dayOfWeek })),

  toRowValues(records) {
    const recordsBySchedule = group(records, record => SCHEDULE_COLUMNS.map(name => record[name]).join());

    return [...recordsBySchedule.values()].map(rules => ({ ...rules[0], days: rules.map(rule => rule.day_of_week) }));
  },

  checkRow(row, errors) {
    checkTimes(row, errors);
    checkDates(row, errors);
  },

  checkRows: checkOpeningConflicts
});
