import { getTree, TREES } from 'helpers/treeCatalog';

const WINTER_MONTH_INDEXES = [11, 0, 1];

function countSpecies(sightings, predicate = () => true) {
  return new Set(sightings.map(sighting => getTree(sighting.treeId)).filter(predicate)).size;
}

function countSpeciesInGenus(sightings, genus) {
  return countSpecies(sightings, tree => tree.latinName.startsWith(`${genus} `));
}

function countForests(sightings) {
  return new Set(sightings.map(sighting => sighting.forestId).filter(Boolean)).size;
}

function countWinterSpecies(sightings) {
  // UK time equals UTC throughout these months.
  return countSpecies(sightings.filter(({ seenAt }) => WINTER_MONTH_INDEXES.includes(new Date(seenAt).getUTCMonth())));
}

const ACHIEVEMENTS = [
  { id: 'firstSpecies', targetCount: 1, getCount: countSpecies },
  { id: 'fiveSpecies', targetCount: 5, getCount: countSpecies },
  { id: 'oaks', targetCount: 3, getCount: sightings => countSpeciesInGenus(sightings, 'Quercus') },
  { id: 'maples', targetCount: 3, getCount: sightings => countSpeciesInGenus(sightings, 'Acer') },
  {
    id: 'conifers',
    targetCount: 5,
    getCount: sightings => countSpecies(sightings, tree => tree.leafType === 'needle')
  },
  { id: 'winter', targetCount: 3, getCount: countWinterSpecies },
  { id: 'forests', targetCount: 3, getCount: countForests },
  { id: 'natives', targetCount: 20, getCount: sightings => countSpecies(sightings, tree => tree.isNative) },
  { id: 'allSpecies', targetCount: TREES.length, getCount: countSpecies }
];

/** Returns `{ id, count, targetCount, isEarned }` for every achievement. The screens call them badges. */
export function getAchievements(sightings) {
  return ACHIEVEMENTS.map(({ id, targetCount, getCount }) => {
    const count = Math.min(getCount(sightings), targetCount);

    return { id, count, targetCount, isEarned: count === targetCount };
  });
}

/** Returns the achievements that would not be earned without `sighting`, which is one of `sightings`. */
export function getAchievementsEarnedBy(sighting, sightings) {
  const previousAchievements = getAchievements(sightings.filter(({ id }) => id !== sighting.id));

  return getAchievements(sightings).filter(({ isEarned }, index) => isEarned && !previousAchievements[index].isEarned);
}
