import { createCalyx } from '../organs/calyx.mjs';
import { createTwig, GREEN_STALK } from '../organs/twigs.mjs';
import { LEAF, PROFILES, SOLID, WHORL } from '../parts/index.mjs';

const SPINDLE_CAPSULE = {
  ...SOLID,
  profile: '0,8 12,2 29,8 44,30 50,58 44,84 28,99 12,96 0,88',
  length: 190,
  width: 290,
  y: 12,
  lobes: { count: 4, depth: 0.42 },
  material: {
    colors: ['#D8437C', '#E9568C', '#D93672'],
    gloss: 0.3,
    patterns: [{ type: 'seams', count: 4, color: '#9E1E52', width: 0.12, opacity: 0.6 }]
  }
};

const SPINDLE_SEED = {
  ...SOLID,
  profile: PROFILES.pear,
  z: 18,
  pitch: 36,
  length: 125,
  width: 88,
  material: { colors: ['#F08A12', '#F7780E'], gloss: 0.9 }
};

const OPEN_SPINDLE_CAPSULE = {
  ...SPINDLE_CAPSULE,
  length: 150,
  width: 350,
  lobes: { count: 4, depth: 0.55 },
  tipParts: [{ ...WHORL, y: -28, spin: 45, count: 4, part: SPINDLE_SEED }]
};

const BOX_HORN = {
  ...SOLID,
  profile: '50,0 36,22 26,55 19,85 0,100',
  z: 56,
  pitch: 24,
  length: 105,
  width: 74,
  material: { colors: ['#8FB060', '#9AA653', '#6E5630'] }
};

const BOX_CAPSULE = {
  ...SOLID,
  profile: PROFILES.barrel,
  length: 260,
  width: 240,
  lobes: { count: 3, depth: 0.07 },
  parts: [createCalyx({ length: 70, pitch: 92, color: '#9A9450' })],
  tipParts: [{ ...WHORL, y: -36, count: 3, part: BOX_HORN }],
  material: {
    colors: ['#7CA455', '#9ABB6C', '#94B264'],
    gloss: 0.4,
    sheen: 0.4,
    patterns: [{ type: 'seams', count: 3, width: 0.03, color: '#587A3A' }]
  }
};

export default {
  spindle: [
    {
      ...createTwig('#55823E'),
      x: -440,
      y: 310,
      heading: 76,
      endHeading: 96,
      length: 640,
      width: 24,
      parts: [
        { ...LEAF, speciesId: 'spindle', heading: 68, length: 270 },
        { ...LEAF, speciesId: 'spindle', heading: 124, length: 270 },
        {
          ...GREEN_STALK,
          at: 0.55,
          heading: 170,
          endHeading: 182,
          length: 190,
          parts: [
            {
              ...GREEN_STALK,
              heading: 245,
              endHeading: 200,
              length: 230,
              parts: [{ ...SPINDLE_CAPSULE, heading: 200, pitch: -30 }]
            },
            {
              ...GREEN_STALK,
              heading: 115,
              endHeading: 155,
              length: 350,
              parts: [{ ...OPEN_SPINDLE_CAPSULE, heading: 158, pitch: 18 }]
            },
            {
              ...GREEN_STALK,
              heading: 178,
              endHeading: 188,
              length: 480,
              parts: [{ ...OPEN_SPINDLE_CAPSULE, heading: 192, pitch: 62 }]
            }
          ]
        }
      ]
    }
  ],
  box: [
    {
      ...createTwig('#8C9A45'),
      x: -60,
      y: -480,
      heading: 14,
      endHeading: -2,
      length: 560,
      width: 24,
      parts: [
        { ...LEAF, speciesId: 'box', at: 0.2, heading: -78, length: 320 },
        { ...LEAF, speciesId: 'box', at: 0.2, heading: 92, length: 320 },
        { ...LEAF, speciesId: 'box', at: 0.65, heading: -68, length: 340 },
        { ...LEAF, speciesId: 'box', at: 0.65, heading: 84, length: 340 },
        { ...LEAF, speciesId: 'box', heading: 24, length: 320 },
        { ...LEAF, speciesId: 'box', heading: -62, length: 320 },
        { ...BOX_CAPSULE, heading: -16, pitch: 24 },
        { ...BOX_CAPSULE, at: 0.66, heading: 62, pitch: 42 }
      ]
    }
  ]
};
