import { escapeText, unescapeText } from '../csv/textEscape.js';
import { InputError } from '../problems.js';

/**
 * @typedef {object} CellType
 * @property {(text: string, options: { decimalSeparator: string }) => unknown} parse Throws InputError.
 * @property {(value: unknown) => string} [format] The inverse of `parse`. The default writes the value as text.
 * @property {unknown} [blankValue] The value of a blank cell. The default is null.
 */

const SPREADSHEET_ERROR_PATTERN = /^#(?:N\/A|NAME\?|(?:REF|VALUE|NUM|NULL|ERROR|SPILL|DIV\/0)!|#{2,})$/;
const CORRUPT_CHARACTER_PATTERN = /(?![\t\n])[\p{Cc}\uFFFD]/u;

function cleanText(text) {
  return text
    .normalize('NFC')
    .replace(/\r\n?|\v/g, '\n')
    .replace(/[\u00A0\u202F]/g, ' ')
    .trim();
}

export function parseCell(cellText, cellType, { isRequired = false, decimalSeparator = '.' } = {}) {
  const text = unescapeText(cleanText(cellText));

  if (text === '' && isRequired) {
    throw new InputError('is blank and is required');
  }
  if (text === '') {
    return getBlankValue(cellType);
  }
  if (SPREADSHEET_ERROR_PATTERN.test(text)) {
    throw new InputError('is a spreadsheet error; correct the formula or type the value');
  }
  if (CORRUPT_CHARACTER_PATTERN.test(text)) {
    throw new InputError('holds a control character or a corrupt character; retype it');
  }

  return cellType.parse(text, { decimalSeparator });
}

export function formatCell(value, { format = escapeText }) {
  return value === null ? '' : format(value);
}

export function getBlankValue(cellType) {
  return cellType.blankValue ?? null;
}
