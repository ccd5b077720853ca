import { createCalyx } from '../organs/calyx.mjs';
import { GREEN_STALK, RED_STALK } from '../organs/twigs.mjs';
import { CLUSTER, LEAF, SOLID } from '../parts/index.mjs';

const ELDERBERRY = {
  ...SOLID,
  length: 60,
  width: 58,
  material: { colors: ['#3C1C38', '#1E1628'], gloss: 0.95 },
  tipParts: [createCalyx({ length: 7, pitch: 85, color: '#7A5C5C' })]
};

const ELDER_STALK = { ...RED_STALK, material: { colors: ['#962E52', '#AC3558'], outline: 0.3 } };

const DOGWOOD_BERRY = {
  ...SOLID,
  length: 104,
  width: 108,
  material: { colors: ['#262838', '#1B1C28'], gloss: 0.6, sheen: 0.15 },
  tipParts: [{ ...createCalyx({ length: 11, pitch: 75, color: '#A59684' }), count: 4 }]
};

const UNRIPE_BERRY = {
  ...SOLID,
  length: 175,
  width: 175,
  material: { colors: ['#A9C653', '#7FAE3A', '#6C9E34'], gloss: 0.7 },
  tipParts: [createCalyx({ length: 18, pitch: 80, color: '#5C5228' })]
};

export const UNRIPE_BUNCH = [
  {
    ...GREEN_STALK,
    y: 450,
    heading: 155,
    endHeading: 180,
    length: 140,
    width: 24,
    parts: [
      {
        ...CLUSTER,
        heading: 180,
        count: 11,
        distance: 440,
        width: 660,
        height: 380,
        depth: 130,
        stalkWidth: 12,
        material: GREEN_STALK.material,
        variants: [UNRIPE_BERRY]
      }
    ]
  }
];

export default {
  elder: [
    {
      ...ELDER_STALK,
      x: 110,
      y: 480,
      heading: 235,
      endHeading: 182,
      length: 220,
      width: 20,
      parts: [
        {
          ...CLUSTER,
          heading: 182,
          count: 125,
          distance: 500,
          width: 900,
          height: 330,
          depth: 130,
          arch: 190,
          stalkWidth: 4.6,
          material: ELDER_STALK.material,
          variants: [ELDERBERRY]
        }
      ]
    }
  ],
  dogwood: [
    {
      ...RED_STALK,
      material: { colors: ['#8E2428', '#B03A34'], gloss: 0.4 },
      x: -20,
      y: -500,
      heading: 10,
      endHeading: 0,
      length: 370,
      width: 22,
      parts: [
        { ...LEAF, speciesId: 'dogwood', at: 0.35, heading: -76, length: 330 },
        { ...LEAF, speciesId: 'dogwood', at: 0.35, heading: 80, length: 330 },
        {
          ...CLUSTER,
          count: 24,
          distance: 390,
          width: 740,
          height: 260,
          depth: 110,
          stalkWidth: 8,
          material: { colors: ['#A83632', '#B9483A'] },
          variants: [DOGWOOD_BERRY]
        }
      ]
    }
  ]
};
