import { createShellMaterial } from '../organs/materials.mjs';
import { BROWN_STALK } from '../organs/twigs.mjs';
import { PROFILES, SOLID, STEM, TUFT, WHORL } from '../parts/index.mjs';

function createOpenHusk({ liningColors, parts, ...husk }) {
  const { length, width, teeth } = husk;
  const material = {
    colors: liningColors,
    patterns: [{ type: 'streaks', color: '#A88A54', count: 70, opacity: 0.22 }]
  };
  const lining = { ...SOLID, profile: '50,100 47,104 43,101 39,76 24,42 0,30', length, width, teeth, material };

  return { ...SOLID, ...husk, profile: '0,0 19,7 36,29 47,60 50.5,84 50,100', parts: [lining, ...parts] };
}

const CHESTNUT = {
  ...SOLID,
  profile: '0,0 26,2 44,13 50,35 45,58 30,78 11,91 0,100',
  length: 330,
  width: 310,
  thickness: 190,
  material: createShellMaterial(['#A25A26', '#82391A', '#5E2A16'], { to: 0.27, color: '#C9A672' }),
  tipParts: [
    {
      ...SOLID,
      profile: PROFILES.thorn,
      y: -30,
      length: 75,
      width: 70,
      material: { colors: ['#A8886A', '#E6DCC6'] },
      tipParts: [
        { ...TUFT, y: -18, count: 8, length: 56, spread: 35, width: 4, opacity: 1, colors: ['#B9A582', '#7C6444'] }
      ]
    }
  ]
};

const CHESTNUT_SPINES = {
  ...WHORL,
  pitch: 80,
  count: 4,
  disorder: 10,
  part: {
    ...STEM,
    pitch: 20,
    length: 120,
    width: 7,
    endWidth: 1,
    material: { colors: ['#6F9430', '#A9C44E', '#D3CC78'], outline: 0.2 }
  }
};

const CONKER = {
  ...SOLID,
  length: 330,
  width: 385,
  material: {
    colors: ['#8E3E16', '#7A2E12', '#93441A'],
    gloss: 1,
    patterns: [
      { type: 'rings', color: '#461808', count: 14, opacity: 0.45 },
      { type: 'band', to: 0.25, color: '#D9C29A', softness: 0.005 },
      { type: 'band', to: 0.12, color: '#B99A6C', softness: 0.12, opacity: 0.7 }
    ]
  }
};

const CONKER_SKIN = {
  colors: ['#86A23E', '#A3B84E'],
  patterns: [
    { type: 'blotches', color: '#94803A', coverage: 0.3, opacity: 0.5 },
    { type: 'speckles', color: '#7C6430', size: 10, coverage: 0.3, opacity: 0.5 }
  ]
};

const CONKER_SPIKE = {
  ...SOLID,
  profile: PROFILES.thorn,
  z: -4,
  pitch: 90,
  length: 72,
  width: 44,
  material: { colors: ['#96AE48', '#A0A648', '#63401E'] }
};

export default {
  'sweet-chestnut': [
    createOpenHusk({
      x: -40,
      y: -120,
      heading: -10,
      pitch: 48,
      length: 350,
      width: 600,
      teeth: { count: 4, depth: 0.3 },
      material: { colors: ['#5F7C2C'] },
      liningColors: ['#D9CC92', '#F0E4C0', '#C9AE7A'],
      coverings: [{ count: 520, to: 1, disorder: 8, part: CHESTNUT_SPINES }],
      parts: [
        { ...CHESTNUT, x: -105, y: 150, z: 55, heading: -17, pitch: -22, spin: -58 },
        { ...CHESTNUT, x: 105, y: 150, z: 55, heading: 17, pitch: -22, spin: 58 },
        { ...CHESTNUT, y: 175, z: 70, pitch: -22, spin: 90, thickness: 140, scale: 1.08 }
      ]
    }),
    { ...CHESTNUT, x: 230, y: -430, z: 700, heading: 26, pitch: -14 }
  ],
  'horse-chestnut': [
    {
      ...SOLID,
      x: 290,
      y: 420,
      z: -300,
      heading: 205,
      length: 430,
      width: 430,
      material: CONKER_SKIN,
      lobes: { count: 3, depth: 0.03 },
      coverings: [{ count: 50, from: 0.1, disorder: 7, part: CONKER_SPIKE }],
      parts: [{ ...BROWN_STALK, heading: 180, endHeading: 200, length: 100, width: 36 }]
    },
    createOpenHusk({
      x: -130,
      y: -130,
      heading: -28,
      pitch: 56,
      length: 250,
      width: 520,
      teeth: { count: 3, depth: 0.16 },
      material: CONKER_SKIN,
      liningColors: ['#D5D79A', '#F8F2DC', '#F0E6CA', '#DCCFA8'],
      coverings: [{ count: 52, to: 0.96, disorder: 7, part: CONKER_SPIKE }],
      parts: [{ ...CONKER, y: 80, scale: 1.03 }]
    }),
    { ...CONKER, x: 330, y: -190, z: 700, heading: 222, pitch: -42, scale: 0.95 }
  ]
};
