import { getAchievements, getAchievementsEarnedBy } from 'helpers/achievements';
import { TREES } from 'helpers/treeCatalog';

function buildSightings(...overridesList) {
  return overridesList.map((overrides, id) => ({
    id,
    treeId: 'yew',
    forestId: null,
    seenAt: '2027-06-01T10:00:00Z',
    ...overrides
  }));
}

function getCount(achievementId, sightings) {
  return getAchievements(sightings).find(({ id }) => id === achievementId).count;
}

it('counts a species once however often it is seen', () => {
  expect(getCount('fiveSpecies', buildSightings({ treeId: 'ash' }, { treeId: 'ash' }, { treeId: 'box' }))).toBe(2);
});

it('counts only the genus Quercus as oaks', () => {
  expect(getCount('oaks', buildSightings({ treeId: 'holm-oak' }, { treeId: 'beech' }))).toBe(1);
});

it('does not count a sighting without a forest as a forest', () => {
  expect(getCount('forests', buildSightings({ forestId: 'kielder' }, { forestId: null }))).toBe(1);
});

it.each([
  ['2026-11-30T23:59:00Z', 0],
  ['2026-12-01T00:00:00Z', 1],
  ['2027-02-28T23:59:00Z', 1],
  ['2027-03-01T00:00:00Z', 0]
])('counts a sighting at %s as %i winter species', (seenAt, expectedCount) => {
  expect(getCount('winter', buildSightings({ seenAt }))).toBe(expectedCount);
});

it('can earn every achievement with the bundled species', () => {
  const sightings = TREES.map(({ id }) => ({ treeId: id, forestId: `${id}-wood`, seenAt: '2027-01-09T10:00:00Z' }));

  expect(getAchievements(sightings).filter(({ isEarned }) => !isEarned)).toEqual([]);
});

it('attributes to a sighting only the achievement that it completes', () => {
  const sightings = buildSightings({ treeId: 'red-oak' }, { treeId: 'holm-oak' }, { treeId: 'turkey-oak' });

  expect(getAchievementsEarnedBy(sightings[2], sightings)).toMatchObject([{ id: 'oaks' }]);
});
