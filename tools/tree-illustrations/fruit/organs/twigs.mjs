import { darkenColor, lightenColor } from '../../common/color.mjs';
import { PROFILES, SOLID, STEM, TUFT } from '../parts/index.mjs';

export const GREEN_STALK = { ...STEM, width: 11, material: { colors: ['#8A8F42', '#8FA548'] } };

export const BROWN_STALK = { ...STEM, width: 11, material: { colors: ['#7C6238', '#96804A'] } };

export const RED_STALK = { ...STEM, width: 10, material: { colors: ['#8C4A35', '#A8473C'] } };

export const DOWN = { ...TUFT, pitch: 55, length: 13, width: 1, opacity: 0.55, colors: ['#F1EEDC', '#CFCBB4'] };

export function createTwig(color) {
  const patterns = [
    { type: 'blotches', color: lightenColor(color, 0.3), size: 90, opacity: 0.4 },
    { type: 'streaks', color: darkenColor(color, 0.5), count: 16, opacity: 0.45 },
    { type: 'speckles', color: lightenColor(color, 0.6), size: 20, coverage: 0.12, opacity: 0.7 }
  ];

  return { ...STEM, width: 28, material: { colors: [color], patterns } };
}

export function createBud({ colors, marginColor, gloss = 0.3, sheen, scaleCount, ...shape }) {
  const patterns = [
    { type: 'streaks', color: darkenColor(colors[0], 0.35), count: 40, opacity: 0.35 },
    { type: 'band', color: marginColor, to: 0.1, softness: 0.06 }
  ];

  return {
    ...SOLID,
    profile: PROFILES.bud,
    ...shape,
    budScales: { count: scaleCount },
    material: { colors: [marginColor, ...colors], gloss, sheen, patterns }
  };
}

export function createSmallBud(color) {
  return createBud({
    length: 62,
    width: 34,
    scaleCount: 9,
    colors: [lightenColor(color, 0.12), color],
    marginColor: darkenColor(color, 0.45)
  });
}
