import evergreen from '../../leaf/species/evergreen.mjs';
import lobed from '../../leaf/species/lobed.mjs';
import narrow from '../../leaf/species/narrow.mjs';
import oval from '../../leaf/species/oval.mjs';
import palmate from '../../leaf/species/palmate.mjs';
import rounded from '../../leaf/species/rounded.mjs';
import sprigs from '../../leaf/species/sprigs.mjs';

const SIMPLE_LEAVES = { ...evergreen, ...lobed, ...narrow, ...oval, ...palmate, ...rounded };

function buildLeaf({ scene, origin }, { speciesId, heading, length, isUnderside }) {
  const leaf = SIMPLE_LEAVES[speciesId] ?? sprigs[speciesId].leaf;

  scene.leaves.push({ leaf, placement: { x: origin.x, y: -origin.y, heading, length, isUnderside } });
}

/**
 * The leaf of speciesId, as in its leaf picture. heading and length are measured on the page, whatever its parent.
 */
export const LEAF = { build: buildLeaf };
