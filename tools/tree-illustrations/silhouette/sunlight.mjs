import { getDotProduct } from '../common/vector.mjs';

// An orthonormal basis: the direction of the sun, at the top left behind the viewer, and two axes across its rays.
const TO_SUN = { x: -0.42, y: -0.7, z: 0.578 };
const ACROSS_RAYS = { x: 0.809, y: 0, z: 0.588 };
const ABOVE_RAYS = { x: -0.412, y: 0.714, z: 0.566 };

const SHADOW_CELL_SIZE = 13;
const LEAF_OPACITY = 0.42;

/**
 * Returns the leaves, each with a brightness from 0 to about 1 that allows for the shade of those nearer the sun.
 */
export function lightLeaves(leaves) {
  const sunlightByCell = new Map();
  const getCellIndex = (leaf, axis) => Math.round(getDotProduct(leaf, axis) / SHADOW_CELL_SIZE);

  return leaves
    .toSorted((first, second) => getDotProduct(second, TO_SUN) - getDotProduct(first, TO_SUN))
    .map(leaf => {
      const cell = `${getCellIndex(leaf, ACROSS_RAYS)}/${getCellIndex(leaf, ABOVE_RAYS)}`;
      const sunlight = sunlightByCell.get(cell) ?? 1;
      const facing = (1 + getDotProduct(leaf.normal, TO_SUN)) / 2;
      sunlightByCell.set(cell, sunlight * Math.exp((-LEAF_OPACITY * leaf.length * leaf.width) / SHADOW_CELL_SIZE ** 2));

      return { ...leaf, brightness: (0.3 + 0.7 * sunlight ** 0.7) * (0.16 + 0.9 * facing ** 1.3) };
    });
}
