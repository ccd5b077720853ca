import deburr from 'lodash/deburr';
import sortBy from 'lodash/sortBy';

import { isForestOpen } from 'helpers/openingHours';

export const OPEN_NOW_FILTER = 'open_now';

function splitWords(text) {
  return (
    deburr(text)
      .toLowerCase()
      .replace(/['’]/g, '')
      .match(/[a-z0-9]+/g) ?? []
  );
}

/** Returns the forests in whose name each word of `searchText` starts a word. Names that start with it come first. */
export function findForestsByName(forests, searchText) {
  const searchWords = splitWords(searchText);
  if (searchWords.length === 0) {
    return [];
  }

  const matches = forests.filter(forest => {
    const nameWords = splitWords(forest.name);

    return searchWords.every(searchWord => nameWords.some(nameWord => nameWord.startsWith(searchWord)));
  });

  return sortBy(matches, [forest => !splitWords(forest.name)[0].startsWith(searchWords[0]), 'name']);
}

/** Each of `filters` is a facility or OPEN_NOW_FILTER. */
export function matchesForestFilters(forest, filters, now) {
  const hasFacilities = filters.every(filter => filter === OPEN_NOW_FILTER || forest.facilities.includes(filter));

  return hasFacilities && (!filters.includes(OPEN_NOW_FILTER) || isForestOpen(forest, now));
}
