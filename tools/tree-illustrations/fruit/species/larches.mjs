import { createCone } from '../organs/cone.mjs';
import { createNeedle } from '../organs/coniferShoots.mjs';
import { createScaleMaterial } from '../organs/materials.mjs';
import { BROWN_STALK, createTwig } from '../organs/twigs.mjs';
import { BLADE, GROUP, PROFILES, WHORL } from '../parts/index.mjs';

function createLarchRosette(color) {
  const needles = {
    ...WHORL,
    count: 28,
    disorder: 14,
    part: createNeedle({ color, length: 230, width: 8, pitch: 36 })
  };

  return { ...GROUP, parts: [{ ...createTwig('#5E4630'), length: 42, width: 30, swelling: 0, parts: [needles] }] };
}

const LARCH_SCALE = { ...BLADE, profile: PROFILES.pear, length: 150, width: 128, camber: 0.16 };

const EUROPEAN_LARCH_CONE = createCone({
  length: 300,
  width: 120,
  scaleCount: 46,
  coneScale: {
    ...LARCH_SCALE,
    pitch: 36,
    curl: -14,
    material: createScaleMaterial(['#4E2E1A', '#96683C', '#BC9462'], '#D6B888')
  }
});

const JAPANESE_LARCH_CONE = createCone({
  length: 210,
  width: 135,
  scaleCount: 46,
  coneScale: {
    ...LARCH_SCALE,
    length: 175,
    pitch: 32,
    curl: 135,
    curlFrom: 0.66,
    camber: 0.09,
    material: createScaleMaterial(['#4A2818', '#8E5A34', '#BC8C5A'], '#D2AE7E')
  }
});

export default {
  'european-larch': [
    {
      ...createTwig('#C2A868'),
      x: -430,
      y: -400,
      heading: 76,
      endHeading: 62,
      length: 900,
      parts: [
        { ...createLarchRosette('#74A63E'), at: 0.46, heading: 155 },
        { ...createLarchRosette('#74A63E'), at: 0.9, heading: 140 },
        {
          ...BROWN_STALK,
          at: 0.24,
          heading: -5,
          length: 60,
          width: 26,
          parts: [{ ...EUROPEAN_LARCH_CONE, heading: -12, pitch: 10, scale: 1.2 }]
        },
        {
          ...BROWN_STALK,
          at: 0.73,
          length: 60,
          width: 26,
          parts: [{ ...EUROPEAN_LARCH_CONE, heading: 4, pitch: 14, scale: 1.35 }]
        }
      ]
    }
  ],
  'japanese-larch': [
    {
      ...createTwig('#A8522E'),
      x: -470,
      y: 0,
      heading: 100,
      endHeading: 122,
      length: 900,
      parts: [
        { ...createLarchRosette('#5A9078'), at: 0.2, heading: 195 },
        { ...createLarchRosette('#5A9078'), at: 0.62, heading: 200 },
        {
          ...BROWN_STALK,
          at: 0.24,
          length: 80,
          width: 26,
          parts: [{ ...JAPANESE_LARCH_CONE, heading: -4, pitch: 14, scale: 1.3 }]
        },
        {
          ...BROWN_STALK,
          at: 0.86,
          heading: 20,
          length: 130,
          width: 26,
          parts: [{ ...JAPANESE_LARCH_CONE, heading: 20, pitch: 42, scale: 1.25 }]
        }
      ]
    }
  ]
};
