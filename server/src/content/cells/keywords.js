import { escapeText } from '../csv/textEscape.js';
import { getInputErrorMessage, InputError, quoteText } from '../problems.js';

const TRUE_KEYWORDS = ['yes', 'y', 'true', '1'];
const FALSE_KEYWORDS = ['no', 'n', 'false', '0'];

/** Maps "Play area", "play-area" and "PLAY_AREA" to "play_area", and "Café" to "cafe". */
export function normaliseKeyword(text) {
  return text
    .normalize('NFKD')
    .replace(/\p{M}/gu, '')
    .trim()
    .toLowerCase()
    .replace(/[\s_-]+/g, '_');
}

/** Returns the keyword with the same letters and digits as `text`, so that "Length (km)" finds "length_km". */
export function findKeyword(text, keywords) {
  const removeSeparators = keyword => keyword.replace(/[_().]/g, '');
  const letters = removeSeparators(normaliseKeyword(text));

  return keywords.find(keyword => removeSeparators(keyword) === letters);
}

export function createChoiceCell(choices) {
  return {
    parse(text) {
      const keyword = findKeyword(text, choices);
      if (!keyword) {
        throw new InputError(`is not one of ${choices.join(', ')}`);
      }

      return keyword;
    }
  };
}

export function createListCell(itemCell) {
  function parseItem(itemText) {
    try {
      return itemCell.parse(itemText);
    } catch (error) {
      throw new InputError(`holds ${quoteText(itemText)}, which ${getInputErrorMessage(error)}`);
    }
  }

  return {
    parse(text) {
      const itemTexts = text.split(/[|,;\n]/).map(itemText => itemText.trim());

      return [...new Set(itemTexts.filter(Boolean).map(parseItem))];
    },
    format: items => escapeText(items.join('|')),
    blankValue: []
  };
}

/** A list in the order of `choices`, so that reordering a cell changes no content version. */
export function createChoiceSetCell(choices) {
  const listCell = createListCell(createChoiceCell(choices));

  return {
    ...listCell,
    parse(text) {
      const items = listCell.parse(text);

      return choices.filter(choice => items.includes(choice));
    }
  };
}

/** Yes, no, or unknown when blank. */
export const booleanCell = {
  parse(text) {
    const keyword = normaliseKeyword(text);
    if (!TRUE_KEYWORDS.includes(keyword) && !FALSE_KEYWORDS.includes(keyword)) {
      throw new InputError('is not yes or no');
    }

    return TRUE_KEYWORDS.includes(keyword);
  },
  format: value => (value ? 'yes' : 'no')
};

export const flagCell = { ...booleanCell, blankValue: false };
