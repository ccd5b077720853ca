import { createCapsule, createSeedCatkin } from '../organs/catkins.mjs';
import { createTwig } from '../organs/twigs.mjs';
import { LEAF, PROFILES, SOLID, TUFT } from '../parts/index.mjs';

const WHITE_WILLOW_CATKIN = {
  capsule: createCapsule({ length: 58, width: 26, stalkLength: 6, colors: ['#8FB054', '#BCC670'] }),
  capsuleCount: 90,
  downScale: 0.7
};

const CRACK_WILLOW_CATKIN = {
  capsule: createCapsule({ length: 78, width: 24, stalkLength: 20, colors: ['#649A36', '#9AB84C'] }),
  capsuleCount: 85,
  downScale: 0.9
};

const GOAT_WILLOW_CATKIN = {
  capsule: createCapsule({
    length: 118,
    width: 32,
    stalkLength: 28,
    pitch: 58,
    colors: ['#7C9C58', '#A9BC86', '#A29A5C']
  }),
  capsuleCount: 60,
  downScale: 1.3
};

const SILVER_CATKIN = {
  ...SOLID,
  profile: PROFILES.barrel,
  length: 180,
  width: 100,
  material: { colors: ['#77786E', '#A9AAA2'], outline: 0 },
  coverings: [
    {
      count: 1100,
      part: {
        ...TUFT,
        count: 2,
        z: 2,
        pitch: 34,
        length: 40,
        spread: 14,
        opacity: 0.5,
        colors: ['#FFFFFF', '#ECECE6', '#B4B5AE']
      }
    }
  ],
  parts: [
    {
      ...SOLID,
      profile: PROFILES.teardrop,
      y: -10,
      z: 26,
      pitch: 26,
      length: 96,
      width: 66,
      thickness: 30,
      material: { colors: ['#8A4A28', '#5E2E1C'], gloss: 0.6 }
    }
  ]
};

export default {
  'white-willow': [
    {
      ...createTwig('#A08E52'),
      x: -400,
      y: -430,
      heading: 48,
      endHeading: 62,
      length: 760,
      width: 20,
      parts: [
        { ...LEAF, speciesId: 'white-willow', heading: 38, length: 400, isUnderside: true },
        { ...LEAF, speciesId: 'white-willow', at: 0.42, heading: 98, length: 440 },
        { ...LEAF, speciesId: 'white-willow', at: 0.76, heading: 88, length: 380, isUnderside: true },
        createSeedCatkin({
          ...WHITE_WILLOW_CATKIN,
          at: 0.25,
          heading: 5,
          endHeading: -25,
          length: 540,
          downFrom: 0.7,
          downCount: 12
        }),
        createSeedCatkin({
          ...WHITE_WILLOW_CATKIN,
          at: 0.66,
          heading: -18,
          endHeading: 14,
          length: 560,
          downFrom: 0.3,
          downCount: 40
        })
      ]
    }
  ],
  'crack-willow': [
    {
      ...createTwig('#97803A'),
      x: -470,
      y: 240,
      heading: 70,
      endHeading: 86,
      length: 620,
      width: 22,
      parts: [
        { ...LEAF, speciesId: 'crack-willow', heading: 106, length: 380 },
        { ...LEAF, speciesId: 'crack-willow', at: 0.36, heading: 56, length: 420 },
        createSeedCatkin({
          ...CRACK_WILLOW_CATKIN,
          at: 0.16,
          heading: 140,
          endHeading: 196,
          length: 640,
          downFrom: 0.8,
          downCount: 8
        }),
        createSeedCatkin({
          ...CRACK_WILLOW_CATKIN,
          at: 0.6,
          heading: 122,
          endHeading: 180,
          length: 800,
          downFrom: 0.4,
          downCount: 42
        })
      ]
    }
  ],
  'goat-willow': [
    {
      ...createTwig('#76603A'),
      x: -60,
      y: -500,
      heading: -14,
      endHeading: 2,
      length: 560,
      width: 30,
      parts: [
        createSeedCatkin({
          ...GOAT_WILLOW_CATKIN,
          at: 0.4,
          heading: -62,
          endHeading: -42,
          length: 330,
          downFrom: 0.35,
          downCount: 22
        }),
        createSeedCatkin({
          ...GOAT_WILLOW_CATKIN,
          heading: 0,
          endHeading: 10,
          length: 340,
          downFrom: 0.25,
          downCount: 34
        })
      ]
    },
    {
      ...createTwig('#7C4A32'),
      x: 170,
      y: -500,
      heading: 16,
      endHeading: 8,
      length: 660,
      width: 26,
      parts: [
        { ...SILVER_CATKIN, at: 0.25, heading: 58 },
        { ...SILVER_CATKIN, at: 0.48, heading: -28 },
        { ...SILVER_CATKIN, at: 0.72, heading: 50 },
        { ...SILVER_CATKIN, heading: 6 }
      ]
    }
  ]
};
