import { BLADE, GROUP, PROFILES, SOLID, WHORL } from '../parts/index.mjs';

/**
 * Returns a cone of scaleCount overlapping scales. A rosette of small ones hides the base of its core.
 */
export function createCone({
  scaleCount,
  coneScale,
  rosetteScale = coneScale,
  tipScale = 0.7,
  coreColor = '#42281A',
  ...core
}) {
  const rosette = { ...WHORL, count: 6, part: { ...GROUP, y: -4, pitch: 26, scale: 0.62, parts: [rosetteScale] } };

  return {
    ...SOLID,
    profile: PROFILES.egg,
    ...core,
    material: { colors: [coreColor] },
    parts: [rosette],
    coverings: [{ count: scaleCount, from: 0.04, to: 0.96, isAxial: true, baseScale: 0.72, tipScale, part: coneScale }]
  };
}

export const CONE_SCALE = { ...BLADE, profile: PROFILES.pear, camber: 0.16 };
