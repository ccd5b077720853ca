import { createRequire } from 'node:module';

import { runTreeKey } from '../test/runTreeKey.js';

const require = createRequire(import.meta.url);
const trees = require('../app/assets/trees/trees.json');
const questions = require('../app/assets/trees/keyQuestions.json');

function formatMeanAndMaximum(counts) {
  const mean = counts.reduce((sum, count) => sum + count) / counts.length;

  return `${mean.toFixed(1)} / ${Math.max(...counts)}`;
}

/** Runs the key for each of `targetTrees` with its typical values, replaced by `overrides` where given. */
function measureKey(targetTrees, overrides) {
  const runs = targetTrees.map(tree => ({ tree, ...runTreeKey(trees, questions, { ...tree.traits, ...overrides }) }));

  return {
    species: runs.length,
    'questions (mean / worst)': formatMeanAndMaximum(runs.map(run => run.answers.length)),
    'candidates (mean / worst)': formatMeanAndMaximum(runs.map(run => run.candidates.length)),
    'listed in first three': runs.filter(run => run.candidates.slice(0, 3).includes(run.tree)).length
  };
}

const deciduousTrees = trees.filter(tree => tree.traitVariants.leafType?.includes('none'));

console.table({
  'In leaf': measureKey(trees, {}),
  'In leaf, no fruit': measureKey(trees, { fruit: null }),
  Winter: measureKey(deciduousTrees, { leafType: 'none' }),
  'Winter, no fruit': measureKey(deciduousTrees, { leafType: 'none', fruit: null })
});
