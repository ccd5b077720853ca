import { createCapsule, createSeedCatkin } from '../organs/catkins.mjs';
import { createSmallBud, createTwig, GREEN_STALK } from '../organs/twigs.mjs';
import { LEAF, PROFILES, SOLID, TUFT } from '../parts/index.mjs';

const ASPEN_CATKIN = {
  capsule: createCapsule({ length: 76, width: 28, stalkLength: 16, colors: ['#6F9A3C', '#93B050', '#8A5A48'] }),
  capsuleCount: 95
};

const WHITE_POPLAR_CATKIN = {
  capsule: createCapsule({ length: 62, width: 34, stalkLength: 14, colors: ['#8CAC58', '#B4C47A'] }),
  capsuleCount: 60
};

const BLACK_POPLAR_CATKIN = {
  capsule: createCapsule({
    profile: PROFILES.teardrop,
    length: 78,
    width: 60,
    stalkLength: 34,
    pitch: 66,
    colors: ['#5E9432', '#86B044']
  }),
  capsuleCount: 32
};

const CRIMSON_CATKIN = {
  ...GREEN_STALK,
  rows: [
    {
      count: 85,
      from: 0.1,
      disorder: 8,
      tipScale: 0.7,
      part: {
        ...SOLID,
        z: 8,
        pitch: 70,
        length: 36,
        width: 26,
        material: { colors: ['#B9A060'] },
        coverings: [
          {
            count: 10,
            from: 0.45,
            disorder: 15,
            part: {
              ...SOLID,
              pitch: 70,
              length: 19,
              width: 14,
              material: { colors: ['#8E1830', '#C8324A'], outline: 0.2 }
            }
          }
        ]
      }
    }
  ]
};

const GREY_CATKIN_HAIRS = {
  ...TUFT,
  z: 44,
  pitch: 34,
  count: 32,
  length: 50,
  spread: 45,
  width: 2,
  opacity: 0.6,
  colors: ['#BDB6AA', '#968C80', '#DAD6CC']
};

const GREY_CATKIN = {
  ...CRIMSON_CATKIN,
  rows: [...CRIMSON_CATKIN.rows, { count: 150, from: 0.08, tipScale: 0.75, part: GREY_CATKIN_HAIRS }]
};

// Male and female catkins grow on different trees, so a male catkin has a twig of its own.
export default {
  aspen: [
    {
      ...createTwig('#76563C'),
      x: -220,
      y: 400,
      heading: 74,
      endHeading: 92,
      length: 340,
      parts: [
        { ...createSmallBud('#74401F'), heading: 80, scale: 1.2 },
        { ...LEAF, speciesId: 'aspen', at: 0.95, heading: 148, length: 270 },

        createSeedCatkin({
          ...ASPEN_CATKIN,
          at: 0.36,
          heading: 165,
          endHeading: 182,
          length: 820,
          downFrom: 0.45,
          downCount: 36
        })
      ]
    },
    {
      ...createTwig('#76563C'),
      x: -470,
      y: 220,
      heading: 70,
      length: 170,
      parts: [
        { ...createSmallBud('#74401F'), heading: 60 },
        { ...GREY_CATKIN, at: 0.75, heading: 192, endHeading: 178, length: 560 }
      ]
    }
  ],
  'white-poplar': [
    {
      ...createTwig('#BDBDAE'),
      x: 440,
      y: 340,
      heading: 286,
      endHeading: 268,
      length: 580,
      parts: [
        { ...createSmallBud('#B9AE98'), heading: 280 },
        { ...LEAF, speciesId: 'white-poplar', at: 0.96, heading: 208, length: 330 },
        createSeedCatkin({
          ...WHITE_POPLAR_CATKIN,
          at: 0.18,
          heading: 160,
          endHeading: 180,
          length: 480,
          downFrom: 0.7,
          downCount: 10
        }),
        createSeedCatkin({
          ...WHITE_POPLAR_CATKIN,
          at: 0.56,
          heading: 195,
          endHeading: 178,
          length: 620,
          downFrom: 0.35,
          downCount: 36
        })
      ]
    }
  ],
  'black-poplar': [
    {
      ...createTwig('#A08A54'),
      x: -460,
      y: 400,
      heading: 76,
      endHeading: 94,
      length: 480,
      parts: [
        { ...createSmallBud('#94602A'), heading: 85, scale: 1.3 },
        { ...LEAF, speciesId: 'black-poplar', at: 0.3, heading: 186, length: 310 },
        createSeedCatkin({
          ...BLACK_POPLAR_CATKIN,
          at: 0.8,
          heading: 155,
          endHeading: 186,
          length: 820,
          downFrom: 0.62,
          downCount: 26,
          downScale: 1.2
        })
      ]
    },
    {
      ...createTwig('#A08A54'),
      x: 440,
      y: 290,
      heading: 250,
      length: 160,
      parts: [
        { ...createSmallBud('#94602A'), heading: 280 },
        { ...CRIMSON_CATKIN, at: 0.8, heading: 165, endHeading: 182, length: 500 }
      ]
    }
  ]
};
