import { lightenColor } from '../../common/color.mjs';
import { PROFILES, SOLID, STEM } from '../parts/index.mjs';

export function createFoliageMaterial(color) {
  return { colors: [color, lightenColor(color, 0.14)], gloss: 0.35, outline: 0.28 };
}

export function createNeedle({ color, ...shape }) {
  return { ...SOLID, profile: PROFILES.needle, thickness: 9, ...shape, material: createFoliageMaterial(color) };
}

/**
 * Returns a cord of overlapping scale leaves, in opposite pairs that lie flat unless leafRow says otherwise.
 */
export function createScalyShoot({ color, length, leafRow, branchRows = [] }) {
  const material = createFoliageMaterial(color);
  const leaf = { ...SOLID, profile: PROFILES.spindle, heading: 17, length: 40, width: 16, material };
  const row = {
    count: Math.round(length / 21),
    from: 0,
    perNode: 2,
    isFlat: true,
    tipScale: 0.75,
    part: leaf,
    ...leafRow
  };

  return { ...STEM, length, width: 15, material, rows: [row, ...branchRows] };
}
