import { ALGAE, CORK_CHIPS, FIBRES, HAIRLINE_CRACKS, LICHEN } from '../presets.mjs';

export default {
  'sweet-chestnut': {
    colors: ['#756353', '#8E7E6C', '#9C907F'],
    grainHeight: 36,
    layers: [
      { ...FIBRES, width: 18, depth: 2, contrast: 0.15, twist: 0.42 },
      {
        type: 'furrows',
        spacing: 54,
        length: 560,
        width: 38,
        depth: 22,
        lattice: 0.6,
        wander: 0.3,
        twist: 0.42,
        raggedness: 2.5,
        colors: ['#665040', '#2C2018']
      },
      { ...ALGAE, opacity: 0.14 }
    ]
  },
  ash: {
    colors: ['#928D7C', '#A9A594', '#B8B5A5'],
    layers: [
      { ...CORK_CHIPS, height: 20, thickness: 0.55, colors: ['#8A8472', '#C2BEAE'] },
      {
        type: 'furrows',
        spacing: 27,
        length: 220,
        width: 32,
        depth: 11,
        lattice: 0.75,
        continuity: 0.7,
        wander: 0.35,
        raggedness: 2.5,
        shoulderWidth: 4,
        colors: ['#7D7462', '#484034']
      },
      LICHEN
    ]
  },
  walnut: {
    colors: ['#8C8A83', '#A5A39B', '#B5B3AA'],
    roughness: 0.75,
    layers: [
      { ...HAIRLINE_CRACKS, spacing: 36 },
      {
        type: 'furrows',
        spacing: 62,
        length: 380,
        width: 44,
        depth: 16,
        lattice: 0.6,
        continuity: 0.75,
        shoulderWidth: 4,
        crossCracks: { spacing: 210, width: 1.5 },
        colors: ['#57514A', '#23201D']
      }
    ]
  },
  'white-willow': {
    colors: ['#7E7768', '#979080', '#A8A294'],
    grainHeight: 40,
    layers: [
      { ...FIBRES, width: 16, height: 120, contrast: 0.15 },
      {
        type: 'furrows',
        spacing: 42,
        length: 400,
        width: 50,
        depth: 19,
        lattice: 0.8,
        continuity: 0.75,
        wander: 0.3,
        colors: ['#74644F', '#30271E']
      },
      ALGAE
    ]
  },
  'crack-willow': {
    colors: ['#6C6150', '#857966', '#988D7A'],
    roughness: 1.4,
    grainHeight: 40,
    layers: [
      { ...CORK_CHIPS, height: 80, thickness: 1.4, colors: ['#54483A', '#9A8D76'] },
      {
        type: 'furrows',
        spacing: 64,
        length: 390,
        width: 68,
        depth: 26,
        lattice: 0.75,
        continuity: 0.7,
        twist: -0.06,
        raggedness: 6,
        colors: ['#735A40', '#4C3927', '#201811']
      },
      { ...ALGAE, opacity: 0.16 }
    ]
  },
  'goat-willow': {
    colors: ['#7B7C6E', '#929386', '#A2A396'],
    roughness: 0.8,
    layers: [
      { type: 'marks', count: 50, width: 14, height: 15, squareness: 1, color: '#524A3E', relief: -2 },
      {
        type: 'furrows',
        spacing: 38,
        length: 220,
        width: 34,
        depth: 9,
        lattice: 0.75,
        continuity: 0.6,
        wander: 0.3,
        raggedness: 3,
        shoulderWidth: 3,
        colors: ['#625A4C', '#54432F', '#8A5E38']
      },
      ALGAE
    ]
  },
  'norway-maple': {
    roughness: 0.6,
    colors: ['#7C766B', '#918B7F', '#9E998E'],
    layers: [
      {
        type: 'furrows',
        spacing: 17,
        length: 150,
        width: 9,
        depth: 4,
        lattice: 0.65,
        continuity: 0.35,
        raggedness: 2,
        shoulderWidth: 3,
        colors: ['#6A5F50', '#54463A']
      },
      { ...ALGAE, opacity: 0.17 }
    ]
  }
};
