import { createCalyx } from '../organs/calyx.mjs';
import { createNeedle } from '../organs/coniferShoots.mjs';
import { createTwig } from '../organs/twigs.mjs';
import { BLADE, PROFILES, SOLID, WHORL } from '../parts/index.mjs';

const YEW_SEED = {
  ...SOLID,
  profile: PROFILES.egg,
  y: 56,
  length: 135,
  width: 92,
  material: { colors: ['#3E4426', '#34341F'], gloss: 0.7 }
};

const YEW_BRACTS = createCalyx({ length: 44, pitch: 86, color: '#A8A458' });

const YEW_ARIL = {
  ...SOLID,
  profile: '0,0 23,3 42,17 50,44 47,72 38,93 30,100 25,93 24,60',
  z: 50,
  length: 195,
  width: 205,
  material: { colors: ['#DC2C2C', '#E8363A', '#EE4C4C', '#B81E26'], gloss: 0.4, sheen: 0.3 },
  parts: [YEW_SEED, YEW_BRACTS]
};

const UNRIPE_YEW_ARIL = {
  ...SOLID,
  profile: PROFILES.bowl,
  z: 40,
  length: 66,
  width: 108,
  material: { colors: ['#8CA648', '#B4C060'] },
  parts: [{ ...YEW_SEED, y: 14, material: { colors: ['#6E9650', '#587C48'], gloss: 0.4 } }]
};

const JUNIPER_SCAR = {
  ...WHORL,
  count: 3,
  y: 1,
  part: { ...BLADE, length: 44, width: 10, pitch: 88, curl: 26, material: { colors: ['#22243A'] } }
};

const JUNIPER_BERRY = {
  ...SOLID,
  z: 40,
  length: 180,
  width: 176,
  lobes: { count: 3, depth: 0.03 },
  tipParts: [JUNIPER_SCAR],
  material: {
    colors: ['#28305A'],
    gloss: 0.25,
    sheen: 0.4,
    patterns: [
      { type: 'blotches', color: '#8098C6', size: 300, coverage: 0.6, softness: 0.9, opacity: 0.75 },
      { type: 'band', from: 0.86, softness: 0.08, color: '#AEBFDA', opacity: 0.6 }
    ]
  }
};

const GREEN_JUNIPER_BERRY = { ...JUNIPER_BERRY, scale: 0.82, material: { colors: ['#7CA05C', '#A5C08E'], sheen: 0.5 } };

const JUNIPER_NEEDLE = {
  ...BLADE,
  profile: '0,0 40,3 50,16 42,48 24,78 0,100',
  length: 190,
  width: 25,
  pitch: 62,
  spin: 40,
  camber: 0.25,
  material: {
    colors: ['#3E7444', '#54884C'],
    outline: 0.3,
    patterns: [{ type: 'midrib', color: '#D9E8DC', width: 0.42 }]
  }
};

const JUNIPER_WHORLS = { perNode: 3, turn: 47, disorder: 5, tipScale: 0.8, part: JUNIPER_NEEDLE };

export default {
  yew: [
    {
      ...createTwig('#7C8A3E'),
      x: -380,
      y: -330,
      heading: 38,
      endHeading: 58,
      length: 900,
      width: 20,
      rows: [
        {
          count: 20,
          perNode: 2,
          isFlat: true,
          disorder: 4,
          tipScale: 0.66,
          part: createNeedle({ color: '#23542C', length: 250, width: 30, thickness: 12, heading: 62, bend: -14 })
        }
      ],
      parts: [
        { ...YEW_ARIL, at: 0.2, heading: 150, pitch: 30, scale: 1.1 },
        { ...YEW_ARIL, at: 0.6, x: 40, y: -40, heading: 125, pitch: 52, scale: 1.3 },
        { ...YEW_ARIL, at: 0.46, heading: -52, pitch: 30, scale: 1.05 },
        { ...UNRIPE_YEW_ARIL, at: 0.86, heading: 140, pitch: 20 }
      ]
    }
  ],
  juniper: [
    {
      ...createTwig('#94683E'),
      x: -330,
      y: -420,
      heading: 30,
      endHeading: 44,
      length: 940,
      width: 22,
      rows: [{ ...JUNIPER_WHORLS, count: 17 }],
      parts: [
        {
          ...createTwig('#9A8A4C'),
          at: 0.32,
          heading: -22,
          endHeading: -8,
          length: 480,
          width: 15,
          rows: [{ ...JUNIPER_WHORLS, count: 9, from: 0.25 }]
        },
        { ...JUNIPER_BERRY, at: 0.28, heading: 125, pitch: 42, scale: 1.12 },
        { ...JUNIPER_BERRY, at: 0.48, heading: -50, pitch: 30, scale: 1.1 },
        { ...JUNIPER_BERRY, at: 0.62, heading: 122, pitch: 30, scale: 1.15 },
        { ...GREEN_JUNIPER_BERRY, at: 0.82, heading: -25, pitch: 45 }
      ]
    }
  ]
};
