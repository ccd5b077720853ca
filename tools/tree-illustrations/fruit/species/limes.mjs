import { createBractMaterial } from '../organs/materials.mjs';
import { GREEN_STALK } from '../organs/twigs.mjs';
import { BLADE, CLUSTER, GROUP, PROFILES, SOLID } from '../parts/index.mjs';

const LIME_BRACT = {
  ...BLADE,
  profile: '0,0 22,4 41,18 49,42 50,66 42,86 23,97 0,100',
  z: -12,
  length: 680,
  width: 165,
  camber: -0.05,
  ripples: { count: 1, depth: 7 },
  material: createBractMaterial(['#AEBC56', '#CBCB70', '#C9B866'])
};

const LIME_STALK = { ...GREEN_STALK, material: { colors: ['#9A9E4C', '#A5A656'] } };

const LIME_FRUITS = { ...CLUSTER, depth: 40, forkAt: 0.2, stalkWidth: 8, material: LIME_STALK.material };

const LIME_NUT = {
  ...SOLID,
  material: {
    colors: ['#8E9C58', '#A5AA6A', '#989458'],
    sheen: 0.25,
    patterns: [{ type: 'speckles', color: '#E0E0C0', size: 6, coverage: 0.5, opacity: 0.35 }]
  },
  tipParts: [
    { ...SOLID, profile: PROFILES.thorn, y: -3, length: 18, width: 20, material: { colors: ['#8A8450', '#5A4626'] } }
  ]
};

const RIBBED_LIME_NUT = {
  ...LIME_NUT,
  length: 250,
  width: 222,
  ribs: { count: 5, depth: 0.11 },
  material: {
    ...LIME_NUT.material,
    patterns: [...LIME_NUT.material.patterns, { type: 'seams', count: 5, color: '#77784A', width: 0.09, opacity: 0.8 }]
  }
};

export default {
  'small-leaved-lime': [
    {
      ...GROUP,
      x: -330,
      y: -440,
      heading: 62,
      parts: [
        LIME_BRACT,
        {
          ...LIME_STALK,
          length: 260,
          parts: [
            {
              ...LIME_STALK,
              heading: -25,
              endHeading: -62,
              length: 280,
              pitch: 8,
              parts: [
                {
                  ...LIME_FRUITS,
                  heading: -60,
                  count: 9,
                  distance: 330,
                  width: 660,
                  height: 190,
                  arch: 140,
                  variants: [
                    { ...LIME_NUT, length: 104, width: 96, material: { colors: ['#A5A458', '#B09A5A'], gloss: 0.25 } }
                  ]
                }
              ]
            }
          ]
        }
      ]
    }
  ],
  'large-leaved-lime': [
    {
      ...GROUP,
      x: 330,
      y: 440,
      heading: 256,
      parts: [
        { ...LIME_BRACT, length: 760, width: 190 },
        {
          ...LIME_STALK,
          length: 290,
          width: 14,
          parts: [
            {
              ...LIME_STALK,
              heading: -30,
              endHeading: -78,
              length: 290,
              pitch: 8,
              width: 13,
              parts: [
                {
                  ...LIME_STALK,
                  heading: -135,
                  endHeading: -105,
                  length: 270,
                  parts: [{ ...RIBBED_LIME_NUT, heading: -102, pitch: 10, spin: 20 }]
                },
                { ...LIME_STALK, heading: -78, length: 330, parts: [{ ...RIBBED_LIME_NUT, heading: -76, pitch: 42 }] },
                {
                  ...LIME_STALK,
                  heading: -20,
                  endHeading: -50,
                  length: 270,
                  parts: [{ ...RIBBED_LIME_NUT, heading: -52, pitch: 18, spin: 36 }]
                }
              ]
            }
          ]
        }
      ]
    }
  ],
  'common-lime': [
    {
      ...GROUP,
      x: -330,
      y: 440,
      heading: 106,
      parts: [
        { ...LIME_BRACT, length: 760 },
        {
          ...LIME_STALK,
          length: 300,
          width: 13,
          parts: [
            {
              ...LIME_STALK,
              heading: 30,
              endHeading: 78,
              length: 300,
              pitch: 8,
              parts: [
                {
                  ...LIME_FRUITS,
                  heading: 78,
                  count: 6,
                  distance: 330,
                  width: 700,
                  height: 240,
                  variants: [{ ...LIME_NUT, length: 170, width: 152, ribs: { count: 5, depth: 0.04 } }]
                }
              ]
            }
          ]
        }
      ]
    }
  ]
};
