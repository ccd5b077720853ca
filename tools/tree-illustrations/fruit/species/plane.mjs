import { BROWN_STALK, createSmallBud, createTwig } from '../organs/twigs.mjs';
import { LEAF, SOLID } from '../parts/index.mjs';

const PLANE_SEED = {
  ...SOLID,
  profile: '50,0 42,25 16,48 7,70 0,100',
  z: -6,
  pitch: 90,
  length: 52,
  width: 30,
  bend: 6,
  material: { colors: ['#7E7434', '#B39A4C', '#7A4A26'], outline: 0.3 }
};

const PLANE_BALL = {
  ...SOLID,
  length: 310,
  width: 310,
  material: { colors: ['#5E5028'] },
  coverings: [{ count: 520, disorder: 8, part: PLANE_SEED }]
};

export default {
  'london-plane': [
    {
      ...createTwig('#86704A'),
      x: -400,
      y: 420,
      heading: 78,
      endHeading: 92,
      length: 520,
      parts: [
        { ...createSmallBud('#9A5A38'), heading: 75, scale: 1.2 },
        { ...LEAF, speciesId: 'london-plane', at: 0.3, heading: 188, length: 330 },
        {
          ...BROWN_STALK,
          at: 0.86,
          heading: 150,
          endHeading: 190,
          length: 600,
          parts: [
            { ...PLANE_BALL, at: 0.42, heading: 125, pitch: 20 },
            { ...PLANE_BALL, heading: 190, scale: 1.06 }
          ]
        }
      ]
    }
  ]
};
