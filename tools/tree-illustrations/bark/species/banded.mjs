import { ALGAE, LICHEN, STAIN, WRINKLES } from '../presets.mjs';

const BANDED_SURFACE = { roughness: 0.3, grainWidth: 34, grainHeight: 6 };
const BANDS = {
  type: 'patches',
  width: 800,
  height: 60,
  coverage: 0.3,
  softness: 0.08,
  opacity: 0.5,
  persistence: 0.6
};
const SHEEN = { ...STAIN, width: 330, height: 3000, persistence: 0.2, coverage: 0.4, opacity: 0.3 };
const DIAMONDS = { type: 'marks', squareness: 0.95, relief: -3, roughness: 0.7, raggedness: 2, opacity: 0.95 };

export default {
  'silver-birch': {
    ...BANDED_SURFACE,
    colors: ['#D9D6CD', '#E9E7E0', '#F0EEE8'],
    layers: [
      { ...BANDS, opacity: 0.35, colors: ['#BDB9B0', '#DCCDB8'] },
      { type: 'marks', count: 150, width: 38, height: 3.5, color: '#5E564F', relief: 0.5 },
      { type: 'peels', count: 9, width: 130, height: 32, exposedColor: '#DDBE9C', rollColor: '#EDE7DA' },
      { ...DIAMONDS, count: 9, width: 100, height: 20, droop: 0.2, raggedness: 7, color: '#3A3633' },
      {
        ...DIAMONDS,
        count: 4,
        width: 92,
        height: 190,
        squareness: 0.85,
        relief: -10,
        roughness: 1.6,
        raggedness: 10,
        color: '#34302D'
      }
    ]
  },
  'downy-birch': {
    ...BANDED_SURFACE,
    colors: ['#BFB9AE', '#D3CEC4', '#DEDAD1'],
    layers: [
      { ...BANDS, colors: ['#BFA48C', '#CDB9A4'] },
      { ...BANDS, height: 45, coverage: 0.22, opacity: 0.75, thickness: 0.7, colors: ['#6F6B66', '#99948C'] },
      { type: 'marks', count: 230, width: 46, height: 4, color: '#776859', relief: 0.7 },
      { type: 'peels', count: 8, width: 120, height: 22, exposedColor: '#BE9674', rollColor: '#DDD5C6' }
    ]
  },
  'wild-cherry': {
    ...BANDED_SURFACE,
    colors: ['#4E302B', '#673E35', '#785041'],
    layers: [
      { ...BANDS, colors: ['#77625F', '#8E7B76'] },
      { ...SHEEN, colors: ['#C79F92'] },
      WRINKLES,
      { type: 'marks', count: 66, width: 84, height: 10, maxPerRow: 3, color: '#BC9A72', relief: 3, roughness: 0.5 },
      { type: 'peels', count: 6, width: 190, height: 30, exposedColor: '#8E5234', rollColor: '#96705C' }
    ]
  },
  'bird-cherry': {
    ...BANDED_SURFACE,
    roughness: 0.55,
    grainWidth: 12,
    grainHeight: 10,
    colors: ['#4C433F', '#5D534D', '#6C625B'],
    layers: [
      WRINKLES,
      { ...BANDS, opacity: 0.25, colors: ['#7D7671'] },
      { type: 'marks', count: 170, width: 15, height: 7, color: '#AE9878', relief: 2 },
      { ...LICHEN, opacity: 0.4 }
    ]
  },
  rowan: {
    ...BANDED_SURFACE,
    colors: ['#8C897F', '#9F9D94', '#AFADA5'],
    layers: [
      { ...SHEEN, colors: ['#DAD9D2'] },
      WRINKLES,
      { type: 'marks', count: 150, width: 30, height: 5, maxPerRow: 2, color: '#61564A', opacity: 0.75 },
      { ...LICHEN, height: 70, opacity: 0.5 }
    ]
  },
  hazel: {
    ...BANDED_SURFACE,
    grainWidth: 16,
    grainHeight: 10,
    colors: ['#7A6248', '#8E785C', '#998A73'],
    layers: [
      { ...SHEEN, colors: ['#CDBA9C'] },
      {
        type: 'flakes',
        count: 26,
        width: 46,
        height: 24,
        thickness: 0.4,
        curl: 2.5,
        raggedness: 9,
        opacity: 0.5,
        colors: ['#A99A83', '#BFB29C']
      },
      { type: 'marks', count: 190, width: 17, height: 4.5, color: '#D2C2A0' }
    ]
  },
  aspen: {
    ...BANDED_SURFACE,
    grainWidth: 18,
    colors: ['#9C9F8F', '#AFB2A3', '#BEC0B2'],
    layers: [
      WRINKLES,
      { ...ALGAE, opacity: 0.11 },
      { ...DIAMONDS, count: 62, width: 17, height: 17, maxPerRow: 3, color: '#504E44' },
      { ...DIAMONDS, count: 3, width: 150, height: 34, droop: 0.35, relief: 4, raggedness: 5, color: '#45433C' }
    ]
  },
  'white-poplar': {
    ...BANDED_SURFACE,
    grainWidth: 18,
    colors: ['#C9CABB', '#DCDCCF', '#E6E5DA'],
    layers: [
      WRINKLES,
      { ...BANDS, opacity: 0.3, colors: ['#AEB3A0'] },
      { ...DIAMONDS, count: 34, width: 27, height: 31, maxPerRow: 6, color: '#383633' },
      { ...DIAMONDS, count: 7, width: 52, height: 68, maxPerRow: 2, relief: -6, raggedness: 4, color: '#302E2B' }
    ]
  }
};
