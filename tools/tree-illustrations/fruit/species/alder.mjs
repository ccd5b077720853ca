import { createScalyCatkin } from '../organs/catkins.mjs';
import { BROWN_STALK, createTwig } from '../organs/twigs.mjs';
import { BLADE, PROFILES, SOLID } from '../parts/index.mjs';

const WOODY_SCALE = {
  ...BLADE,
  profile: PROFILES.fan,
  length: 74,
  width: 66,
  pitch: 74,
  material: { colors: ['#3A2418', '#7A5030'] },
  tipParts: [
    {
      ...SOLID,
      y: -16,
      length: 26,
      width: 62,
      thickness: 24,
      lobes: { count: 8, depth: 0.2 },
      material: { colors: ['#54402F', '#7E6650'] }
    }
  ]
};

const OPEN_ALDER_CONE = {
  ...SOLID,
  length: 215,
  width: 80,
  material: { colors: ['#2C1C14'] },
  coverings: [{ count: 74, from: 0.1, disorder: 4, tipScale: 0.75, baseScale: 0.85, part: WOODY_SCALE }]
};

const GREEN_ALDER_CONE = {
  ...SOLID,
  profile: PROFILES.barrel,
  length: 235,
  width: 170,
  shields: { count: 80, relief: 5, bossRelief: 2, seamDepth: 5, aspectRatio: 1.5 },
  material: { colors: ['#3E4C20', '#6E9638', '#7EA442', '#8CA648', '#8A6A34'], gloss: 0.35 }
};

const ALDER_CATKIN = createScalyCatkin({
  length: 760,
  width: 84,
  bend: 40,
  scale: 0.55,
  scaleCount: 300,
  colors: ['#8A7448', '#8A4A54'],
  marginColor: '#542A38'
});

export default {
  alder: [
    {
      ...createTwig('#5E4C40'),
      x: -440,
      y: -60,
      heading: 62,
      endHeading: 96,
      length: 800,
      width: 26,
      endWidth: 15,
      parts: [
        {
          ...BROWN_STALK,
          at: 0.14,
          heading: 165,
          length: 130,
          width: 16,
          parts: [{ ...GREEN_ALDER_CONE, heading: 182, scale: 1.1 }]
        },
        {
          ...BROWN_STALK,
          at: 0.3,
          heading: 0,
          endHeading: -25,
          length: 160,
          width: 16,
          parts: [{ ...OPEN_ALDER_CONE, heading: -22, scale: 1.15 }]
        },
        {
          ...BROWN_STALK,
          at: 0.56,
          heading: 35,
          endHeading: 15,
          length: 150,
          width: 16,
          parts: [{ ...OPEN_ALDER_CONE, heading: 20, pitch: 12, scale: 1.2 }]
        },
        {
          ...BROWN_STALK,
          at: 0.52,
          heading: 140,
          endHeading: 170,
          length: 170,
          width: 16,
          parts: [{ ...OPEN_ALDER_CONE, heading: 168, pitch: 15, scale: 1.1 }]
        },
        { ...ALDER_CATKIN, at: 0.93, heading: 176 },
        { ...ALDER_CATKIN, heading: 162 }
      ]
    }
  ]
};
