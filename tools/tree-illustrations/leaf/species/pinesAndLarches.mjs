// Conifers whose needles grow in bundles. Lengths are in frame units.
export const PINES = {
  'scots-pine': {
    needle: { length: 330, width: 11, tip: 'pointed', color: '#62997F', twist: 0.026, baseWidthRatio: 0.7 },
    bundle: { count: 2, fan: 13 },
    foot: { length: 40, width: 16, color: '#9A8468' },
    twig: { color: '#B07C42', width: 34 },
    bud: { color: '#B5643A', length: 80, width: 38 },
    arrangement: 'spiral',
    nodeSpacing: 13,
    spread: 52,
    shootLength: 760,
    loosePair: { x: 330, y: 450, scale: 1.4 }
  },
  'corsican-pine': {
    needle: { length: 620, width: 9.5, tip: 'pointed', color: '#5E8C4E', twist: 0.02, baseWidthRatio: 0.7 },
    bundle: { count: 2, fan: 7 },
    foot: { length: 56, width: 16, color: '#7A6E5C' },
    twig: { color: '#B29A56', width: 38 },
    bud: { color: '#B99A78', length: 100, width: 44 },
    arrangement: 'spiral',
    nodeSpacing: 13,
    spread: 33,
    shootLength: 480,
    loosePair: { x: 400, y: 470, scale: 1.05, heading: 6 }
  }
};

export const LARCHES = {
  'european-larch': {
    needle: { length: 230, width: 7.5, tip: 'pointed', color: '#7DB840' },
    bundle: { count: 24, fan: 150 },
    foot: { length: 42, width: 27, color: '#75593A' },
    twig: { color: '#D2B874', width: 25 },
    arrangement: 'ranked',
    nodeSpacing: 135,
    spread: 62,
    lens: { magnification: 1.7, nodeSpacing: 130 }
  },
  'japanese-larch': {
    needle: { length: 245, width: 10, tip: 'pointed', color: '#66A584', bands: { layout: 'double', color: '#D5E6DC' } },
    bundle: { count: 26, fan: 170 },
    foot: { length: 42, width: 30, color: '#5E3A30' },
    twig: { color: '#AC4E36', width: 29 },
    arrangement: 'ranked',
    nodeSpacing: 145,
    spread: 70,
    lens: { magnification: 1.7, nodeSpacing: 130 }
  }
};
