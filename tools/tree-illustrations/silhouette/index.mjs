import { listKeyIllustrations, listSpeciesIllustrations } from '../common/species.mjs';
import { buildConicalTree } from './conicalTree.mjs';
import broad from './species/broad.mjs';
import conical from './species/conical.mjs';
import evergreen from './species/evergreen.mjs';
import shrubs from './species/shrubs.mjs';
import small from './species/small.mjs';
import tall from './species/tall.mjs';
import waterside from './species/waterside.mjs';
import { buildSpreadingTree } from './spreadingTree.mjs';
import { drawTree } from './tree.mjs';

// Twigs and foliage compress poorly, and their detail hides the artefacts of a lower quality.
const ENCODING = { quality: 52, alphaQuality: 15 };

const WINTER_TREE = {
  crown: { width: 900, base: 330, widestAt: 580, irregularity: 0 },
  trunk: { width: 105, forksAt: 280, endsAt: 520 },
  branches: { twigWidth: 6.5, crookedness: 0.32, angle: 40, arch: 0.12 },
  clumps: { radius: 92, twigCount: 4 },
  bark: { color: '#A88660', twigColor: '#A88660' },
  foliage: { density: 0 }
};

function drawSpreadingTree(context, tree, random) {
  drawTree(context, tree, buildSpreadingTree(tree, random), random);
}

function drawConicalTree(context, tree, random) {
  drawTree(context, tree, buildConicalTree(tree, random), random);
}

export default [
  ...listSpeciesIllustrations(
    'silhouette',
    { ...broad, ...tall, ...waterside, ...small, ...shrubs, ...evergreen },
    drawSpreadingTree
  ),
  ...listSpeciesIllustrations('silhouette', conical, drawConicalTree),
  ...listKeyIllustrations({ 'no-leaves': WINTER_TREE }, drawSpreadingTree)
].map(illustration => ({ ...illustration, ...ENCODING }));
