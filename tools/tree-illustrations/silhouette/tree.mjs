import { fillEllipse } from '../common/canvas.mjs';
import { mixColors } from '../common/color.mjs';
import { lightLeaves } from './sunlight.mjs';
import { drawBranch, drawGround, drawTrunk } from './wood.mjs';

const SHADE_COLOR = '#0B2418';
const SUN_COLOR = '#E4F08C';
const TRUNK_DEPTH = 25;

function getLeafColor({ brightness, isAccent }, { color, accentColor, sunColor = SUN_COLOR }) {
  if (isAccent) {
    return mixColors(accentColor, SHADE_COLOR, (1 - brightness) * 0.25);
  }

  if (brightness < 0.5) {
    return mixColors(color, SHADE_COLOR, (0.5 - brightness) * 1.3);
  }

  return mixColors(color, sunColor, (brightness - 0.5) * 0.95);
}

function drawLeaf(context, leaf, foliage) {
  fillEllipse(context, { ...leaf, radiusX: leaf.width / 2, radiusY: leaf.length / 2 }, getLeafColor(leaf, foliage));
}

/**
 * Paints a built tree from back to front. A deciduous tree is in leaf on the left and bare on the right.
 */
export function drawTree(context, tree, { trunk, branches, leaves }, random) {
  const { bark, foliage, crown, isEvergreen } = tree;
  const { lean = 0 } = tree.trunk;
  const visibleLeaves = leaves.filter(leaf => leaf.y < 0 && (isEvergreen || leaf.anchorX < -lean * leaf.y));

  const parts = [
    ...branches.map(branch => ({ z: branch.z, draw: () => drawBranch(context, branch, bark) })),
    ...lightLeaves(visibleLeaves).map(leaf => ({
      z: leaf.z + TRUNK_DEPTH,
      draw: () => drawLeaf(context, leaf, foliage)
    }))
  ];

  if (trunk) {
    parts.push({ z: TRUNK_DEPTH - 1, draw: () => drawTrunk(context, trunk, bark, random) });
  }

  drawGround(context, crown.width);
  parts.sort((first, second) => first.z - second.z).forEach(part => part.draw());
}
