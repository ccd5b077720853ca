import { splitGraphemes } from 'unicode-segmenter/grapheme';

/** In grapheme clusters, so that an emoji or an accented letter counts once. */
export const MAX_NOTE_LENGTH = 280;

function getCommonPrefixLength(first, second) {
  const mismatchIndex = first.findIndex((grapheme, index) => grapheme !== second[index]);

  return mismatchIndex === -1 ? first.length : mismatchIndex;
}

/**
 * Limits `editedNote` to MAX_NOTE_LENGTH. The excess is removed from the inserted text,
 * so that typing in the middle of a full note does not delete the end of `previousNote`.
 */
export function limitNote(editedNote, previousNote) {
  const edited = [...splitGraphemes(editedNote)];

  if (edited.length <= MAX_NOTE_LENGTH) {
    return editedNote;
  }

  const previous = [...splitGraphemes(previousNote)];
  const previousAfterPrefix = previous.slice(getCommonPrefixLength(previous, edited));
  const suffixLength = getCommonPrefixLength(previousAfterPrefix.reverse(), [...edited].reverse());

  return [...edited.slice(0, MAX_NOTE_LENGTH - suffixLength), ...edited.slice(edited.length - suffixLength)].join('');
}
