import i18next from 'i18next';

import { joinDetails } from 'helpers/format';
import { getTree, TREES } from 'helpers/treeCatalog';
import { formatUkInstant } from 'helpers/ukTime';

// Widespread and easy to recognise, so that a beginner's next search succeeds.
const BEGINNER_TREE_IDS = ['english-oak', 'silver-birch', 'beech', 'scots-pine', 'sycamore', 'ash', 'hazel', 'holly'];

/** Returns a tree that is not in `foundTreeIds`, or undefined when all are. */
export function getSuggestedTree(foundTreeIds) {
  return [...BEGINNER_TREE_IDS.map(getTree), ...TREES].find(tree => !foundTreeIds.has(tree.id));
}

export function formatSightingDate(seenAt) {
  return formatUkInstant(seenAt, 'd MMMM yyyy');
}

/** Notes are omitted, because a child may have written something private in them. */
export function formatShareMessage(sightings, forestNamesById) {
  const speciesCount = new Set(sightings.map(sighting => sighting.treeId)).size;
  const lines = sightings.map(({ treeId, forestId, seenAt }) =>
    joinDetails([getTree(treeId).commonName, forestNamesById.get(forestId), formatSightingDate(seenAt)])
  );

  return [i18next.t('sightings.shareHeading', { speciesCount, treeCount: TREES.length }), '', ...lines].join('\n');
}
