import { getFractions, lerp } from '../../common/geometry.mjs';
import { createSmallBud, createTwig, GREEN_STALK } from '../organs/twigs.mjs';
import { BLADE, PROFILES, SOLID } from '../parts/index.mjs';

function createElmSamara({ seedY, seedColors, colors, ...wing }) {
  const patterns = [
    { type: 'veins', color: '#7C8A3E', count: 30, sweep: 0.3, opacity: 0.4 },
    { type: 'midrib', color: '#77803A', width: 0.025 },
    { type: 'margin', color: '#96803E', width: 0.16, opacity: 0.85 }
  ];
  const seed = {
    ...SOLID,
    profile: PROFILES.egg,
    y: seedY,
    length: 100,
    width: 80,
    thickness: 22,
    material: { colors: seedColors, outline: 0.1 }
  };
  const calyx = {
    ...SOLID,
    profile: PROFILES.bowl,
    y: -22,
    length: 46,
    width: 34,
    teeth: { count: 5, depth: 0.3 },
    material: { colors: ['#8A9444', '#7E4630'] }
  };

  return {
    ...BLADE,
    ...wing,
    camber: 0.04,
    ripples: { count: 2, depth: 4 },
    material: { colors, patterns },
    parts: [seed, calyx]
  };
}

function createElmBunch(samara, { at, count, fromHeading, toHeading }) {
  return getFractions(count).map((fraction, index) => {
    const heading = lerp(fromHeading, toHeading, fraction);

    return {
      ...GREEN_STALK,
      at,
      z: (index % 2) * 60 + index * 9,
      heading,
      length: index % 2 ? 45 : 85,
      width: 8,
      parts: [{ ...samara, heading }]
    };
  });
}

const WYCH_ELM_SAMARA = createElmSamara({
  profile: '0,0 14,7 37,24 50,50 44,77 28,94 12,100 4,97 0,90',
  length: 310,
  width: 225,
  seedY: 100,
  colors: ['#A2BE52', '#C2D272', '#BECA6A'],
  seedColors: ['#93A544', '#A88E4A']
});

const ENGLISH_ELM_SAMARA = createElmSamara({
  profile: '0,0 14,6 36,23 49,50 47,76 32,95 14,100 5,93 0,78',
  length: 260,
  width: 245,
  seedY: 104,
  colors: ['#C3C97C', '#DEDAA0', '#DACD98'],
  seedColors: ['#B08648', '#A8503E']
});

const ELM_BUD = createSmallBud('#54362C');

export default {
  'wych-elm': [
    {
      ...createTwig('#6A5442'),
      x: -520,
      y: 20,
      heading: 66,
      endHeading: 52,
      length: 820,
      z: -40,
      parts: [
        { ...ELM_BUD, heading: 50, scale: 1.2 },
        ...createElmBunch(WYCH_ELM_SAMARA, { at: 0.48, count: 7, fromHeading: -70, toHeading: 218 })
      ]
    },
    { ...WYCH_ELM_SAMARA, x: 190, y: -490, z: 200, heading: 20, scale: 1.45 }
  ],
  'english-elm': [
    {
      ...createTwig('#7C5A40'),
      x: -400,
      y: -440,
      heading: 14,
      endHeading: 42,
      length: 1020,
      z: -40,
      width: 24,
      parts: [
        { ...ELM_BUD, heading: 40 },
        { ...ELM_BUD, at: 0.15, heading: 60 },
        { ...ELM_BUD, at: 0.3, heading: -25 },
        ...createElmBunch(ENGLISH_ELM_SAMARA, { at: 0.62, count: 4, fromHeading: -95, toHeading: 110 })
      ]
    },
    { ...ENGLISH_ELM_SAMARA, x: 120, y: -480, z: 200, heading: 16, scale: 1.65 }
  ]
};
