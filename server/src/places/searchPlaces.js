import { fix as fixPostcode, match as matchPostcodes, parse as parsePostcode } from 'postcode';

import {
  isPostcodeExcluded,
  selectDistrict,
  selectDistrictsByPrefix,
  selectPostcode,
  selectSettlements,
  selectSettlementsInText,
  selectSimilarSettlements
} from './queries.js';
import { getSearchKey } from './searchKey.js';

const MIN_KEY_LENGTH = 2;
const COUNTRY_SUFFIX_PATTERN = /( (england|uk|united kingdom))+$/;
const UNFINISHED_POSTCODE_PATTERN = /(?:^| )(?<outcode>[A-Z]{1,2}\d[A-Z\d]?)(?<incodePrefix> ?\d[A-Z]?)?$/;

async function searchFullPostcode(pool, { postcode, outcode, district }) {
  const exactMatches = await selectPostcode(pool, postcode);

  if (exactMatches.length > 0) {
    return exactMatches;
  }

  if (await isPostcodeExcluded(pool, postcode)) {
    return [];
  }

  // The two differ in central London, where the outcode W1C is part of the district W1.
  return selectDistrict(pool, [outcode, district]);
}

async function searchPostcodes(pool, text) {
  // This precedes fixPostcode(), which would read the unfinished "CA10 1A" as a mistyped "CA1 0IA".
  const { outcode, incodePrefix } = UNFINISHED_POSTCODE_PATTERN.exec(text)?.groups ?? {};

  if (outcode) {
    return incodePrefix ? selectDistrict(pool, [outcode]) : selectDistrictsByPrefix(pool, outcode);
  }

  const [postcode] = matchPostcodes(fixPostcode(text));

  return postcode ? searchFullPostcode(pool, parsePostcode(postcode)) : [];
}

async function searchSettlements(pool, searchKey) {
  for (const selectMatches of [selectSettlements, selectSimilarSettlements, selectSettlementsInText]) {
    const settlements = await selectMatches(pool, searchKey);

    if (settlements.length > 0) {
      return settlements;
    }
  }

  return [];
}

/**
 * Returns the places in England that best match what a visitor typed.
 */
export async function searchPlaces(pool, searchText) {
  const searchKey = getSearchKey(searchText).replace(COUNTRY_SUFFIX_PATTERN, '');

  if (searchKey.length < MIN_KEY_LENGTH) {
    return [];
  }

  // No settlement has a digit in its name. Without this condition, fixPostcode() would turn "Poole" into "P0 0LE".
  if (/\d/.test(searchKey)) {
    return searchPostcodes(pool, searchKey.toUpperCase());
  }

  return searchSettlements(pool, searchKey);
}
