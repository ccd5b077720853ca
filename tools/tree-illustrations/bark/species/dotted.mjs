import { ALGAE, HAIRLINE_CRACKS, SMOOTH_SURFACE, WRINKLES } from '../presets.mjs';

export default {
  holly: {
    ...SMOOTH_SURFACE,
    colors: ['#8A8B82', '#9B9C93', '#A9AAA1'],
    layers: [
      { ...WRINKLES, height: 40 },
      { ...ALGAE, coverage: 0.45 },
      { type: 'marks', count: 130, width: 11, height: 9, maxPerRow: 2, color: '#7A705C', relief: 3, opacity: 0.6 },
      {
        type: 'marks',
        count: 7,
        width: 38,
        height: 32,
        squareness: 2,
        color: '#857C68',
        relief: 8,
        raggedness: 5,
        roughness: 0.6,
        opacity: 0.6
      }
    ]
  },
  'cherry-laurel': {
    ...SMOOTH_SURFACE,
    roughness: 0.5,
    colors: ['#48443E', '#57524A', '#656056'],
    layers: [
      WRINKLES,
      { ...ALGAE, opacity: 0.08 },
      { type: 'marks', count: 170, width: 12, height: 7, maxPerRow: 3, color: '#948871', relief: 1.6, opacity: 0.65 }
    ]
  },
  laburnum: {
    ...SMOOTH_SURFACE,
    colors: ['#625D40', '#726A4A', '#7E7354'],
    layers: [
      WRINKLES,
      {
        type: 'marks',
        count: 75,
        width: 20,
        height: 9,
        squareness: 1.1,
        maxPerRow: 2,
        color: '#A39470',
        relief: 2,
        roughness: 0.4
      },
      { ...HAIRLINE_CRACKS, spacing: 75, length: 200, width: 8, colors: ['#54462E', '#8A7450'] }
    ]
  },
  'alder-buckthorn': {
    ...SMOOTH_SURFACE,
    grainWidth: 8,
    grainHeight: 20,
    colors: ['#453B39', '#554946', '#645955'],
    layers: [
      { type: 'marks', count: 230, width: 6, height: 16, color: '#BDB4A2', roughness: 0.4 },
      { type: 'marks', count: 90, width: 7, height: 6, color: '#BDB3A0' },
      { ...HAIRLINE_CRACKS, spacing: 50, length: 200 }
    ]
  }
};
