import { ALGAE, CORK_CHIPS, HAIRLINE_CRACKS, LICHEN } from '../presets.mjs';

export default {
  'english-oak': {
    colors: ['#756855', '#8E826E', '#9C9482'],
    layers: [
      { ...CORK_CHIPS, colors: ['#665846', '#ABA18C'] },
      {
        type: 'furrows',
        spacing: 58,
        length: 260,
        width: 42,
        depth: 20,
        continuity: 1.1,
        wander: 0.55,
        shoulderWidth: 11,
        raggedness: 6,
        crossCracks: { spacing: 95, width: 6 }
      },
      ALGAE,
      LICHEN
    ]
  },
  'sessile-oak': {
    colors: ['#77705F', '#8F897A', '#A09B8D'],
    layers: [
      { ...CORK_CHIPS, colors: ['#6A6152', '#B0AA9A'] },
      {
        type: 'furrows',
        spacing: 48,
        length: 380,
        width: 28,
        shoulderWidth: 9,
        depth: 17,
        continuity: 1.1,
        crossCracks: { spacing: 120, width: 3.5 }
      },
      { ...LICHEN, coverage: 0.1 }
    ]
  },
  'turkey-oak': {
    colors: ['#57534D', '#716C64', '#858076'],
    roughness: 1.3,
    layers: [
      { ...CORK_CHIPS, colors: ['#4C4842', '#969085'] },
      {
        type: 'furrows',
        spacing: 66,
        length: 260,
        width: 38,
        continuity: 1.1,
        shoulderWidth: 10,
        depth: 17,
        raggedness: 7,
        crossCracks: { spacing: 80, width: 4 },
        colors: ['#40372F', '#54392A', '#B87444']
      }
    ]
  },
  'black-poplar': {
    colors: ['#5A534A', '#736B60', '#877F72'],
    roughness: 1.4,
    layers: [
      { ...CORK_CHIPS, thickness: 1.2, colors: ['#3F3933', '#857D70'] },
      {
        type: 'furrows',
        spacing: 52,
        length: 250,
        width: 46,
        depth: 24,
        lattice: 0.35,
        wander: 0.75,
        raggedness: 6,
        colors: ['#463C33', '#181410']
      },
      {
        type: 'marks',
        count: 3,
        width: 190,
        height: 170,
        color: '#74685A',
        relief: 55,
        squareness: 2,
        raggedness: 2,
        opacity: 0.3
      }
    ]
  },
  'wych-elm': {
    colors: ['#7A7061', '#908777', '#9F9889'],
    grainHeight: 44,
    layers: [
      { ...CORK_CHIPS, height: 70, colors: ['#6E6354', '#ABA393'] },
      { type: 'furrows', spacing: 36, length: 480, width: 17, depth: 11, lattice: 0.35, raggedness: 2.5 },
      { ...ALGAE, opacity: 0.19 }
    ]
  },
  'english-elm': {
    colors: ['#5F5040', '#786855', '#877A68'],
    roughness: 1.2,
    layers: [
      { ...CORK_CHIPS, colors: ['#54463A', '#978974'] },
      {
        type: 'furrows',
        spacing: 52,
        length: 300,
        width: 22,
        depth: 17,
        continuity: 1.4,
        wander: 0.4,
        crossCracks: { spacing: 66, width: 8 },
        colors: ['#54402F', '#231A13']
      }
    ]
  },
  'small-leaved-lime': {
    colors: ['#716C62', '#888377', '#969286'],
    roughness: 0.8,
    layers: [
      HAIRLINE_CRACKS,
      {
        type: 'furrows',
        spacing: 44,
        length: 290,
        width: 17,
        depth: 9,
        continuity: 0.85,
        shoulderWidth: 4,
        raggedness: 3,
        crossCracks: { spacing: 170, width: 1.5 }
      },
      LICHEN
    ]
  },
  'large-leaved-lime': {
    colors: ['#666560', '#7C7B75', '#8D8C85'],
    roughness: 0.8,
    grainHeight: 40,
    layers: [
      {
        type: 'furrows',
        spacing: 26,
        length: 380,
        width: 10,
        depth: 6,
        lattice: 0.3,
        continuity: 0.55,
        raggedness: 2,
        shoulderWidth: 5,
        colors: ['#544C43', '#302A25']
      },
      { ...ALGAE, opacity: 0.17 }
    ]
  },
  'common-lime': {
    colors: ['#756D5D', '#8B8473', '#999383'],
    layers: [
      HAIRLINE_CRACKS,
      { type: 'furrows', spacing: 35, length: 280, width: 16, depth: 8, lattice: 0.6, continuity: 0.45, raggedness: 3 },
      {
        type: 'marks',
        count: 4,
        width: 130,
        height: 115,
        color: '#7C6E5A',
        relief: 32,
        squareness: 2,
        raggedness: 2,
        opacity: 0.3
      },
      ALGAE
    ]
  },
  elder: {
    colors: ['#9C8D6C', '#B5A784', '#C4B99B'],
    roughness: 1.5,
    layers: [
      { ...CORK_CHIPS, thickness: 1.3, colors: ['#8F7F5F', '#D0C5A6'] },
      {
        type: 'furrows',
        spacing: 46,
        length: 180,
        width: 32,
        depth: 16,
        lattice: 0.3,
        shoulderWidth: 12,
        raggedness: 6,
        colors: ['#8A7653', '#483A27']
      },
      { ...ALGAE, opacity: 0.33 },
      { ...LICHEN, opacity: 0.6, colors: ['#B89C3C', '#C9B458'] }
    ]
  }
};
