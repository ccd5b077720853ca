import { createShellMaterial } from '../organs/materials.mjs';
import { BROWN_STALK, createSmallBud, createTwig, DOWN, GREEN_STALK } from '../organs/twigs.mjs';
import { BLADE, GROUP, PROFILES, SOLID, STEM, TUFT, WHORL } from '../parts/index.mjs';

const BEECH_NUT = {
  ...SOLID,
  profile: PROFILES.teardrop,
  length: 330,
  width: 230,
  ribs: { count: 3, depth: 0.5 },
  material: createShellMaterial(['#8A4A22', '#AD6630', '#8A4E28'], { to: 0.12, color: '#5A3820' })
};

const BEECH_BRISTLE = {
  ...STEM,
  z: 6,
  length: 54,
  width: 10,
  endWidth: 2,
  pitch: 50,
  endPitch: 120,
  material: { colors: ['#7A5630', '#B48E58'], outline: 0.3 }
};

const BEECH_VALVE = {
  ...BLADE,
  profile: '0,0 22,5 42,20 50,40 42,63 23,85 0,100',
  length: 430,
  width: 260,
  pitch: 58,
  curl: -14,
  camber: 0.24,
  material: { colors: ['#6A4A2A', '#86623A'] },
  backMaterial: {
    colors: ['#B98C52', '#E0BF8A', '#D5AE74'],
    patterns: [
      { type: 'streaks', color: '#A87A44', count: 26, opacity: 0.4 },
      { type: 'margin', color: '#74502C', width: 0.16 }
    ]
  },
  coverings: [{ count: 130, disorder: 14, part: BEECH_BRISTLE }]
};

const HAZEL_HUSK = {
  ...SOLID,
  profile: '0,0 20,4 37,17 45,40 46,62 48,82 56,100',
  length: 270,
  width: 290,
  teeth: { count: 17, depth: 0.26, unevenness: 1 },
  lobes: { count: 17, depth: 0.035 },
  material: {
    colors: ['#8FA648', '#A9C05C', '#8DB045', '#A49A48'],
    patterns: [{ type: 'streaks', color: '#55782C', count: 60, opacity: 0.5 }]
  },
  coverings: [{ count: 500, to: 0.5, part: DOWN }]
};

const HAZELNUT = {
  ...SOLID,
  profile: '0,0 24,3 43,17 50,42 46,66 33,85 14,96 0,100',
  length: 290,
  width: 245,
  material: { ...createShellMaterial(['#C58E48', '#B06C30', '#A8703E'], { to: 0.26, color: '#DCC498' }), gloss: 0.5 }
};

const HUSKED_HAZELNUT = { ...HAZEL_HUSK, parts: [{ ...HAZELNUT, y: 40 }] };

const GREEN_WALNUT = {
  ...SOLID,
  length: 430,
  width: 375,
  tipParts: [{ ...TUFT, count: 6, length: 24, spread: 60, width: 7, opacity: 1, colors: ['#42321E'] }],
  material: {
    colors: ['#739E3E', '#86B04A', '#749E40'],
    gloss: 0.35,
    patterns: [{ type: 'speckles', color: '#DCE8B2', size: 12, coverage: 0.24, opacity: 0.7 }]
  }
};

const WALNUT_SHELL = {
  ...SOLID,
  profile: '0,0 22,3 41,17 50,45 44,72 28,90 9,97.5 0,102',
  length: 340,
  width: 290,
  wrinkles: { depth: 0.075, acrossCount: 13, alongCount: 4.5 },
  material: { colors: ['#B98E58', '#CDA56C', '#B88C56'] },
  parts: [
    {
      ...SOLID,
      y: -7,
      length: 364,
      width: 62,
      thickness: 322,
      material: { colors: ['#C59C64'], patterns: [{ type: 'seams', count: 2, width: 0.03, color: '#5E4020' }] }
    }
  ]
};

export default {
  beech: [
    {
      ...BROWN_STALK,
      x: -260,
      y: -440,
      heading: 35,
      endHeading: 10,
      length: 300,
      width: 30,
      endWidth: 44,
      parts: [
        {
          ...GROUP,
          heading: 10,
          pitch: 30,
          parts: [
            { ...WHORL, count: 4, spin: 45, part: BEECH_VALVE },
            { ...BEECH_NUT, x: -48, y: 60, heading: -9, spin: 75, scale: 0.85 },
            { ...BEECH_NUT, x: 48, y: 60, heading: 9, spin: 40, scale: 0.85 }
          ]
        }
      ]
    },
    { ...BEECH_NUT, x: 40, y: -470, heading: 48, spin: 70, scale: 0.95 }
  ],
  hazel: [
    {
      ...createTwig('#8A6C48'),
      x: -400,
      y: 290,
      heading: 72,
      endHeading: 90,
      length: 620,
      parts: [
        { ...createSmallBud('#94A04A'), heading: 80 },
        { ...createSmallBud('#94A04A'), at: 0.3, heading: 20 },
        {
          ...BROWN_STALK,
          at: 0.62,
          heading: 175,
          length: 250,
          width: 24,
          parts: [
            { ...HUSKED_HAZELNUT, x: -6, heading: 256, pitch: 14, scale: 1.2 },
            { ...HUSKED_HAZELNUT, x: 6, heading: 112, pitch: 18, spin: 70, scale: 1.2 }
          ]
        }
      ]
    },
    { ...HAZELNUT, x: -130, y: -440, heading: 48, pitch: -16, scale: 1.08 }
  ],
  walnut: [
    {
      ...createTwig('#77694E'),
      x: -380,
      y: 470,
      heading: 92,
      endHeading: 140,
      length: 380,
      width: 44,
      parts: [
        { ...createSmallBud('#4E4640'), at: 0.5, heading: 50, scale: 1.2 },
        { ...GREEN_STALK, heading: 215, length: 70, width: 30, parts: [{ ...GREEN_WALNUT, heading: 212, pitch: 16 }] },
        {
          ...GREEN_STALK,
          heading: 115,
          length: 80,
          width: 30,
          parts: [{ ...GREEN_WALNUT, heading: 118, pitch: 8, scale: 0.94 }]
        }
      ]
    },
    { ...WALNUT_SHELL, x: 30, y: -400, z: 300, heading: 38, spin: 14, scale: 1.08 }
  ]
};
