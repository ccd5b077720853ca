import { CONE_SCALE, createCone } from '../organs/cone.mjs';
import { createNeedle } from '../organs/coniferShoots.mjs';
import { createScaleMaterial } from '../organs/materials.mjs';
import { BROWN_STALK, createSmallBud, createTwig } from '../organs/twigs.mjs';
import { BLADE, GROUP, PROFILES } from '../parts/index.mjs';

const BRACT_PRONG = { ...BLADE, camber: 0.2, material: createScaleMaterial(['#C9A05C', '#E6C88A'], '#B48A4A') };

const DOUGLAS_FIR_BRACT = {
  ...GROUP,
  y: 50,
  z: 34,
  pitch: 26,
  parts: [
    { ...BRACT_PRONG, profile: PROFILES.needle, length: 130, width: 40 },
    { ...BRACT_PRONG, y: 70, z: 2, length: 140, width: 13 },
    { ...BRACT_PRONG, x: 6, y: 62, heading: 15, length: 100, width: 25 },
    { ...BRACT_PRONG, x: -6, y: 62, heading: -15, length: 100, width: 25 }
  ]
};

const DOUGLAS_FIR_SCALE = {
  ...CONE_SCALE,
  length: 175,
  width: 160,
  pitch: 28,
  curl: -14,
  material: createScaleMaterial(['#42261A', '#7A4A2C', '#96643E'], '#A67A52')
};

const DOUGLAS_FIR_CONE = createCone({
  profile: PROFILES.egg,
  length: 500,
  width: 190,
  scaleCount: 46,
  rosetteScale: DOUGLAS_FIR_SCALE,
  coneScale: { ...GROUP, parts: [DOUGLAS_FIR_SCALE, DOUGLAS_FIR_BRACT] }
});

const GRAND_FIR_CONE = createCone({
  profile: PROFILES.cylinder,
  length: 600,
  width: 215,
  scaleCount: 150,
  coreColor: '#5E7032',
  coneScale: {
    ...CONE_SCALE,
    profile: PROFILES.fan,
    length: 96,
    width: 128,
    pitch: 38,
    curl: -40,
    material: createScaleMaterial(['#4C5C28', '#7C9440', '#9CA850'], '#86663E')
  }
});

const GRAND_FIR_SCALE = {
  ...BLADE,
  profile: '0,0 5,14 16,30 42,48 50,68 38,89 18,98 0,100',
  length: 180,
  width: 210,
  material: createScaleMaterial(['#6A4224', '#A87442', '#96703E'], '#66502E')
};

export default {
  'douglas-fir': [
    {
      ...createTwig('#8E7A48'),
      x: -420,
      y: 340,
      heading: 76,
      endHeading: 92,
      length: 720,
      width: 22,
      rows: [
        {
          count: 120,
          to: 0.94,
          disorder: 8,
          part: createNeedle({ color: '#3F7E3C', length: 140, width: 13, pitch: 56 })
        }
      ],
      parts: [
        { ...createSmallBud('#94401F'), z: 40, heading: 92, scale: 1.5 },
        {
          ...BROWN_STALK,
          at: 0.46,
          heading: 170,
          pitch: 50,
          length: 150,
          width: 26,
          parts: [{ ...DOUGLAS_FIR_CONE, z: 80, heading: 172, scale: 1.1 }]
        }
      ]
    }
  ],
  'grand-fir': [
    {
      ...createTwig('#7C7440'),
      x: -460,
      y: -290,
      heading: 92,
      endHeading: 86,
      length: 880,
      width: 26,
      rows: [
        {
          count: 30,
          perNode: 2,
          isFlat: true,
          disorder: 3,
          variants: [175, 125].map(length =>
            createNeedle({ profile: PROFILES.cylinder, color: '#2B6630', length, width: 20, heading: 80 })
          )
        }
      ],
      parts: [{ ...GRAND_FIR_CONE, at: 0.42, y: 10, z: 110, scale: 1.12 }]
    },
    { ...GRAND_FIR_SCALE, x: 270, y: 100, heading: 20 }
  ]
};
