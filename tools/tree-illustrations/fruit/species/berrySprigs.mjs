import { createCalyx } from '../organs/calyx.mjs';
import { createSmallBud, createTwig, GREEN_STALK, RED_STALK } from '../organs/twigs.mjs';
import { CLUSTER, LEAF, SOLID } from '../parts/index.mjs';

const HAW = {
  ...SOLID,
  profile: '0,0 21,3 39,15 49,36 50,56 43,78 29,93 14,99 0,98',
  length: 190,
  width: 162,
  material: { colors: ['#C42422', '#AE1620', '#8C121E'], gloss: 0.75 },
  tipParts: [createCalyx({ length: 36, pitch: 76, color: '#54382A' })]
};

const HOLLY_BERRY = {
  ...SOLID,
  length: 130,
  width: 128,
  material: { colors: ['#E22C1E', '#CC141A'], gloss: 1 },
  tipParts: [{ ...createCalyx({ length: 12, pitch: 86 }), count: 4 }]
};

function createBuckthornBerry(colors, { at, heading, pitch = 20 }) {
  const berry = {
    ...SOLID,
    heading,
    pitch,
    length: 160,
    width: 164,
    material: { colors, gloss: 0.85, patterns: [{ type: 'band', from: 0.975, color: '#5C4630' }] }
  };

  return { ...GREEN_STALK, at, heading, pitch, length: 115, swelling: 1, parts: [berry] };
}

const BUCKTHORN_BLACK = ['#30202E', '#1A1620'];

const BUCKTHORN_RED = ['#DA4A34', '#B81A2A'];

const BUCKTHORN_GREEN = ['#9DBA4A', '#B9BC52', '#D48A48'];

export default {
  hawthorn: [
    {
      ...createTwig('#6F5A4C'),
      x: -440,
      y: 130,
      heading: 68,
      endHeading: 88,
      length: 720,
      parts: [
        { ...LEAF, speciesId: 'hawthorn', at: 0.55, heading: -18, length: 230 },
        { ...LEAF, speciesId: 'hawthorn', heading: 52, length: 220 },
        { ...createTwig('#7E4A36'), at: 0.2, heading: -15, length: 170, width: 20, endWidth: 1 },
        { ...createTwig('#7E4A36'), at: 0.8, heading: 8, length: 160, width: 18, endWidth: 1 },
        { ...createSmallBud('#96452E'), heading: 95, scale: 0.8 },
        {
          ...CLUSTER,
          at: 0.56,
          heading: 176,
          count: 6,
          distance: 410,
          width: 600,
          height: 260,
          depth: 80,
          stalkWidth: 9,
          forkAt: 0.28,
          material: RED_STALK.material,
          variants: [HAW]
        }
      ]
    }
  ],
  holly: [
    {
      ...createTwig('#62803C'),
      x: -70,
      y: -430,
      heading: 18,
      endHeading: 2,
      length: 470,
      parts: [
        { ...LEAF, speciesId: 'holly', heading: 14, length: 470 },
        { ...LEAF, speciesId: 'holly', at: 0.8, heading: -68, length: 470 },
        { ...LEAF, speciesId: 'holly', at: 0.62, heading: 92, length: 460 },
        {
          ...CLUSTER,
          at: 0.75,
          z: 20,
          pitch: 40,
          count: 12,
          distance: 70,
          width: 380,
          height: 400,
          depth: 150,
          arch: 0,
          material: GREEN_STALK.material,
          variants: [HOLLY_BERRY]
        }
      ]
    }
  ],
  'alder-buckthorn': [
    {
      ...createTwig('#5E4640'),
      x: -400,
      y: -330,
      heading: 42,
      endHeading: 56,
      length: 740,
      width: 24,
      parts: [
        { ...LEAF, speciesId: 'alder-buckthorn', heading: 48, length: 310 },
        { ...LEAF, speciesId: 'alder-buckthorn', at: 0.66, heading: -12, length: 360 },
        createBuckthornBerry(BUCKTHORN_BLACK, { at: 0.28, heading: 165 }),
        createBuckthornBerry(BUCKTHORN_RED, { at: 0.28, heading: -48 }),
        createBuckthornBerry(BUCKTHORN_RED, { at: 0.3, heading: 112, pitch: 35 }),
        createBuckthornBerry(BUCKTHORN_BLACK, { at: 0.66, heading: -58, pitch: 40 }),
        createBuckthornBerry(BUCKTHORN_BLACK, { at: 0.7, heading: 140 }),
        createBuckthornBerry(BUCKTHORN_RED, { at: 0.94, heading: 122 }),
        createBuckthornBerry(BUCKTHORN_GREEN, { at: 0.9, heading: 10, pitch: 62 })
      ]
    }
  ]
};
