import { getFractions } from '../../common/geometry.mjs';
import { createCalyx } from '../organs/calyx.mjs';
import { BROWN_STALK, createSmallBud, createTwig } from '../organs/twigs.mjs';
import { BLADE, GROUP, PROFILES, SOLID } from '../parts/index.mjs';

const LABURNUM_POD = {
  ...SOLID,
  profile: '0,0 14,5 40,15 49,23 38,31 50,40 39,49 50,58 40,67 50,77 40,88 14,96 0,100',
  length: 500,
  width: 76,
  thickness: 44,
  bend: 34,
  parts: [createCalyx({ length: 32, pitch: 30, color: '#7C6A3C' })]
};

const POD_MARKINGS = [
  { type: 'blotches', color: '#6E5230', coverage: 0.3, opacity: 0.35 },
  { type: 'rings', color: '#E4DDB4', count: 60, opacity: 0.15 }
];

const GREEN_POD = {
  ...LABURNUM_POD,
  material: { colors: ['#8CA64C', '#A6BA62', '#98A452'], gloss: 0.35, patterns: POD_MARKINGS }
};

const DRY_POD = {
  ...LABURNUM_POD,
  material: { colors: ['#94764A', '#B4965E', '#8E6C42'], gloss: 0.3, patterns: POD_MARKINGS }
};

const POD_VALVE = {
  ...BLADE,
  profile: PROFILES.needle,
  length: 500,
  width: 78,
  camber: -0.15,
  material: { colors: ['#DCC898', '#EADCB4'], patterns: [{ type: 'margin', color: '#7C5A34', width: 0.35 }] }
};

const LABURNUM_SEEDS = getFractions(5).map(fraction => ({
  ...SOLID,
  y: 70 + fraction * 300,
  z: 8,
  length: 52,
  width: 40,
  thickness: 26,
  material: { colors: ['#281E1C'], gloss: 0.9 }
}));

const OPEN_POD = {
  ...GROUP,
  parts: [
    { ...POD_VALVE, z: -20, heading: -7 },
    { ...POD_VALVE, heading: 6, parts: LABURNUM_SEEDS }
  ]
};

function createStalkedPod(pod, { at, heading, z = 0 }) {
  return {
    ...BROWN_STALK,
    at,
    heading: 180 + (heading - 180) * 3.5,
    endHeading: heading,
    length: 110,
    width: 8,
    parts: [{ ...pod, heading, z }]
  };
}

export default {
  laburnum: [
    {
      ...createTwig('#71804A'),
      x: -380,
      y: 440,
      heading: 78,
      endHeading: 92,
      length: 520,
      parts: [
        { ...createSmallBud('#B4B8A0'), heading: 80 },
        {
          ...BROWN_STALK,
          at: 0.6,
          heading: 150,
          endHeading: 184,
          length: 420,
          width: 14,
          parts: [
            createStalkedPod(GREEN_POD, { at: 0.22, heading: 212, z: -30 }),
            createStalkedPod(DRY_POD, { at: 0.32, heading: 142, z: -30 }),
            createStalkedPod(DRY_POD, { at: 0.58, heading: 202 }),
            createStalkedPod(OPEN_POD, { at: 0.82, heading: 158, z: 20 }),
            createStalkedPod(GREEN_POD, { at: 1, heading: 186 })
          ]
        }
      ]
    }
  ]
};
