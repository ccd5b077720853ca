import { createScalyCatkin } from '../organs/catkins.mjs';
import { createScaleMaterial } from '../organs/materials.mjs';
import { BROWN_STALK, createTwig, DOWN, GREEN_STALK } from '../organs/twigs.mjs';
import { BLADE, GROUP, LEAF, PROFILES, SOLID } from '../parts/index.mjs';

function createBirchSeed(wing) {
  const material = {
    colors: ['#D9BC82', '#EDDDB4'],
    patterns: [{ type: 'streaks', color: '#B8965C', count: 20, opacity: 0.4 }]
  };
  const half = {
    ...GROUP,
    parts: [
      { ...BLADE, profile: PROFILES.round, camber: 0.02, ...wing, material },
      { ...BROWN_STALK, y: 48, z: 8, endHeading: 40, length: 42, width: 5 }
    ]
  };
  const nutlet = {
    ...SOLID,
    profile: PROFILES.spindle,
    y: -62,
    length: 120,
    width: 58,
    thickness: 30,
    material: { colors: ['#94602E', '#B07C3C'] }
  };

  return { ...GROUP, parts: [half, { ...half, isMirrored: true }, nutlet] };
}

function createBirchScale(sideLobe) {
  const lobe = { ...BLADE, camber: 0.05, material: createScaleMaterial(['#A87C40', '#BE9450'], '#8A5E30') };
  const side = { ...lobe, profile: PROFILES.egg, y: 105, length: 100, width: 72, ...sideLobe };

  return { ...GROUP, parts: [{ ...lobe, z: 3, length: 200, width: 58 }, side, { ...side, isMirrored: true }] };
}

const SILVER_BIRCH_CATKIN = { length: 500, width: 104, bend: 26, scaleCount: 300 };

const DOWNY_BIRCH_CATKIN = { length: 390, width: 108, bend: -20, scaleCount: 240 };

const RIPE_SCALES = { colors: ['#9A7438', '#C39E58'], marginColor: '#754A24' };

const GREEN_SCALES = { colors: ['#74963A', '#A3B856'], marginColor: '#7C7432' };

export default {
  'silver-birch': [
    {
      ...createTwig('#5E4034'),
      x: -470,
      y: 430,
      heading: 80,
      endHeading: 118,
      length: 680,
      width: 17,
      parts: [
        { ...LEAF, speciesId: 'silver-birch', heading: 128, length: 290 },
        {
          ...GREEN_STALK,
          at: 0.24,
          heading: 170,
          endHeading: 186,
          length: 150,
          parts: [{ ...createScalyCatkin({ ...SILVER_BIRCH_CATKIN, ...GREEN_SCALES }), heading: 184 }]
        },
        {
          ...BROWN_STALK,
          at: 0.56,
          heading: 160,
          endHeading: 182,
          length: 210,
          parts: [{ ...createScalyCatkin({ ...SILVER_BIRCH_CATKIN, ...RIPE_SCALES }), heading: 178, scale: 1.12 }]
        }
      ]
    },
    { ...createBirchSeed({ heading: 72, length: 150, width: 150 }), x: 290, y: -90 },
    { ...createBirchScale({ heading: 88, bend: 26 }), x: 290, y: -410 }
  ],
  'downy-birch': [
    {
      ...createTwig('#6C5A4C'),
      x: -470,
      y: 60,
      heading: 58,
      endHeading: 66,
      length: 640,
      width: 20,
      rows: [{ count: 900, from: 0, part: { ...DOWN, z: 8, pitch: 80, length: 18, colors: ['#B9B2A0', '#E8E4D6'] } }],
      parts: [
        { ...LEAF, speciesId: 'downy-birch', heading: 78, length: 290 },
        {
          ...GREEN_STALK,
          at: 0.26,
          heading: 140,
          endHeading: 186,
          length: 120,
          parts: [{ ...createScalyCatkin({ ...DOWNY_BIRCH_CATKIN, ...RIPE_SCALES }), heading: 188, scale: 1.12 }]
        },
        {
          ...GREEN_STALK,
          at: 0.66,
          heading: 125,
          endHeading: 178,
          length: 140,
          parts: [{ ...createScalyCatkin({ ...DOWNY_BIRCH_CATKIN, ...GREEN_SCALES }), heading: 178, scale: 1.1 }]
        }
      ]
    },
    { ...createBirchSeed({ heading: 88, length: 88, width: 112 }), x: 300, y: 0, scale: 1.15 },
    { ...createBirchScale({ y: 85, heading: 56 }), x: 300, y: -380, scale: 1.15 }
  ]
};
