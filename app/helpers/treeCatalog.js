import sortBy from 'lodash/sortBy';

import keyQuestions from 'assets/trees/keyQuestions.json';
import trees from 'assets/trees/trees.json';
import { getTypicalOptions } from 'helpers/treeKey';

export const TREES = sortBy(trees, tree => tree.commonName.toLowerCase());
export const KEY_QUESTIONS = keyQuestions;
export const IMAGE_KINDS = ['leaf', 'bark', 'fruit', 'silhouette'];

const TREES_BY_ID = new Map(trees.map(tree => [tree.id, tree]));
const IMAGE_KINDS_BY_TRAIT = { leafShape: 'leaf', bark: 'bark', fruit: 'fruit' };

export function getTree(treeId) {
  return TREES_BY_ID.get(treeId);
}

/** Returns the trees whose common or Latin name contains every word of `searchText`. */
export function findTreesByName(searchText) {
  const searchWords = searchText.toLowerCase().split(/[\s-]+/);

  return TREES.filter(tree => {
    const names = `${tree.commonName} ${tree.latinName}`.toLowerCase();

    return searchWords.every(word => names.includes(word));
  });
}

/** Returns `{ trait, label, imageUrl }` for each trait of `tree`, with its own illustration where one shows the trait. */
export function getTreeFeatures(tree) {
  return getTypicalOptions(tree, KEY_QUESTIONS).map(({ trait, option }) => ({
    trait,
    label: option.label,
    imageUrl: tree.imageUrls[IMAGE_KINDS_BY_TRAIT[trait]] ?? option.imageUrl
  }));
}

/** An editor marks the most serious hazards by starting their text with "Poisonous" or "Very poisonous". */
export function isPoisonous(tree) {
  return /^(very )?poisonous/i.test(tree.hazard ?? '');
}
