import { CONE_SCALE, createCone } from '../organs/cone.mjs';
import { createNeedle } from '../organs/coniferShoots.mjs';
import { createScaleMaterial } from '../organs/materials.mjs';
import { BROWN_STALK, createTwig } from '../organs/twigs.mjs';
import { PROFILES } from '../parts/index.mjs';

const NORWAY_SPRUCE_CONE = createCone({
  profile: '0,0 26,2 43,9 50,26 49,52 42,76 27,93 0,100',
  length: 800,
  width: 150,
  scaleCount: 170,
  coneScale: {
    ...CONE_SCALE,
    profile: '0,0 24,14 44,38 50,56 35,78 14,96 7,100 0,97',
    length: 135,
    width: 98,
    pitch: 21,
    curl: -10,
    material: { ...createScaleMaterial(['#5A3018', '#96582C', '#C08A4C'], '#CFA468'), gloss: 0.45 }
  }
});

const SITKA_SPRUCE_CONE = createCone({
  profile: PROFILES.cylinder,
  length: 500,
  width: 150,
  scaleCount: 115,
  coreColor: '#9A7040',
  coneScale: {
    ...CONE_SCALE,
    length: 128,
    width: 90,
    pitch: 28,
    ripples: { count: 4.5, depth: 4.5, fray: 5 },
    material: createScaleMaterial(['#8A5E32', '#C9A068', '#E0C492'], '#EAD6AC')
  }
});

export default {
  'norway-spruce': [
    {
      ...createTwig('#B0703A'),
      x: -480,
      y: 340,
      heading: 70,
      endHeading: 92,
      length: 720,
      width: 24,
      rows: [{ count: 190, disorder: 6, part: createNeedle({ color: '#37702F', length: 105, width: 10, pitch: 48 }) }],
      parts: [
        {
          ...BROWN_STALK,
          at: 0.3,
          heading: 140,
          pitch: 55,
          length: 130,
          width: 26,
          parts: [{ ...NORWAY_SPRUCE_CONE, z: 60, heading: 150 }]
        }
      ]
    }
  ],
  'sitka-spruce': [
    {
      ...createTwig('#C4A874'),
      x: 420,
      y: 290,
      heading: 290,
      endHeading: 266,
      length: 720,
      width: 24,
      rows: [
        {
          count: 150,
          disorder: 6,
          variants: ['#3E7462', '#4A806C', '#94B8B4'].map(color =>
            createNeedle({ profile: PROFILES.teardrop, color, length: 135, width: 12, pitch: 62 })
          )
        }
      ],
      parts: [
        {
          ...BROWN_STALK,
          at: 0.44,
          heading: 200,
          pitch: 55,
          length: 150,
          width: 26,
          parts: [{ ...SITKA_SPRUCE_CONE, z: 70, heading: 198, scale: 1.15 }]
        }
      ]
    }
  ]
};
