import { darkenColor } from '../../common/color.mjs';
import { BLADE, PROFILES, WHORL } from '../parts/index.mjs';

/**
 * Returns the five dried sepals at the tip of an apple, haw or rowan berry. pitch opens them from 0 to over 90 degrees.
 */
export function createCalyx({ length, pitch, color = '#3A281E' }) {
  const sepal = {
    ...BLADE,
    profile: PROFILES.teardrop,
    length,
    width: length * 0.62,
    pitch,
    material: { colors: [darkenColor(color, 0.5), color] }
  };

  return { ...WHORL, y: 1, count: 5, disorder: 7, part: sepal };
}
