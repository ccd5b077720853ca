import { createCone } from '../organs/cone.mjs';
import { createFoliageMaterial } from '../organs/coniferShoots.mjs';
import { BROWN_STALK, createSmallBud, createTwig } from '../organs/twigs.mjs';
import { GROUP, SOLID, STEM } from '../parts/index.mjs';

function createPineNeedlePair({ color, length, bend }) {
  const needle = { ...STEM, length, width: 10, endWidth: 5, material: createFoliageMaterial(color) };
  const sheath = { ...STEM, length: 34, width: 15, material: { colors: ['#7A6248', '#A08C70'] } };

  return {
    ...GROUP,
    pitch: 38,
    parts: [sheath, { ...needle, heading: -2, endHeading: -bend }, { ...needle, heading: 4, endPitch: bend }]
  };
}

function createOpenPineCone({ length, scaleCount, shieldColors, gloss }) {
  const shield = {
    ...SOLID,
    profile: '0,0 36,14 50,40 32,66 12,80 0,100',
    y: -30,
    pitch: 14,
    length: 54,
    width: 108,
    thickness: 54,
    ribs: { count: 4, depth: 0.2 },
    material: { colors: shieldColors, gloss, patterns: [{ type: 'band', from: 0.85, color: '#54402E' }] }
  };
  const coneScale = {
    ...SOLID,
    profile: '0,0 26,8 38,40 48,72 50,86 30,97 0,100',
    length: 135,
    width: 104,
    thickness: 36,
    pitch: 54,
    material: { colors: ['#38221A', '#6A4028', '#96623A'] },
    tipParts: [shield]
  };

  return createCone({
    profile: '0,0 30,2 47,11 50,26 42,52 29,78 16,95 0,100',
    length,
    width: 165,
    scaleCount,
    coneScale,
    tipScale: 0.66
  });
}

const CLOSED_PINE_CONE = { ...SOLID, profile: '0,0 25,3 44,13 50,29 45,50 32,73 15,93 0,100' };

const SCOTS_PINE_CONE = {
  ...CLOSED_PINE_CONE,
  length: 390,
  width: 235,
  shields: { count: 84, relief: 13, bossRelief: 4, seamDepth: 5, aspectRatio: 1 },
  material: { colors: ['#39361E', '#858A50', '#909660', '#9A9868', '#8C8058', '#664C34'] }
};

const CORSICAN_PINE_CONE = {
  ...CLOSED_PINE_CONE,
  length: 490,
  width: 255,
  bend: 55,
  shields: { count: 104, relief: 10, bossRelief: 5, seamDepth: 6 },
  material: { colors: ['#4A2E16', '#B98C48', '#C9A05A', '#C39650', '#8E6238', '#54402E'], gloss: 0.7 }
};

export default {
  'scots-pine': [
    {
      ...createTwig('#94744A'),
      x: -480,
      y: 180,
      heading: 68,
      endHeading: 62,
      length: 560,
      width: 32,
      rows: [
        { count: 30, from: 0.5, disorder: 6, part: createPineNeedlePair({ color: '#4C7C6A', length: 290, bend: 16 }) }
      ],
      parts: [
        { ...createSmallBud('#A0603A'), heading: 62, scale: 1.3 },
        {
          ...BROWN_STALK,
          at: 0.3,
          heading: 150,
          endHeading: 190,
          length: 85,
          width: 24,
          parts: [{ ...SCOTS_PINE_CONE, heading: 190, scale: 1.12 }]
        }
      ]
    },
    {
      ...createOpenPineCone({
        length: 460,
        scaleCount: 76,
        shieldColors: ['#6E5238', '#9A8468', '#B09E82'],
        gloss: 0.1
      }),
      x: 130,
      y: -400,
      z: 300,
      heading: 16,
      pitch: 6,
      scale: 1.25
    }
  ],
  'corsican-pine': [
    {
      ...createTwig('#A08450'),
      x: -480,
      y: 190,
      heading: 76,
      endHeading: 80,
      length: 380,
      width: 38,
      rows: [
        {
          count: 22,
          from: 0.5,
          disorder: 5,
          part: { ...createPineNeedlePair({ color: '#587C4C', length: 600, bend: 20 }), pitch: 17 }
        }
      ],
      parts: [
        { ...createSmallBud('#B08A62'), heading: 80, scale: 1.5 },
        { ...CORSICAN_PINE_CONE, at: 0.42, z: 60, heading: 172, scale: 1.1 }
      ]
    },
    {
      ...createOpenPineCone({
        length: 520,
        scaleCount: 92,
        shieldColors: ['#8A5E30', '#C29850', '#D2AE68'],
        gloss: 0.65
      }),
      x: 150,
      y: -590,
      z: 500,
      heading: 16,
      scale: 1.05
    }
  ]
};
