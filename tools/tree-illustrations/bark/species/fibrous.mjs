import { ALGAE, FIBRES } from '../presets.mjs';

const STRIPS = { type: 'flakes', squareness: 1.8, raggedness: 2, slant: 0.035 };

export default {
  'western-red-cedar': {
    colors: ['#5E3220', '#83472C'],
    grainHeight: 90,
    layers: [
      {
        ...STRIPS,
        count: 170,
        width: 25,
        height: 520,
        thickness: 3.4,
        curl: 2,
        opacity: 0.9,
        colors: ['#744430', '#905C42', '#9A7259', '#94806F']
      },
      FIBRES,
      { ...STRIPS, count: 36, width: 5, height: 300, slant: 0.09, thickness: 3, colors: ['#B17F5C', '#BEA088'] }
    ]
  },
  'lawson-cypress': {
    colors: ['#593A33', '#704A3F'],
    grainHeight: 60,
    layers: [
      {
        ...STRIPS,
        count: 130,
        width: 42,
        height: 250,
        squareness: 3.5,
        thickness: 2,
        curl: 4,
        colors: ['#65453F', '#7F5C52', '#8C7A74']
      },
      { ...FIBRES, depth: 1.6, contrast: 0.16 },
      {
        type: 'furrows',
        spacing: 74,
        length: 640,
        width: 25,
        depth: 15,
        lattice: 0.5,
        raggedness: 2,
        colors: ['#66382A', '#2C1815']
      },
      { ...ALGAE, opacity: 0.11 }
    ]
  },
  'giant-redwood': {
    colors: ['#8A4E32', '#A46440', '#B27E5A'],
    roughness: 1.3,
    grainWidth: 7,
    grainHeight: 60,
    layers: [
      {
        type: 'furrows',
        spacing: 125,
        length: 820,
        width: 66,
        depth: 34,
        lattice: 0.6,
        wander: 0.35,
        raggedness: 3,
        shoulderWidth: 36,
        colors: ['#9A532E', '#6C361F', '#341A11']
      },
      { ...FIBRES, width: 38, height: 380, depth: 7, contrast: 0.2 },
      { ...FIBRES, width: 8, height: 130, depth: 2, contrast: 0.2 }
    ]
  },
  juniper: {
    colors: ['#6C412E', '#87573D'],
    grainHeight: 60,
    layers: [
      {
        ...STRIPS,
        count: 210,
        width: 24,
        height: 230,
        squareness: 3,
        raggedness: 4,
        slant: 0.1,
        thickness: 2,
        curl: 6,
        opacity: 0.9,
        colors: ['#7A5E4D', '#8C7C6E', '#A69B8F']
      },
      { ...FIBRES, depth: 1.5, contrast: 0.18, twist: 0.06 }
    ]
  }
};
