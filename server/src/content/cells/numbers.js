import { MAX_TRAIL_DURATION_MIN, MAX_TRAIL_LENGTH_KM, MIN_TRAIL_LENGTH_KM } from '../limits.js';
import { InputError } from '../problems.js';

const NUMBER_PATTERN = /^[+-]?(?:\d+(?:\.\d*)?|\.\d+)(?:e[+-]?\d+)?$/i;
const THOUSANDS_PATTERN = /^([1-9]\d{0,2})([.,])(\d{3})$/;

function parseNumber(text, unit) {
  const numberText = text.replace(/^[−–]/, '-').replace(',', '.');
  if (!NUMBER_PATTERN.test(numberText)) {
    throw new InputError(`is not a number of ${unit}; write it in digits, with no thousands separator`);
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
      `is ambiguous, because "${separator}" may separate thousands or decimals; ` +
        `write ${leadingDigits}${trailingDigits}, or use this file's decimal separator "${decimalSeparator}"`
    );
  }
}

/** `unitPattern` matches the column's own unit, which an editor may type after the number. */
function createQuantityCell({ unitPattern, isInteger = false, ...range }) {
  return {
    parse(text, { decimalSeparator }) {
      const numberText = text.replace(unitPattern, '');
      rejectAmbiguousSeparator(numberText, decimalSeparator);

      const value = parseNumber(numberText, range.unit);
      if (isInteger && !Number.isInteger(value)) {
        throw new InputError(`is not a whole number of ${range.unit}; write it with no decimal or thousands separator`);
      }

      return limitRange(value, range);
    },
    format: String
  };
}

export const lengthKmCell = createQuantityCell({
  min: MIN_TRAIL_LENGTH_KM,
  max: MAX_TRAIL_LENGTH_KM,
  unit: 'kilometres',
  unitPattern: / ?km$/i
});

export const durationMinCell = createQuantityCell({
  min: 1,
  max: MAX_TRAIL_DURATION_MIN,
  unit: 'minutes',
  unitPattern: / ?min(?:ute)?s?$/i,
  isInteger: true
});
