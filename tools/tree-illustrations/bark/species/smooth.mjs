import { ALGAE, HAIRLINE_CRACKS, LICHEN, SMOOTH_SURFACE, STAIN, WRINKLES } from '../presets.mjs';

const STREAKS = {
  type: 'furrows',
  depth: 0.3,
  lattice: 0.5,
  continuity: 0.3,
  wander: 0.8,
  shoulderWidth: 0.3,
  raggedness: 2
};

export default {
  beech: {
    ...SMOOTH_SURFACE,
    colors: ['#898B85', '#979993', '#A5A7A1'],
    layers: [
      WRINKLES,
      { ...ALGAE, opacity: 0.19 },
      { ...LICHEN, height: 80, opacity: 0.4, thickness: 0.2 },
      { type: 'marks', count: 160, width: 8, height: 3, color: '#6D6D66', opacity: 0.45, relief: 0.7 },
      {
        type: 'marks',
        count: 3,
        width: 170,
        height: 15,
        squareness: 1,
        droop: 0.4,
        color: '#585851',
        opacity: 0.65,
        relief: 3,
        raggedness: 3,
        roughness: 0.5
      }
    ]
  },
  hornbeam: {
    ...SMOOTH_SURFACE,
    colors: ['#73756F', '#83857F', '#8E908A'],
    layers: [
      { ...STREAKS, spacing: 32, length: 260, width: 17, continuity: 0.5, colors: ['#94968E', '#AFB0A7'] },
      { ...ALGAE, opacity: 0.14 },
      { type: 'folds', width: 260, height: 2200, depth: 70, sharpness: 0.86, contrast: 0.42, sway: 20, twist: 0.08 }
    ]
  },
  'red-oak': {
    ...SMOOTH_SURFACE,
    roughness: 0.5,
    colors: ['#7E7F7C', '#939490', '#A5A6A2'],
    layers: [
      WRINKLES,
      { type: 'marks', count: 70, width: 9, height: 7, color: '#66625C', relief: 2.5, opacity: 0.5 },
      {
        type: 'furrows',
        spacing: 88,
        length: 520,
        width: 20,
        depth: 5,
        continuity: 0.4,
        shoulderWidth: 3,
        colors: ['#55504B', '#4A3830']
      }
    ]
  },
  whitebeam: {
    ...SMOOTH_SURFACE,
    roughness: 0.5,
    colors: ['#75736E', '#87857F', '#96948D'],
    layers: [
      { type: 'marks', count: 120, width: 13, height: 5, color: '#ADA594', opacity: 0.6 },
      { ...HAIRLINE_CRACKS, spacing: 60, length: 220, width: 5, depth: 3 },
      { ...LICHEN, coverage: 0.08 }
    ]
  },
  blackthorn: {
    ...SMOOTH_SURFACE,
    roughness: 0.8,
    colors: ['#383231', '#48403D', '#59504C'],
    layers: [
      { ...WRINKLES, depth: 2 },
      { ...STAIN, width: 200, height: 60, opacity: 0.3, colors: ['#6E6A70'] },
      { type: 'marks', count: 110, width: 14, height: 4, color: '#86776A', opacity: 0.6 },
      {
        ...HAIRLINE_CRACKS,
        spacing: 62,
        length: 170,
        width: 9,
        depth: 5,
        continuity: 0.1,
        raggedness: 6,
        colors: ['#1C1615', '#4A2A1A']
      }
    ]
  },
  spindle: {
    ...SMOOTH_SURFACE,
    colors: ['#667154', '#757D62', '#838670'],
    layers: [
      {
        ...STREAKS,
        spacing: 62,
        length: 520,
        width: 24,
        depth: -5,
        continuity: 1.1,
        wander: 0.4,
        raggedness: 2,
        colors: ['#968863', '#BBAA84']
      },
      { ...HAIRLINE_CRACKS, spacing: 45 }
    ]
  },
  dogwood: {
    ...SMOOTH_SURFACE,
    roughness: 0.55,
    colors: ['#766A5E', '#887D70', '#94897C'],
    layers: [
      { ...STAIN, width: 150, opacity: 0.4, colors: ['#7F5246', '#8A6152'] },
      { type: 'marks', count: 90, width: 8, height: 6, color: '#AFA28C', opacity: 0.6 },
      {
        ...HAIRLINE_CRACKS,
        spacing: 26,
        length: 170,
        width: 5,
        depth: 2,
        continuity: 0.2,
        colors: ['#66503F', '#54382E']
      }
    ]
  },
  'grand-fir': {
    colors: ['#6C6C62', '#7E7D72', '#8D8A7F'],
    roughness: 0.35,
    grainWidth: 14,
    grainHeight: 8,
    layers: [
      WRINKLES,
      { ...LICHEN, width: 220, coverage: 0.2, opacity: 0.35, thickness: 0.2 },
      { type: 'marks', count: 150, width: 7, height: 4, color: '#A89C86', opacity: 0.6 },
      { type: 'marks', count: 70, width: 40, height: 21, squareness: 2, color: '#99937F', relief: 7, opacity: 0.5 }
    ]
  }
};
