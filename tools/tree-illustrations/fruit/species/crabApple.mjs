import { createCalyx } from '../organs/calyx.mjs';
import { BROWN_STALK, createSmallBud, createTwig } from '../organs/twigs.mjs';
import { LEAF, SOLID } from '../parts/index.mjs';

const CRAB_APPLE = {
  ...SOLID,
  profile: '0,12 7,7 18,1.5 35,8 47,27 50,49 45,73 33,92 19,99.5 8,97 0,94',
  y: 30,
  length: 350,
  width: 385,
  lobes: { count: 5, depth: 0.008 },
  tipParts: [createCalyx({ length: 50, pitch: 48, color: '#65492E' })],
  material: {
    colors: ['#9DAE3E', '#BFC64A', '#D2CB54'],
    gloss: 0.55,
    patterns: [
      { type: 'blotches', color: '#D9803A', size: 900, coverage: 0.36, opacity: 0.6 },
      { type: 'speckles', color: '#8A7A38', coverage: 0.12, opacity: 0.6 },
      { type: 'band', color: '#94783E', to: 0.1, softness: 0.06, opacity: 0.8 }
    ]
  }
};

export default {
  'crab-apple': [
    {
      ...createTwig('#6E5240'),
      x: -380,
      y: 300,
      heading: 76,
      endHeading: 92,
      length: 480,
      width: 34,
      parts: [
        { ...LEAF, speciesId: 'crab-apple', at: 0.9, heading: 84, length: 290 },
        { ...createSmallBud('#8A4630'), heading: 60 },
        {
          ...BROWN_STALK,
          at: 0.7,
          heading: 222,
          endHeading: 192,
          length: 330,
          width: 15,
          parts: [{ ...CRAB_APPLE, heading: 196, pitch: -26 }]
        },
        {
          ...BROWN_STALK,
          at: 0.72,
          heading: 145,
          endHeading: 168,
          length: 500,
          pitch: 10,
          width: 15,
          parts: [{ ...CRAB_APPLE, heading: 155, pitch: 48 }]
        }
      ]
    }
  ]
};
