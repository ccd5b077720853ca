import fc from 'fast-check';
import { countGraphemes } from 'unicode-segmenter/grapheme';

import { limitNote } from 'helpers/sightingNote';

const FAMILY_EMOJI = '👨‍👩‍👧';

it('accepts 280 characters', () => {
  expect(limitNote('a'.repeat(280), '')).toBe('a'.repeat(280));
});

it('drops the 281st character', () => {
  expect(limitNote(`${'a'.repeat(280)}b`, 'a'.repeat(280))).toBe('a'.repeat(280));
});

it('keeps a joined emoji whole as the 280th character', () => {
  expect(limitNote(`${'a'.repeat(279)}${FAMILY_EMOJI}b`, '')).toBe(`${'a'.repeat(279)}${FAMILY_EMOJI}`);
});

it('keeps the end of a full note when a character is typed at its start', () => {
  const fullNote = `${'a'.repeat(277)}end`;

  expect(limitNote(`b${fullNote}`, fullNote)).toBe(fullNote);
});

it('truncates text pasted in the middle of a note', () => {
  expect(limitNote(`(${'a'.repeat(500)})`, '()')).toBe(`(${'a'.repeat(278)})`);
});

it('returns at most 280 characters for any insertion', () => {
  const buildText = maxLength => fc.string({ unit: 'grapheme', maxLength, size: 'max' });

  fc.assert(
    fc.property(buildText(140), buildText(300), buildText(140), (prefix, insertion, suffix) => {
      expect(countGraphemes(limitNote(prefix + insertion + suffix, prefix + suffix))).toBeLessThanOrEqual(280);
    }),
    { seed: 1 }
  );
});
