import { CONE_SCALE, createCone } from '../organs/cone.mjs';
import { createNeedle } from '../organs/coniferShoots.mjs';
import { createScaleMaterial } from '../organs/materials.mjs';
import { BROWN_STALK, createTwig } from '../organs/twigs.mjs';
import { PROFILES } from '../parts/index.mjs';

const HEMLOCK_CONE = createCone({
  profile: PROFILES.egg,
  length: 200,
  width: 70,
  scaleCount: 24,
  coneScale: {
    ...CONE_SCALE,
    length: 160,
    width: 112,
    pitch: 36,
    curl: -14,
    material: createScaleMaterial(['#54301C', '#8E5E36', '#BC9260'], '#CCA878')
  }
});

const HEMLOCK_NEEDLES = [125, 100, 62].map(length =>
  createNeedle({ profile: PROFILES.cylinder, color: '#376E38', length, width: 19, heading: 68 })
);

const HEMLOCK_NEEDLE_ROW = { perNode: 2, isFlat: true, disorder: 8, variants: HEMLOCK_NEEDLES };

export default {
  'western-hemlock': [
    {
      ...createTwig('#A08660'),
      x: -470,
      y: 190,
      heading: 66,
      endHeading: 104,
      length: 900,
      width: 18,
      rows: [{ ...HEMLOCK_NEEDLE_ROW, count: 34 }],
      parts: [
        {
          ...BROWN_STALK,
          at: 0.28,
          heading: 160,
          endHeading: 190,
          pitch: 20,
          length: 220,
          width: 15,
          rows: [{ ...HEMLOCK_NEEDLE_ROW, count: 5, from: 0.4, to: 0.8, baseScale: 0.7, tipScale: 0.6 }],
          parts: [{ ...HEMLOCK_CONE, heading: 190, pitch: 8, scale: 1.2 }]
        },
        {
          ...BROWN_STALK,
          at: 0.66,
          heading: 145,
          endHeading: 172,
          pitch: 20,
          length: 290,
          width: 15,
          rows: [{ ...HEMLOCK_NEEDLE_ROW, count: 7, from: 0.35, to: 0.85, baseScale: 0.7, tipScale: 0.6 }],
          parts: [{ ...HEMLOCK_CONE, heading: 168, pitch: 20, spin: 70, scale: 1.25 }]
        }
      ]
    }
  ]
};
