// Conifers whose needles join the twig one by one. Lengths are in frame units.
export default {
  'norway-spruce': {
    needle: { length: 108, width: 8.5, tip: 'pointed', color: '#4E9438', baseWidthRatio: 0.6 },
    foot: { length: 20, width: 9, color: '#B8702F' },
    twig: { color: '#BC7434', width: 22 },
    bud: { color: '#9A5A2E', length: 42, width: 25 },
    arrangement: 'spiral',
    nodeSpacing: 4.6,
    spread: 50,
    sideShoots: [
      { at: 0.3, turn: -52, length: 440 },
      { at: 0.56, turn: 46, length: 350 },
      { at: 0.6, turn: -44, length: 310 }
    ],
    lens: { magnification: 2.7, nodeSpacing: 15 }
  },
  'sitka-spruce': {
    needle: {
      length: 135,
      width: 10.5,
      tip: 'sharp',
      color: '#3F8069',
      baseWidthRatio: 0.6,
      bands: { layout: 'double', color: '#CDE6EA' }
    },
    foot: { length: 21, width: 9, color: '#C9B07A' },
    twig: { color: '#D4BE8C', width: 24 },
    bud: { color: '#B08A54', length: 42, width: 27 },
    arrangement: 'spiral',
    nodeSpacing: 5,
    spread: 66,
    bandsBelowDepth: 0.15,
    sideShoots: [
      { at: 0.5, turn: -54, length: 410 },
      { at: 0.52, turn: 50, length: 380 }
    ],
    lens: { magnification: 2.3, nodeSpacing: 14, twigOffset: -42 }
  },
  'douglas-fir': {
    needle: {
      length: 170,
      width: 11.5,
      tip: 'blunt',
      color: '#529A44',
      baseWidthRatio: 0.25,
      bands: { layout: 'double', color: '#C9DEC4' }
    },
    twig: { color: '#9A8C52', width: 19 },
    bud: { color: '#A4452A', length: 88, width: 31 },
    arrangement: 'spiral',
    nodeSpacing: 6,
    spread: 62,
    scatter: 7,
    sideShoots: [{ at: 0.28, turn: -50, length: 470 }],
    lens: { magnification: 2.1, nodeSpacing: 14, twigOffset: -50 }
  },
  'grand-fir': {
    needle: { length: 250, width: 20, tip: 'notched', color: '#388434', bands: { layout: 'double', color: '#E6F0E4' } },
    foot: { length: 17, width: 19, color: '#8FAA54' },
    twig: { color: '#86803E', width: 22 },
    bud: { color: '#8A6258', length: 34, width: 25 },
    arrangement: 'ranked',
    nodeSpacing: 13,
    spread: 84,
    scatter: 2,
    lengthRatios: [1, 0.58],
    lens: { magnification: 1.3, nodeSpacing: 22, twigOffset: -112 }
  },
  'western-hemlock': {
    needle: {
      length: 112,
      width: 15,
      tip: 'blunt',
      color: '#448A3E',
      baseWidthRatio: 0.2,
      bands: { layout: 'double', color: '#F0F6EE' }
    },
    twig: { color: '#AE9468', width: 12 },
    arrangement: 'ranked',
    nodeSpacing: 8,
    spread: 72,
    scatter: 11,
    lengthRatios: [1, 0.42, 0.75, 0.5],
    sideShoots: [
      { at: 0.2, turn: -58, length: 420 },
      { at: 0.55, turn: 52, length: 350 },
      { at: 0.62, turn: -50, length: 290 }
    ],
    lens: { magnification: 2.2, nodeSpacing: 15 }
  },
  yew: {
    needle: {
      length: 160,
      width: 19,
      tip: 'pointed',
      color: '#2A6630',
      baseWidthRatio: 0.25,
      bands: { layout: 'double', color: '#93B562' }
    },
    twig: { color: '#759A3E', width: 16 },
    arrangement: 'ranked',
    nodeSpacing: 16,
    spread: 66,
    scatter: 3,
    sideShoots: [{ at: 0.2, turn: -56, length: 500 }],
    lens: { magnification: 1.8, nodeSpacing: 22, twigOffset: -50 }
  },
  juniper: {
    needle: {
      length: 135,
      width: 18,
      tip: 'sharp',
      color: '#559460',
      baseWidthRatio: 0.8,
      bands: { layout: 'single', color: '#DDECE6' }
    },
    twig: { color: '#A07C48', width: 15 },
    arrangement: 'whorled',
    nodeSpacing: 54,
    spread: 62,
    scatter: 6,
    bandsBelowDepth: Infinity,
    sideShoots: [
      { at: 0.2, turn: -50, length: 480 },
      { at: 0.55, turn: 48, length: 340 }
    ],
    lens: { magnification: 1.8, nodeSpacing: 105 }
  }
};
