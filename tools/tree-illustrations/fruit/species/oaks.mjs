import { createAcorn, ENGLISH_ACORN, HOLM_ACORN, RED_ACORN, SESSILE_ACORN, TURKEY_ACORN } from '../organs/acorns.mjs';
import { BROWN_STALK, createSmallBud, createTwig, GREEN_STALK } from '../organs/twigs.mjs';
import { LEAF, TUFT } from '../parts/index.mjs';

const RIPE_COLORS = ['#D9BC72', '#BE8A3E', '#A0642A', '#7E4A22'];

const UNRIPE_COLORS = ['#D5DA86', '#AFC254', '#8CAA3C', '#86963C'];

const OAK_BUD = createSmallBud('#A06C3A');

const WHISKERED_BUD = {
  ...OAK_BUD,
  parts: [
    { ...TUFT, count: 14, length: 105, spread: 45, curl: 70, width: 3, opacity: 1, colors: ['#8A6A40', '#6E5232'] }
  ]
};

export default {
  'english-oak': [
    {
      ...createTwig('#75604A'),
      x: -330,
      y: 330,
      heading: 72,
      endHeading: 92,
      length: 520,
      parts: [
        { ...LEAF, speciesId: 'english-oak', at: 0.95, heading: 128, length: 440 },
        { ...OAK_BUD, heading: 88 },
        { ...OAK_BUD, at: 0.98, heading: 35, scale: 0.85 },
        { ...OAK_BUD, at: 0.25, heading: 25, scale: 0.85 },
        {
          ...GREEN_STALK,
          at: 0.6,
          heading: 165,
          endHeading: 188,
          length: 440,
          width: 16,
          parts: [
            {
              ...GREEN_STALK,
              at: 0.68,
              heading: 250,
              endHeading: 228,
              length: 70,
              width: 17,
              parts: [{ ...createAcorn(ENGLISH_ACORN, UNRIPE_COLORS), heading: 230, pitch: 12 }]
            },
            { ...createAcorn(ENGLISH_ACORN, RIPE_COLORS), heading: 150, pitch: 12 }
          ]
        }
      ]
    }
  ],
  'sessile-oak': [
    {
      ...createTwig('#6F6050'),
      x: -170,
      y: -500,
      heading: 30,
      endHeading: 8,
      length: 480,
      width: 36,
      parts: [
        { ...LEAF, speciesId: 'sessile-oak', at: 0.9, heading: -22, length: 480 },
        { ...OAK_BUD, at: 0.35, heading: -25, scale: 1.2 },
        { ...createAcorn(SESSILE_ACORN, UNRIPE_COLORS), at: 0.86, heading: -88, pitch: 14 },
        { ...createAcorn(SESSILE_ACORN, RIPE_COLORS), heading: 24, pitch: 10 },
        { ...createAcorn(SESSILE_ACORN, RIPE_COLORS), at: 0.8, heading: 112, pitch: 18 }
      ]
    }
  ],
  'red-oak': [
    {
      ...createTwig('#74442F'),
      x: -440,
      y: 250,
      heading: 66,
      endHeading: 84,
      length: 640,
      width: 34,
      parts: [
        { ...createSmallBud('#94452A'), heading: 82, scale: 1.3 },
        { ...createSmallBud('#94452A'), at: 0.97, heading: 30 },
        {
          ...BROWN_STALK,
          at: 0.36,
          heading: 185,
          length: 85,
          width: 32,
          parts: [{ ...createAcorn(RED_ACORN, ['#C08A4E', '#A05E30', '#86462A']), heading: 192, pitch: -8 }]
        },
        {
          ...BROWN_STALK,
          at: 0.84,
          heading: 150,
          length: 100,
          width: 32,
          parts: [{ ...createAcorn(RED_ACORN, ['#C9A558', '#AE7436', '#8E5229']), heading: 140, pitch: 6, scale: 0.92 }]
        }
      ]
    },
    { ...createAcorn(RED_ACORN, ['#B87E48', '#9A562E', '#7C4026']), x: -40, y: -210, heading: 118, pitch: -32 }
  ],
  'holm-oak': [
    {
      ...createTwig('#96917C'),
      x: -400,
      y: 150,
      heading: 70,
      endHeading: 86,
      length: 560,
      width: 24,
      parts: [
        { ...LEAF, speciesId: 'holm-oak', at: 0.25, heading: 32, length: 330, isUnderside: true },
        { ...LEAF, speciesId: 'holm-oak', heading: 62, length: 330 },
        {
          ...createTwig('#A5A28A'),
          at: 0.7,
          heading: 170,
          length: 220,
          width: 22,
          parts: [
            { ...createAcorn(HOLM_ACORN, UNRIPE_COLORS), at: 0.6, x: -8, heading: 240, pitch: 12, scale: 1.15 },
            { ...createAcorn(HOLM_ACORN, ['#C9B064', '#96622E', '#5E3820']), heading: 148, pitch: 12, scale: 1.25 }
          ]
        }
      ]
    }
  ],
  'turkey-oak': [
    {
      ...createTwig('#7B6E58'),
      x: -380,
      y: 210,
      heading: 68,
      endHeading: 84,
      length: 660,
      parts: [
        { ...WHISKERED_BUD, heading: 78 },
        { ...WHISKERED_BUD, at: 0.2, heading: 10 },
        { ...WHISKERED_BUD, at: 0.6, heading: 20 },
        {
          ...BROWN_STALK,
          at: 0.36,
          heading: 195,
          length: 105,
          width: 26,
          parts: [
            { ...createAcorn(TURKEY_ACORN, ['#C9CB74', '#A9B24C', '#A08A38']), heading: 202, pitch: 10, scale: 1.05 }
          ]
        },
        {
          ...BROWN_STALK,
          at: 0.74,
          heading: 165,
          length: 85,
          width: 26,
          parts: [
            { ...createAcorn(TURKEY_ACORN, ['#D6A85C', '#B87434', '#8E4C24']), heading: 160, pitch: 12, scale: 1.2 }
          ]
        }
      ]
    }
  ]
};
