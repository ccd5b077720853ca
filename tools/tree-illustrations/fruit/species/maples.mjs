import { darkenColor } from '../../common/color.mjs';
import { BROWN_STALK, DOWN, GREEN_STALK, RED_STALK } from '../organs/twigs.mjs';
import { BLADE, GROUP, PROFILES, SOLID } from '../parts/index.mjs';

// The left half of a maple wing is only its thick leading edge.
const LEADING_EDGE = '0,0 4,2 4,30 3,60 1.5,78 0,86';

function createMaplePair({ wingAngle, wing, nutlet, colors }) {
  const veinColor = darkenColor(colors[1], 0.42);
  const patterns = [
    { type: 'veins', color: veinColor, count: 30, sweep: 0.42, width: 0.5, opacity: 0.5 },
    { type: 'midrib', color: darkenColor(colors[1], 0.3), width: 0.12, opacity: 0.8 }
  ];
  const material = {
    colors: [darkenColor(colors[0], 0.15), colors[0]],
    gloss: 0.3,
    patterns: [{ type: 'streaks', color: veinColor, count: 36, opacity: 0.4 }]
  };
  const samara = {
    ...GROUP,
    parts: [
      {
        ...BLADE,
        x: nutlet.length * 0.45,
        y: -8,
        heading: 180 - wingAngle / 2,
        leftProfile: LEADING_EDGE,
        camber: 0.03,
        ripples: { count: 3, depth: 9 },
        ...wing,
        material: { colors, patterns }
      },
      {
        ...SOLID,
        profile: PROFILES.barrel,
        x: -8,
        y: -nutlet.width * 0.22,
        heading: 135 - wingAngle / 4,
        ...nutlet,
        material
      }
    ]
  };

  return { ...GROUP, parts: [samara, { ...samara, isMirrored: true }] };
}

const FIELD_MAPLE_PAIR = createMaplePair({
  wingAngle: 180,
  colors: ['#9DB050', '#C5BC6C', '#D98A78', '#CE6068'],
  wing: { profile: '0,0 30,5 36,24 44,48 50,70 44,90 26,100 8,96 0,86', length: 410, width: 290, bend: -22 },
  nutlet: { length: 150, width: 120, thickness: 70, coverings: [{ count: 420, part: DOWN }] }
});

const NORWAY_MAPLE_PAIR = createMaplePair({
  wingAngle: 136,
  colors: ['#93AE4A', '#B5C266', '#CFC47C', '#C9AC6C'],
  wing: { profile: '0,0 29,4 35,22 46,44 50,64 41,86 22,99 7,96 0,86', length: 470, width: 310, bend: -36 },
  nutlet: { length: 165, width: 130, thickness: 38 }
});

const SYCAMORE_PAIR = createMaplePair({
  wingAngle: 74,
  colors: ['#8F9E44', '#BFAE62', '#CE9660', '#BE6E4E'],
  wing: { profile: '0,0 18,5 21,24 35,48 50,72 45,91 27,100 9,96 0,86', length: 440, width: 310, x: 88, bend: 14 },
  nutlet: { profile: PROFILES.round, length: 135, width: 122 }
});

export default {
  'field-maple': [
    {
      ...RED_STALK,
      x: 90,
      y: 450,
      heading: 205,
      endHeading: 185,
      length: 130,
      width: 15,
      parts: [
        {
          ...GREEN_STALK,
          heading: 215,
          endHeading: 172,
          length: 170,
          parts: [{ ...FIELD_MAPLE_PAIR, heading: -9, scale: 0.92 }]
        },
        {
          ...GREEN_STALK,
          heading: 160,
          endHeading: 192,
          pitch: -25,
          endPitch: 10,
          length: 560,
          parts: [{ ...FIELD_MAPLE_PAIR, heading: 8 }]
        }
      ]
    }
  ],
  'norway-maple': [
    {
      ...BROWN_STALK,
      x: -70,
      y: 500,
      heading: 155,
      endHeading: 175,
      length: 100,
      width: 16,
      parts: [
        {
          ...GREEN_STALK,
          heading: 140,
          endHeading: 185,
          length: 150,
          parts: [{ ...NORWAY_MAPLE_PAIR, heading: 3, scale: 0.82 }]
        },
        {
          ...GREEN_STALK,
          heading: 195,
          endHeading: 170,
          pitch: -25,
          endPitch: 10,
          length: 520,
          parts: [{ ...NORWAY_MAPLE_PAIR, heading: -4 }]
        }
      ]
    }
  ],
  sycamore: [
    {
      ...RED_STALK,
      x: -120,
      y: 500,
      heading: 130,
      endHeading: 170,
      length: 200,
      width: 15,
      parts: [
        {
          ...GREEN_STALK,
          at: 0.4,
          heading: 262,
          endHeading: 225,
          length: 230,
          z: -4,
          parts: [{ ...SYCAMORE_PAIR, x: 6, y: 10, heading: 32, scale: 0.74 }]
        },
        {
          ...GREEN_STALK,
          heading: 160,
          endHeading: 172,
          length: 330,
          pitch: 18,
          parts: [{ ...SYCAMORE_PAIR, y: 14, heading: -6, scale: 1.15 }]
        }
      ]
    }
  ]
};
