import { ALGAE, CORK_CHIPS, LICHEN } from '../presets.mjs';

export default {
  'holm-oak': {
    colors: ['#3F3D3A', '#55524D', '#67645D'],
    layers: [
      {
        type: 'furrows',
        spacing: 30,
        length: 170,
        width: 7,
        depth: 7,
        continuity: 1.6,
        wander: 0.45,
        shoulderWidth: 4,
        raggedness: 3,
        crossCracks: { spacing: 34, width: 4.5 },
        colors: ['#332C27', '#191513']
      },
      { ...ALGAE, opacity: 0.08 }
    ]
  },
  alder: {
    colors: ['#554E47', '#6C645B', '#7E776D'],
    layers: [
      { ...CORK_CHIPS, width: 28, colors: ['#4C443E', '#8C8479'] },
      {
        type: 'furrows',
        spacing: 60,
        length: 300,
        width: 15,
        depth: 12,
        continuity: 1.3,
        shoulderWidth: 4,
        crossCracks: { spacing: 88, width: 7 },
        colors: ['#46362C', '#221812']
      },
      ALGAE,
      { ...LICHEN, coverage: 0.06 }
    ]
  },
  hawthorn: {
    colors: ['#6E6152', '#887B69', '#978D7C'],
    layers: [
      { type: 'flakes', count: 130, width: 24, height: 60, squareness: 4, colors: ['#96694A', '#7C705F', '#A39885'] },
      {
        type: 'furrows',
        spacing: 33,
        length: 200,
        width: 10,
        depth: 8,
        continuity: 1,
        twist: -0.1,
        shoulderWidth: 3,
        crossCracks: { spacing: 68, width: 4 },
        colors: ['#553A28', '#75462A']
      },
      LICHEN,
      { type: 'folds', width: 300, height: 1200, depth: 36, sharpness: 0.75, twist: -0.1 }
    ]
  },
  'wild-service-tree': {
    colors: ['#6B4832', '#8A6042'],
    layers: [
      {
        type: 'flakes',
        count: 520,
        width: 40,
        height: 62,
        squareness: 6,
        slant: 0.04,
        raggedness: 3,
        curl: 2,
        opacity: 0.9,
        colors: ['#665C54', '#827970', '#9B938A']
      },
      {
        type: 'furrows',
        spacing: 47,
        length: 320,
        width: 7,
        depth: 7,
        continuity: 1.5,
        wander: 0.3,
        shoulderWidth: 2,
        crossCracks: { spacing: 56, width: 5 }
      }
    ]
  },
  'field-maple': {
    colors: ['#8A785C', '#A39173', '#B1A388'],
    roughness: 1.2,
    layers: [
      { ...CORK_CHIPS, colors: ['#806D52', '#BFB093'] },
      {
        type: 'furrows',
        spacing: 31,
        length: 220,
        width: 12,
        depth: 8,
        continuity: 0.9,
        shoulderWidth: 5,
        crossCracks: { spacing: 52, width: 2.5 },
        colors: ['#6E5236', '#70441F']
      },
      { ...ALGAE, opacity: 0.14 }
    ]
  },
  box: {
    colors: ['#9E9175', '#B5A98C', '#C1B79F'],
    roughness: 0.9,
    grainHeight: 12,
    layers: [
      {
        type: 'furrows',
        spacing: 25,
        length: 120,
        width: 6,
        depth: 4,
        continuity: 1.2,
        shoulderWidth: 5,
        raggedness: 3,
        crossCracks: { spacing: 28, width: 3 },
        colors: ['#7C6C52', '#54462F']
      },
      ALGAE
    ]
  }
};
