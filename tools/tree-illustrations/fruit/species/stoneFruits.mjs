import { createSmallBud, createTwig, GREEN_STALK } from '../organs/twigs.mjs';
import { GROUP, LEAF, PROFILES, SOLID } from '../parts/index.mjs';

const BLACK_SKIN = { colors: ['#33202C', '#1A151E'], gloss: 1 };

const CRIMSON_SKIN = { colors: ['#9C1626', '#6E0F20'], gloss: 1 };

const SCARLET_SKIN = { colors: ['#DB3A26', '#C01824', '#A81222'], gloss: 1 };

const CHERRY = {
  ...SOLID,
  profile: PROFILES.dimpled,
  y: 22,
  length: 255,
  width: 272,
  pitch: -22,
  spin: 150,
  lobes: { count: 1, depth: 0.06 }
};

const CHERRY_STALK = { ...GREEN_STALK, at: 0.55, width: 13, swelling: 0.7 };

const CHERRY_BUD = createSmallBud('#8E4A2C');

const SLOE = {
  ...SOLID,
  length: 215,
  width: 200,
  pitch: 15,
  material: {
    colors: ['#2A3058', '#242848'],
    gloss: 0.2,
    sheen: 0.35,
    patterns: [
      { type: 'blotches', color: '#7C94C8', size: 420, coverage: 0.68, softness: 0.9, opacity: 0.85 },
      { type: 'band', color: '#2C2226', from: 0.985 }
    ]
  }
};

const SLOE_STALK = { ...GREEN_STALK, length: 55, pitch: 30 };

const BLACKTHORN_TWIG = createTwig('#463936');

const THORN = { ...BLACKTHORN_TWIG, length: 290, width: 24, endWidth: 2 };

const BIRD_CHERRY = { ...SOLID, length: 122, width: 116, material: BLACK_SKIN };

const LAUREL_CHERRY = { ...SOLID, profile: '0,2 20,2 40,14 50,37 46,60 33,81 15,95 0,100', length: 160, width: 136 };

function createStalkedFruit(fruit) {
  return {
    ...GROUP,
    pitch: 66,
    parts: [
      { ...GREEN_STALK, length: 88, width: 9, pitch: 14, endPitch: -8, swelling: 0.8, parts: [{ ...fruit, y: -4 }] }
    ]
  };
}

export default {
  'wild-cherry': [
    {
      ...createTwig('#74503F'),
      x: -330,
      y: 380,
      heading: 78,
      endHeading: 92,
      length: 600,
      width: 34,
      parts: [
        { ...CHERRY_BUD, heading: 88, scale: 1.2 },
        { ...CHERRY_BUD, at: 0.55, heading: -15, scale: 1.2 },
        { ...CHERRY_BUD, at: 0.57, heading: 35, scale: 1.2 },
        {
          ...CHERRY_STALK,
          heading: 228,
          endHeading: 190,
          length: 520,
          parts: [{ ...CHERRY, heading: 190, material: SCARLET_SKIN }]
        },
        {
          ...CHERRY_STALK,
          heading: 135,
          endHeading: 168,
          length: 520,
          parts: [{ ...CHERRY, heading: 166, material: CRIMSON_SKIN }]
        },
        {
          ...CHERRY_STALK,
          heading: 172,
          endHeading: 186,
          pitch: 16,
          length: 640,
          parts: [{ ...CHERRY, heading: 182, material: SCARLET_SKIN }]
        }
      ]
    }
  ],
  'bird-cherry': [
    {
      ...createTwig('#57423A'),
      x: -480,
      y: 430,
      heading: 80,
      endHeading: 110,
      length: 190,
      width: 22,
      parts: [
        { ...LEAF, speciesId: 'bird-cherry', at: 0.7, heading: 182, length: 520 },
        {
          ...GREEN_STALK,
          heading: 118,
          endHeading: 160,
          length: 1020,
          width: 15,
          endWidth: 8,
          rows: [
            {
              count: 13,
              from: 0.2,
              isFlat: true,
              disorder: 4,
              tipScale: 0.9,
              variants: [BLACK_SKIN, BLACK_SKIN, BLACK_SKIN, { ...CRIMSON_SKIN, colors: ['#5C1424', '#34101E'] }].map(
                material => ({ ...createStalkedFruit({ ...BIRD_CHERRY, material }), heading: 62, pitch: 12 })
              )
            }
          ]
        }
      ]
    }
  ],
  'cherry-laurel': [
    {
      ...createTwig('#77803E'),
      x: -130,
      y: -520,
      heading: 20,
      length: 120,
      width: 30,
      parts: [
        { ...LEAF, speciesId: 'cherry-laurel', heading: -24, length: 720 },
        {
          ...GREEN_STALK,
          heading: 32,
          endHeading: 14,
          length: 720,
          width: 22,
          endWidth: 12,
          rows: [
            {
              count: 13,
              from: 0.22,
              disorder: 3,
              tipScale: 0.88,
              variants: [BLACK_SKIN, BLACK_SKIN, BLACK_SKIN, CRIMSON_SKIN, SCARLET_SKIN].map(material =>
                createStalkedFruit({ ...LAUREL_CHERRY, material })
              )
            }
          ]
        }
      ]
    }
  ],
  blackthorn: [
    {
      ...BLACKTHORN_TWIG,
      x: -430,
      y: -230,
      heading: 48,
      endHeading: 62,
      length: 800,
      width: 38,
      endWidth: 22,
      parts: [
        { ...THORN, heading: 60, length: 220 },
        { ...THORN, at: 0.2, heading: -32 },
        { ...THORN, at: 0.72, heading: -22 },
        { ...THORN, at: 0.52, heading: 140, length: 440, pitch: -15 },
        { ...LEAF, speciesId: 'blackthorn', at: 0.86, heading: 8, length: 210 },
        { ...LEAF, speciesId: 'blackthorn', at: 0.9, heading: 104, length: 210 },
        { ...SLOE_STALK, at: 0.16, heading: 160, parts: [{ ...SLOE, heading: 165 }] },
        { ...SLOE_STALK, at: 0.43, heading: 160, parts: [{ ...SLOE, heading: 160, pitch: 40, scale: 1.08 }] },
        { ...SLOE_STALK, at: 0.47, heading: -30, parts: [{ ...SLOE, heading: -32 }] },
        { ...SLOE_STALK, at: 0.78, heading: 155, parts: [{ ...SLOE, heading: 150 }] }
      ]
    }
  ]
};
