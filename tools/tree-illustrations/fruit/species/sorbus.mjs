import { createCalyx } from '../organs/calyx.mjs';
import { BROWN_STALK, createSmallBud, createTwig, RED_STALK } from '../organs/twigs.mjs';
import { CLUSTER, LEAF, PROFILES, SOLID } from '../parts/index.mjs';

const ROWAN_BERRY = {
  ...SOLID,
  length: 98,
  width: 104,
  material: { colors: ['#F07E22', '#E5481A', '#D5341A'], gloss: 0.75 },
  tipParts: [createCalyx({ length: 15, pitch: 88 })]
};

const WHITEBEAM_BERRY = {
  ...SOLID,
  length: 162,
  width: 146,
  tipParts: [createCalyx({ length: 26, pitch: 55, color: '#A0937A' })],
  material: {
    colors: ['#DE6A2A', '#CC2E1E', '#B9261E'],
    gloss: 0.5,
    sheen: 0.3,
    patterns: [
      { type: 'speckles', color: '#F4D6B0', coverage: 0.15, opacity: 0.85 },
      { type: 'band', color: '#E5DCCB', from: 0.92, softness: 0.06, opacity: 0.7 }
    ]
  }
};

const SERVICE_BERRY = {
  ...SOLID,
  profile: PROFILES.pear,
  length: 190,
  width: 150,
  tipParts: [createCalyx({ length: 22, pitch: 72 })],
  material: {
    colors: ['#A38438', '#9A602C', '#834A26'],
    gloss: 0.22,
    patterns: [{ type: 'speckles', color: '#E3C696', size: 13, coverage: 0.34, opacity: 0.85 }]
  }
};

export default {
  rowan: [
    {
      ...createTwig('#77625A'),
      x: -110,
      y: 470,
      heading: 130,
      endHeading: 178,
      length: 200,
      width: 24,
      parts: [
        { ...createSmallBud('#54404E'), at: 0.35, heading: 75, scale: 1.3 },
        {
          ...CLUSTER,
          heading: 180,
          count: 58,
          distance: 450,
          width: 820,
          height: 370,
          depth: 170,
          arch: 130,
          material: RED_STALK.material,
          variants: [ROWAN_BERRY]
        }
      ]
    }
  ],
  whitebeam: [
    {
      ...createTwig('#6E5444'),
      x: -250,
      y: 330,
      heading: 100,
      endHeading: 160,
      length: 290,
      parts: [
        { ...LEAF, speciesId: 'whitebeam', at: 0.6, heading: 76, length: 460, isUnderside: true },
        {
          ...CLUSTER,
          heading: 184,
          count: 13,
          distance: 410,
          width: 660,
          height: 320,
          depth: 140,
          stalkWidth: 11,
          material: { colors: ['#A9AC8A', '#C4C5AA'], sheen: 0.6 },
          variants: [WHITEBEAM_BERRY]
        }
      ]
    }
  ],
  'wild-service-tree': [
    {
      ...createTwig('#6A4A38'),
      x: 220,
      y: 400,
      heading: 255,
      endHeading: 195,
      length: 240,
      parts: [
        { ...LEAF, speciesId: 'wild-service-tree', at: 0.7, heading: -92, length: 340 },
        { ...createSmallBud('#8CA644'), at: 0.4, heading: 150 },
        {
          ...CLUSTER,
          heading: 178,
          count: 8,
          distance: 540,
          width: 720,
          height: 290,
          depth: 80,
          arch: 150,
          stalkWidth: 9,
          material: BROWN_STALK.material,
          variants: [SERVICE_BERRY]
        }
      ]
    }
  ]
};
