import { BLADE, GROUP, PROFILES, SOLID, TUFT } from '../parts/index.mjs';
import { createScaleMaterial } from './materials.mjs';
import { GREEN_STALK } from './twigs.mjs';

const COTTON = { ...TUFT, z: 4, pitch: 40, spread: 80, curl: 80 };

// The shaded core and the grey hairs keep white down visible on a white card.
const SEED_DOWN = {
  ...SOLID,
  y: -26,
  length: 44,
  width: 38,
  material: { colors: ['#FFFFFF'], sheen: 1, outline: 0 },
  coverings: [
    { count: 16, part: { ...COTTON, length: 50, width: 24, opacity: 0.17, colors: ['#C4C3BA'] } },
    { count: 34, part: { ...COTTON, length: 40, width: 14, opacity: 0.2, colors: ['#FFFFFF'] } },
    { count: 44, part: { ...COTTON, length: 58, width: 1.6, opacity: 0.6, colors: ['#FFFFFF', '#FFFFFF', '#B9B7AC'] } }
  ]
};

export function createCapsule({ colors, stalkLength, pitch = 52, ...shape }) {
  const material = { colors, gloss: 0.3, patterns: [{ type: 'seams', count: 2, color: '#55702E', opacity: 0.6 }] };

  return {
    ...GROUP,
    pitch,
    parts: [
      {
        ...GREEN_STALK,
        length: stalkLength,
        width: 6,
        parts: [{ ...SOLID, profile: '0,0 28,3 47,14 50,28 38,50 19,76 0,100', ...shape, material }]
      }
    ]
  };
}

/**
 * Returns a female catkin in seed, whose capsules have burst into down beyond the fraction downFrom of its length.
 */
export function createSeedCatkin({ capsule, capsuleCount, downFrom, downCount, downScale = 1, ...stem }) {
  return {
    ...GREEN_STALK,
    ...stem,
    rows: [
      { count: capsuleCount, from: 0.14, disorder: 7, tipScale: 0.8, part: capsule },
      {
        count: downCount,
        from: downFrom,
        disorder: 20,
        part: { ...GROUP, y: 25, z: 44 * downScale, pitch: 70, scale: downScale, parts: [SEED_DOWN] }
      }
    ]
  };
}

export function createScalyCatkin({ colors, marginColor, scaleCount, ...shape }) {
  const scale = {
    ...BLADE,
    profile: '0,0 30,15 50,48 40,62 18,68 11,88 0,100',
    length: 50,
    width: 50,
    pitch: 22,
    material: createScaleMaterial(colors, marginColor)
  };

  return {
    ...SOLID,
    profile: PROFILES.cylinder,
    ...shape,
    material: { colors: [marginColor] },
    coverings: [
      {
        count: scaleCount,
        from: 0.004,
        to: 0.94,
        isAxial: true,
        disorder: 5,
        baseScale: 0.8,
        tipScale: 0.8,
        part: scale
      }
    ]
  };
}
