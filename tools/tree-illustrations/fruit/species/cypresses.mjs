import { createScalyShoot } from '../organs/coniferShoots.mjs';
import { createScaleMaterial } from '../organs/materials.mjs';
import { BLADE, GROUP, PROFILES, SOLID, WHORL } from '../parts/index.mjs';

function createCypressSpray(color) {
  const createBranchRow = (shoot, count) => ({
    count,
    from: 0.16,
    to: 0.88,
    isFlat: true,
    tipScale: 0.55,
    disorder: 3,
    part: { ...shoot, heading: 46, endHeading: 28 }
  });
  const branchlet = createScalyShoot({ color, length: 76 });
  const branch = createScalyShoot({ color, length: 290, branchRows: [createBranchRow(branchlet, 6)] });

  return createScalyShoot({ color, length: 800, branchRows: [createBranchRow(branch, 8)] });
}

const RED_CEDAR_GREEN = '#3F7C34';

const LAWSON_GREEN = '#3F7556';

function createRedCedarCone({ colors, marginColor, opening }) {
  const material = createScaleMaterial(colors, marginColor);
  const hook = { ...SOLID, profile: PROFILES.thorn, y: -16, pitch: 55, length: 24, width: 20, material };
  const createScalePair = ({ spin, pitch, ...size }) => ({
    ...WHORL,
    count: 2,
    spin,
    part: {
      ...BLADE,
      profile: PROFILES.egg,
      z: 8,
      pitch: pitch + opening,
      curl: -32,
      camber: 0.28,
      ...size,
      material,
      tipParts: [hook]
    }
  });

  return {
    ...GROUP,
    spin: 25,
    parts: [
      createScalePair({ spin: 0, pitch: 40, length: 90, width: 70 }),
      createScalePair({ spin: 90, pitch: 28, length: 160, width: 88 }),
      createScalePair({ spin: 0, pitch: 19, length: 205, width: 88 }),
      createScalePair({ spin: 90, pitch: 12, length: 220, width: 60 })
    ]
  };
}

const RIPE_CEDAR_CONE = createRedCedarCone({
  colors: ['#74441F', '#A8723C', '#B98850'],
  marginColor: '#6A4020',
  opening: 14
});

const GREEN_CEDAR_CONE = createRedCedarCone({ colors: ['#8CA442', '#BCC060'], marginColor: '#8A8438', opening: 2 });

const GREEN_LAWSON_CONE = {
  ...SOLID,
  length: 175,
  width: 180,
  shields: { count: 9, relief: 4, bossRelief: 13, seamDepth: 7 },
  material: { colors: ['#3E5C50', '#A9C8C0', '#94B8AE', '#86AC9C', '#7CA08A', '#6E6844'], sheen: 0.4 }
};

const RIPE_LAWSON_CONE = {
  ...GREEN_LAWSON_CONE,
  length: 195,
  width: 200,
  shields: { count: 9, relief: -8, bossRelief: 14, seamDepth: 44 },
  material: {
    colors: ['#24140C', '#7C5030', '#96704E', '#8A6446', '#946E50', '#7E5A3E', '#543824'],
    patterns: [{ type: 'blotches', color: '#4E3220', size: 24, opacity: 0.3 }]
  }
};

function createStalkedCone(cone, color, { at, heading, length }) {
  return {
    ...createScalyShoot({ color, length }),
    at,
    heading,
    endHeading: heading / 2,
    pitch: 25,
    parts: [{ ...cone, z: 30, heading: heading / 3, pitch: 12, scale: 1.25 }]
  };
}

export default {
  'western-red-cedar': [
    {
      ...createCypressSpray(RED_CEDAR_GREEN),
      y: -450,
      heading: -4,
      endHeading: 10,
      parts: [
        createStalkedCone(RIPE_CEDAR_CONE, RED_CEDAR_GREEN, { at: 0.1, heading: -72, length: 290 }),
        createStalkedCone(RIPE_CEDAR_CONE, RED_CEDAR_GREEN, { at: 0.16, heading: 76, length: 300 }),
        createStalkedCone(RIPE_CEDAR_CONE, RED_CEDAR_GREEN, { at: 0.52, heading: -42, length: 170 }),
        createStalkedCone(GREEN_CEDAR_CONE, RED_CEDAR_GREEN, { at: 0.56, heading: 58, length: 190 })
      ]
    }
  ],
  'lawson-cypress': [
    {
      ...createCypressSpray(LAWSON_GREEN),
      y: -450,
      heading: 8,
      endHeading: -14,
      parts: [
        createStalkedCone(RIPE_LAWSON_CONE, LAWSON_GREEN, { at: 0.1, heading: -66, length: 220 }),
        createStalkedCone(GREEN_LAWSON_CONE, LAWSON_GREEN, { at: 0.16, heading: 72, length: 250 }),
        createStalkedCone(GREEN_LAWSON_CONE, LAWSON_GREEN, { at: 0.52, heading: -62, length: 190 }),
        createStalkedCone(RIPE_LAWSON_CONE, LAWSON_GREEN, { at: 0.56, heading: 50, length: 170 })
      ]
    }
  ]
};
