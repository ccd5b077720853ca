import fc from 'fast-check';

import { isPoisonous } from 'helpers/treeCatalog';

import { runTreeKey } from '../../../test/runTreeKey';
import images from './images';
import questions from './keyQuestions.json';
import trees from './trees.json';

const NOT_SURE = null;

const deciduousTrees = trees.filter(tree => tree.traitVariants.leafType?.includes('none'));

function getListedValues(tree, trait) {
  return [tree.traits[trait], ...(tree.traitVariants[trait] ?? [])];
}

function buildAnswersArbitrary(tree) {
  const valueEntries = Object.keys(tree.traits).map(trait => [
    trait,
    fc.constantFrom(...getListedValues(tree, trait), NOT_SURE)
  ]);

  return fc.record({ treeId: fc.constant(tree.id), valuesByTrait: fc.record(Object.fromEntries(valueEntries)) });
}

function getResultIds(valuesByTrait) {
  return runTreeKey(trees, questions, valuesByTrait).candidates.map(tree => tree.id);
}

describe.each([
  { season: 'in leaf', targetTrees: trees, overrides: {} },
  { season: 'in winter', targetTrees: deciduousTrees, overrides: { leafType: 'none' } }
])('the key $season', ({ targetTrees, overrides }) => {
  it.each(targetTrees)('ends with $id among at most three results', tree => {
    const resultIds = getResultIds({ ...tree.traits, ...overrides });

    expect(resultIds).toContain(tree.id);
    expect(resultIds.length).toBeLessThanOrEqual(3);
  });

  it('offers every tree its typical answer to each question', () => {
    const answers = targetTrees.flatMap(tree => runTreeKey(trees, questions, { ...tree.traits, ...overrides }).answers);

    expect(answers.filter(answer => answer.value === NOT_SURE)).toEqual([]);
  });
});

describe('the key', () => {
  it('keeps the tree for any mix of its variants and "Not sure"', () => {
    const answersArbitrary = fc.oneof(...trees.map(buildAnswersArbitrary));

    fc.assert(
      fc.property(answersArbitrary, ({ treeId, valuesByTrait }) => {
        expect(getResultIds(valuesByTrait)).toContain(treeId);
      }),
      { seed: 1, numRuns: 3000 }
    );
  });

  it.each([
    ['broad', ['leafType', 'leafShape', 'leafEdge', 'arrangement', 'bark', 'fruit']],
    ['needle', ['leafType', 'leafShape', 'leafEdge', 'arrangement', 'bark', 'fruit']],
    ['none', ['leafType', 'budArrangement', 'bud', 'bark', 'fruit', 'leafShape']]
  ])('asks the traits in order for leaf type "%s"', (leafType, expectedTraits) => {
    const { answers } = runTreeKey(trees, questions, { leafType });

    expect(answers.map(answer => answer.trait)).toEqual(expectedTraits);
  });

  it('has an option for every listed value', () => {
    const optionKeys = questions.flatMap(({ trait, options }) => options.map(({ value }) => `${trait}=${value}`));
    const listedKeys = trees.flatMap(tree =>
      Object.keys(tree.traits).flatMap(trait => getListedValues(tree, trait).map(value => `${trait}=${value}`))
    );

    expect(listedKeys.filter(key => !optionKeys.includes(key))).toEqual([]);
  });

  it('has a bundled image for every option', () => {
    const imageUrls = questions.flatMap(question => question.options.map(option => option.imageUrl));

    expect(imageUrls.filter(imageUrl => !images[imageUrl])).toEqual([]);
  });
});

describe('the species', () => {
  it('number 60', () => {
    expect(trees).toHaveLength(60);
  });

  it('have a bundled image for every image URL', () => {
    const imageUrls = trees.flatMap(tree => Object.values(tree.imageUrls));

    expect(imageUrls.filter(imageUrl => !images[imageUrl])).toEqual([]);
  });

  it.each([
    'yew',
    'laburnum',
    'holly',
    'spindle',
    'box',
    'cherry-laurel',
    'alder-buckthorn',
    'horse-chestnut',
    'elder',
    'blackthorn'
  ])('include %s as poisonous', treeId => {
    expect(isPoisonous(trees.find(tree => tree.id === treeId))).toBe(true);
  });

  it('are never described as food', () => {
    const text = trees.flatMap(tree => [tree.facts, tree.identificationHint, tree.hazard]).join(' ');

    expect(text).not.toMatch(/\b(edible|safe|harmless|tasty|delicious|eat|cook\w*|roast\w*|jam|jelly|drink)\b/i);
  });
});
