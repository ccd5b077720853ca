import { group } from 'd3-array';

import { MAX_OPENING_ROWS_PER_FOREST } from '../limits.js';
import { describeCell } from '../problems.js';

const EARLIEST_DATE = '0000-01-01';
const LATEST_DATE = '9999-12-31';

function getYear(date) {
  return Number(date.slice(0, 4));
}

/** The result is only compared as a string, so 29 February in a common year is harmless. */
export function addYears(date, yearCount) {
  return `${getYear(date) + yearCount}${date.slice(4)}`;
}

function getRangeLengthMs(rule) {
  return Date.parse(rule.valid_to ?? LATEST_DATE) - Date.parse(rule.valid_from ?? EARLIEST_DATE);
}

function isHalfOpen(rule) {
  return Boolean(rule.valid_from) !== Boolean(rule.valid_to);
}

// Of "until June" and "from May", neither is the shorter.
function haveEqualLength(first, second) {
  const areOpposite =
    isHalfOpen(first) && isHalfOpen(second) && Boolean(first.valid_from) !== Boolean(second.valid_from);

  return areOpposite || getRangeLengthMs(first) === getRangeLengthMs(second);
}

function overlapsRange(rule, fromDate, toDate) {
  return (
    (rule.valid_from ?? EARLIEST_DATE) <= (toDate ?? LATEST_DATE) &&
    (fromDate ?? EARLIEST_DATE) <= (rule.valid_to ?? LATEST_DATE)
  );
}

function haveCommonDate(first, second) {
  if (!first.repeats_yearly) {
    return overlapsRange(first, second.valid_from, second.valid_to);
  }

  // A range across New Year can meet the other rule's occurrence in an adjacent year.
  const yearDifference = getYear(first.valid_from) - getYear(second.valid_from);

  return [yearDifference - 1, yearDifference, yearDifference + 1].some(yearCount =>
    overlapsRange(first, addYears(second.valid_from, yearCount), addYears(second.valid_to, yearCount))
  );
}

// The app applies the matching rule with the shortest date range, then a one-off rule before a yearly one.
function areConflicting(first, second) {
  return (
    (first.opens !== second.opens || first.closes !== second.closes) &&
    first.days.some(day => second.days.includes(day)) &&
    first.repeats_yearly === second.repeats_yearly &&
    haveEqualLength(first, second) &&
    haveCommonDate(first, second)
  );
}

function isComparable({ values }) {
  const isUnboundedYearly = values.repeats_yearly && !(values.valid_from && values.valid_to);

  return !Object.values(values).includes(undefined) && !isUnboundedYearly;
}

function checkForestRows(rows, errors) {
  const excessRow = rows[MAX_OPENING_ROWS_PER_FOREST];
  if (excessRow) {
    errors.add(
      excessRow,
      `${describeCell(excessRow, 'forest_id')} has ${rows.length} rows; the limit is ${MAX_OPENING_ROWS_PER_FOREST}`
    );
    return;
  }

  for (const [index, row] of rows.entries()) {
    const earlierRow = rows.slice(0, index).find(({ values }) => areConflicting(values, row.values));

    if (earlierRow) {
      errors.add(
        row,
        `${describeCell(row, 'days')} conflicts with ${describeCell(earlierRow, 'days')} in row ${earlierRow.rowNumber}: ` +
          'the hours differ, the dates overlap and neither date range is shorter'
      );
    }
  }
}

export function checkOpeningConflicts(rows, errors) {
  for (const forestRows of group(rows.filter(isComparable), row => row.values.forest_id).values()) {
    checkForestRows(forestRows, errors);
  }
}
