import { createScalyShoot } from '../organs/coniferShoots.mjs';
import { createTwig } from '../organs/twigs.mjs';
import { PROFILES, SOLID } from '../parts/index.mjs';

const REDWOOD_CONE = {
  ...SOLID,
  profile: PROFILES.barrel,
  length: 540,
  width: 400,
  shields: { count: 38, relief: 16, bossRelief: -20, seamDepth: 30, aspectRatio: 1.9 },
  material: {
    colors: ['#24140C', '#85522E', '#A06C40', '#8E5A34', '#A4764A', '#7C5030', '#462A1A'],
    patterns: [{ type: 'streaks', color: '#4E2E1A', count: 150, opacity: 0.4 }]
  }
};

const GREEN_REDWOOD_CONE = {
  ...REDWOOD_CONE,
  shields: { ...REDWOOD_CONE.shields, seamDepth: 10 },
  material: {
    ...REDWOOD_CONE.material,
    colors: ['#2E3C1A', '#6C9240', '#7CA04A', '#789846', '#80903E', '#6A5428'],
    gloss: 0.3
  }
};

const REDWOOD_SHOOT = {
  ...createScalyShoot({ color: '#4E7C52', length: 250, leafRow: { count: 60, perNode: 1, isFlat: false } }),
  scale: 1.35
};

export default {
  'giant-redwood': [
    {
      ...createTwig('#7C5A38'),
      x: -440,
      y: 330,
      heading: 72,
      endHeading: 92,
      length: 560,
      parts: [
        { ...REDWOOD_SHOOT, heading: 85, endHeading: 115 },
        { ...REDWOOD_SHOOT, at: 0.9, heading: 55, endHeading: 88 },
        { ...REDWOOD_SHOOT, at: 0.5, heading: 40, endHeading: 78 },
        { ...REDWOOD_SHOOT, at: 0.98, heading: 112, endHeading: 135 },
        {
          ...REDWOOD_SHOOT,
          at: 0.26,
          heading: 175,
          endHeading: 192,
          length: 100,
          parts: [{ ...GREEN_REDWOOD_CONE, heading: 192, scale: 0.52 }]
        },
        {
          ...REDWOOD_SHOOT,
          at: 0.84,
          heading: 160,
          endHeading: 172,
          length: 170,
          parts: [{ ...REDWOOD_CONE, y: 14, heading: 168, scale: 0.84 }]
        }
      ]
    }
  ]
};
