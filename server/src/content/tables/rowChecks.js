import { describeCell } from '../problems.js';

const ENGLAND_BOUNDS = { north: 55.9, south: 49.8, east: 1.8, west: -6.5 };

export function isInsideBounds(lat, lng, { north, south, east, west }) {
  return lat >= south && lat <= north && lng >= west && lng <= east;
}

/** Returns whether every one of the columns holds a value that is neither blank nor invalid. */
export function hasValues(row, columnNames) {
  return columnNames.every(columnName => row.values[columnName] != null);
}

export function checkAllOrNone(row, columnNames, errors) {
  const blankNames = columnNames.filter(columnName => row.values[columnName] === null);

  if (blankNames.length > 0 && blankNames.length < columnNames.length) {
    errors.add(row, `${blankNames[0]} is blank; fill in all or none of ${columnNames.join(', ')}`);
  }
}

export function checkPosition(row, [latColumn, lngColumn], errors) {
  const { [latColumn]: lat, [lngColumn]: lng } = row.values;
  if (!hasValues(row, [latColumn, lngColumn]) || isInsideBounds(lat, lng, ENGLAND_BOUNDS)) {
    return;
  }

  const reason = isInsideBounds(lng, lat, ENGLAND_BOUNDS)
    ? 'are swapped'
    : 'are outside England; a longitude west of Greenwich is negative';
  errors.add(row, `${describeCell(row, latColumn)} and ${describeCell(row, lngColumn)} ${reason}`);
}

export function checkTimeOrder(row, [startColumn, endColumn], errors) {
  const { [startColumn]: start, [endColumn]: end } = row.values;

  if (hasValues(row, [startColumn, endColumn]) && end <= start) {
    const relation = end < start ? 'is before' : 'is the same as';
    errors.add(row, `${describeCell(row, endColumn)} ${relation} ${describeCell(row, startColumn)}`);
  }
}
