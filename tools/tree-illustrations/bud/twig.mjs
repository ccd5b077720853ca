import { BLADE, GROUP, PROFILES, SOLID } from '../fruit/parts/index.mjs';
import { createScaleMaterial } from '../fruit/organs/materials.mjs';
import { createTwig } from '../fruit/organs/twigs.mjs';

// The cushion under a bud carries the scar of last summer's leaf.
function createCushion(twig) {
  const scar = {
    ...BLADE,
    profile: PROFILES.fan,
    y: 44,
    z: 35,
    length: 36,
    width: 48,
    material: createScaleMaterial(['#BCA67C'], '#6E5838')
  };

  return {
    ...SOLID,
    profile: PROFILES.pear,
    x: -14,
    y: -76,
    heading: 16,
    length: 104,
    width: 68,
    material: twig.material,
    parts: [scar]
  };
}

function createCutEnd(width) {
  const material = { colors: ['#E2D2A6'], patterns: [{ type: 'margin', color: '#7C7A44', width: 0.25 }] };

  return {
    ...BLADE,
    profile: PROFILES.round,
    y: -width * 0.3,
    z: width,
    length: width * 0.6,
    width,
    camber: 0,
    material
  };
}

/**
 * Returns a twig with a bud at its tip and at each fraction of its length in joints.
 */
export function createWinterTwig({
  color,
  width = 66,
  length = 640,
  bud,
  tipBud = bud,
  budAngle = 40,
  joints = [0.25, 0.62],
  isOpposite,
  extraParts = []
}) {
  const twig = createTwig(color);
  const sideBud = {
    ...GROUP,
    parts: [
      { ...GROUP, x: width * 0.36, parts: [createCushion(twig), { ...bud, z: 12, heading: budAngle, scale: 0.85 }] }
    ]
  };
  const sideBuds = joints.flatMap((at, index) =>
    (isOpposite ? [false, true] : [index % 2 === 1]).map(isMirrored => ({ ...sideBud, at, isMirrored }))
  );

  return [
    {
      ...GROUP,
      x: -250,
      y: -450,
      heading: 38,
      parts: [
        createCutEnd(width),
        {
          ...twig,
          length,
          width,
          endHeading: -12,
          swelling: 0.14,
          parts: [...sideBuds, { ...tipBud, y: -8, heading: -8 }, ...extraParts]
        }
      ]
    }
  ];
}
