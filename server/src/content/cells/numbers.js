import { InputError } from '../problems.js';

const NUMBER_PATTERN = /^[+-]?(?:\d+(?:\.\d*)?|\.\d+)(?:e[+-]?\d+)?$/i;
const THOUSANDS_PATTERN = /^([1-9]\d{0,2})([.,])(\d{3})$/;

function parseNumber(text, unit) {
  const numberText = text.replace(/^[−–]/, '-').replace(',', '.');
  if (!NUMBER_PATTERN.test(numberText)) {
    throw new InputError(`is not a number; write ${unit} in digits, with no unit or thousands separator`);
  }

  // Adding 0 turns -0 into 0, which is what the database returns.
  return Number(numberText) + 0;
}

function limitRange(value, { min, max, unit }) {
  if (value < min || value > max) {
    throw new InputError(`is not between ${min} and ${max} ${unit}`);
  }

  return value;
}

// No coordinate reaches 1,000, so either separator is a decimal separator.
function createCoordinateCell(maxDegrees) {
  const range = { min: -maxDegrees, max: maxDegrees, unit: 'decimal degrees' };

  return { parse: text => limitRange(parseNumber(text, range.unit), range), format: String };
}

export const latitudeCell = createCoordinateCell(90);
export const longitudeCell = createCoordinateCell(180);

function rejectAmbiguousSeparator(text, decimalSeparator) {
  const [, leadingDigits, separator, trailingDigits] = THOUSANDS_PATTERN.exec(text) ?? [];

  if (separator && separator !== decimalSeparator) {
    throw new InputError(
      `is ambiguous, because "${separator}" may separate thousands in this file; ` +
        `write ${leadingDigits}${decimalSeparator}${trailingDigits} or ${leadingDigits}${trailingDigits}`
    );
  }
}

export function createQuantityCell({ isInteger = false, ...range }) {
  return {
    parse(text, { decimalSeparator }) {
      rejectAmbiguousSeparator(text, decimalSeparator);

      const value = parseNumber(text, range.unit);
      if (isInteger && !Number.isInteger(value)) {
        throw new InputError(`is not a whole number of ${range.unit}; write it with no decimal or thousands separator`);
      }

      return limitRange(value, range);
    },
    format: String
  };
}
