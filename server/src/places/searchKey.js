// PostgreSQL's levenshtein() rejects long arguments, and Unicode normalisation can lengthen a text.
const MAX_KEY_LENGTH = 100;

const CANONICAL_WORDS = new Map([
  ['saint', 'st'],
  ['upon', 'on'],
  ['gt', 'great']
]);

/**
 * Reduces a name to lower-case words, so that "St. Mary's" and "saint marys" have the same key.
 */
export function getSearchKey(text) {
  const words = text
    .replace(/['‘’`]/g, '')
    .normalize('NFKD')
    .replace(/\p{Mark}/gu, '')
    .toLowerCase()
    .replaceAll('&', ' and ')
    .match(/[a-z0-9]+/g);

  return (words ?? [])
    .map(word => CANONICAL_WORDS.get(word) ?? word)
    .join(' ')
    .slice(0, MAX_KEY_LENGTH)
    .trim();
}

// An unfinished "sai" has to find "Saint Neots", whose key is "st neots".
function buildPrefixTerm(prefix, weight) {
  const canonicalTerms = [...CANONICAL_WORDS]
    .filter(([word]) => word.startsWith(prefix))
    .map(([, canonicalWord]) => `${canonicalWord}:A`);

  return `(${[`${prefix}:*${weight}`, ...canonicalTerms].join(' | ')})`;
}

/**
 * Builds a PostgreSQL tsquery in which the last word may be unfinished. The first word must be in the name (weight A);
 * the others may also be in the county, as in "richmond yorkshire".
 */
export function buildAllWordsQuery(searchKey) {
  const [firstWord, ...otherWords] = searchKey.split(' ');

  if (otherWords.length === 0) {
    return buildPrefixTerm(firstWord, 'A');
  }

  return [`${firstWord}:A`, ...otherWords.slice(0, -1), buildPrefixTerm(otherWords.at(-1), '')].join(' & ');
}

/**
 * Builds a PostgreSQL tsquery for names that have any word of searchKey.
 */
export function buildAnyWordQuery(searchKey) {
  const nameTerms = searchKey.split(' ').map(word => `${word}:A`);

  return nameTerms.join(' | ');
}
