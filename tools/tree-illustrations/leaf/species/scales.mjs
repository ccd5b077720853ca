// Conifers whose leaves are scales. Lengths are in frame units.
export const FLAT_SPRAYS = {
  'western-red-cedar': {
    color: '#37802F',
    tipColor: '#76B03C',
    twigColor: '#96592F',
    scaleWidth: 21,
    undersideMark: 'butterfly',
    branchOrders: [
      { spacing: 78, lengthRatio: 0.47, angle: 45 },
      { spacing: 36, lengthRatio: 0.36, angle: 36 }
    ]
  },
  'lawson-cypress': {
    color: '#42805A',
    tipColor: '#72A67C',
    twigColor: '#84604A',
    scaleWidth: 12,
    undersideMark: 'cross',
    branchOrders: [
      { spacing: 66, lengthRatio: 0.48, angle: 50 },
      { spacing: 33, lengthRatio: 0.32, angle: 40 },
      { spacing: 20, lengthRatio: 0.38, angle: 36 }
    ]
  }
};

export const CORD_SHOOTS = {
  'giant-redwood': {
    needle: { length: 62, width: 19, tip: 'sharp', color: '#72AA74', baseWidthRatio: 1 },
    twig: { color: '#5E7F4C', width: 21 },
    arrangement: 'spiral',
    nodeSpacing: 7,
    spread: 25,
    scatter: 2,
    shootLength: 940,
    sideShoots: [
      { at: 0.12, turn: -48, length: 560 },
      { at: 0.18, turn: 50, length: 540 },
      { at: 0.3, turn: -36, length: 560 },
      { at: 0.4, turn: 38, length: 490 },
      { at: 0.54, turn: -28, length: 410 },
      { at: 0.65, turn: 29, length: 300 }
    ]
  }
};
