import { ALGAE, CORK_CHIPS, LICHEN } from '../presets.mjs';

const PLATE_FLAKES = { type: 'flakes', count: 520, width: 42, height: 58, raggedness: 9, thickness: 1.7, curl: 1.5 };

export default {
  'scots-pine': {
    colors: ['#A45F38', '#C07A48'],
    roughness: 0.7,
    layers: [
      { ...PLATE_FLAKES, colors: ['#80655A', '#A26444', '#BC7C50', '#CC9868'] },
      {
        type: 'furrows',
        spacing: 105,
        length: 330,
        width: 26,
        depth: 13,
        continuity: 0.9,
        wander: 0.45,
        raggedness: 7,
        shoulderWidth: 4,
        crossCracks: { spacing: 185, width: 12 },
        colors: ['#6A3E28', '#281A14']
      }
    ]
  },
  'corsican-pine': {
    colors: ['#7C7572', '#9A918C'],
    roughness: 0.7,
    layers: [
      { ...PLATE_FLAKES, colors: ['#6A6564', '#8F8885', '#A8948B', '#B5AFA9'] },
      {
        type: 'furrows',
        spacing: 95,
        length: 400,
        width: 46,
        depth: 20,
        continuity: 1.2,
        wander: 0.5,
        raggedness: 7,
        shoulderWidth: 4,
        crossCracks: { spacing: 240, width: 11 },
        colors: ['#4C403B', '#1B1716']
      }
    ]
  },
  'european-larch': {
    colors: ['#7E6C5F', '#988677'],
    layers: [
      {
        ...PLATE_FLAKES,
        width: 28,
        height: 66,
        count: 700,
        raggedness: 6,
        thickness: 1.4,
        colors: ['#75645A', '#998476', '#AD9D90']
      },
      {
        type: 'furrows',
        spacing: 76,
        length: 300,
        width: 40,
        depth: 19,
        lattice: 0.35,
        raggedness: 7,
        crossCracks: { spacing: 150, width: 5 },
        colors: ['#7E5C4C', '#623A2E', '#2E1C17']
      },
      LICHEN
    ]
  },
  'japanese-larch': {
    colors: ['#7E3F2B', '#9C5236'],
    layers: [
      {
        type: 'flakes',
        count: 330,
        width: 34,
        height: 105,
        squareness: 3.5,
        slant: 0.06,
        thickness: 2,
        curl: 4,
        opacity: 0.85,
        colors: ['#734A39', '#91634C', '#9A8374']
      },
      {
        type: 'furrows',
        spacing: 80,
        length: 380,
        width: 15,
        depth: 9,
        shoulderWidth: 2,
        colors: ['#7A3C28', '#46221A']
      }
    ]
  },
  'norway-spruce': {
    colors: ['#7A4F39', '#93634A'],
    roughness: 0.7,
    grainHeight: 10,
    layers: [
      {
        type: 'flakes',
        count: 800,
        width: 31,
        height: 31,
        squareness: 2,
        raggedness: 5,
        thickness: 1.3,
        curl: 2.2,
        colors: ['#7A503C', '#9C6C50', '#A08977']
      },
      { ...ALGAE, opacity: 0.1 }
    ]
  },
  'sitka-spruce': {
    colors: ['#5E4A47', '#77605A'],
    roughness: 0.6,
    grainHeight: 10,
    layers: [
      {
        type: 'flakes',
        count: 100,
        width: 82,
        height: 88,
        squareness: 2.2,
        raggedness: 7,
        thickness: 1.8,
        curl: 7,
        opacity: 0.9,
        colors: ['#6E6563', '#867E7B', '#9A938E']
      },
      { ...LICHEN, opacity: 0.45 }
    ]
  },
  'douglas-fir': {
    colors: ['#5A483F', '#756156', '#87776B'],
    roughness: 1.4,
    layers: [
      { ...CORK_CHIPS, width: 24, height: 48, thickness: 1.3, colors: ['#52413A', '#98887B'] },
      {
        type: 'furrows',
        spacing: 84,
        length: 400,
        width: 74,
        continuity: 0.9,
        depth: 27,
        lattice: 0.45,
        raggedness: 8,
        shoulderWidth: 10,
        crossCracks: { spacing: 170, width: 3 },
        colors: ['#63483A', '#9C6C46', '#5E3A24', '#24160F']
      }
    ]
  },
  'western-hemlock': {
    colors: ['#57443A', '#6F594C', '#7D6C60'],
    layers: [
      { ...CORK_CHIPS, width: 24, height: 44, thickness: 1.2, curl: 1.5, colors: ['#523E35', '#948274'] },
      {
        type: 'furrows',
        spacing: 45,
        length: 330,
        width: 15,
        depth: 9,
        shoulderWidth: 3,
        crossCracks: { spacing: 130, width: 2.5 },
        colors: ['#5C382A', '#351E18']
      },
      { ...ALGAE, opacity: 0.14 }
    ]
  }
};
