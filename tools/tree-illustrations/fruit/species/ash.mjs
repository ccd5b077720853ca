import { getFractions, lerp } from '../../common/geometry.mjs';
import { BROWN_STALK, createSmallBud, createTwig } from '../organs/twigs.mjs';
import { BLADE, GROUP, PROFILES, SOLID } from '../parts/index.mjs';

const ASH_KEY = {
  ...BLADE,
  profile: '0,0 18,3 32,20 44,48 50,72 42,90 20,99.5 0,98.5',
  length: 400,
  width: 88,
  bend: 12,
  ripples: { count: 1, depth: 10 },
  parts: [
    {
      ...SOLID,
      profile: PROFILES.spindle,
      length: 225,
      width: 52,
      thickness: 26,
      material: {
        colors: ['#8A7C3A', '#A99A50'],
        outline: 0.1,
        patterns: [{ type: 'streaks', color: '#5E5226', count: 30, opacity: 0.5 }]
      }
    }
  ]
};

const ASH_KEY_VEINS = [
  { type: 'streaks', color: '#6E6230', count: 22, opacity: 0.45 },
  { type: 'midrib', color: '#77682F', width: 0.05, opacity: 0.6 }
];

const ASH_KEY_MATERIALS = [
  { colors: ['#94A046', '#B5C063', '#C3C070'], patterns: ASH_KEY_VEINS },
  { colors: ['#9A8444', '#C2A464', '#CDB078'], patterns: ASH_KEY_VEINS },
  { colors: ['#97963F', '#BDB45E', '#C9AE6A'], patterns: ASH_KEY_VEINS }
];

function createAshKeyFan({ count, spread, stalkLength, z }) {
  return getFractions(count).map((fraction, index) => {
    const turn = lerp(-spread, spread, fraction);
    const key = {
      ...ASH_KEY,
      heading: 180 + turn * 0.45,
      spin: 20,
      material: ASH_KEY_MATERIALS[index % ASH_KEY_MATERIALS.length]
    };

    return {
      ...BROWN_STALK,
      z,
      heading: 180 + turn,
      endHeading: key.heading,
      length: stalkLength * (index % 2 ? 0.72 : 1),
      width: 7,
      parts: [key]
    };
  });
}

export default {
  ash: [
    {
      ...createTwig('#8E9080'),
      x: -330,
      y: 400,
      heading: 80,
      endHeading: 78,
      length: 560,
      width: 38,
      parts: [
        { ...createSmallBud('#262424'), heading: 78, scale: 1.6 },
        { ...createSmallBud('#262424'), at: 0.9, heading: 15 },
        { ...createSmallBud('#262424'), at: 0.9, heading: 140 },
        {
          ...BROWN_STALK,
          at: 0.55,
          heading: 170,
          endHeading: 182,
          length: 330,
          width: 13,
          parts: [
            { ...GROUP, at: 0.3, parts: createAshKeyFan({ count: 8, spread: 78, stalkLength: 215, z: -50 }) },
            ...createAshKeyFan({ count: 5, spread: 46, stalkLength: 170, z: 10 })
          ]
        }
      ]
    }
  ]
};
