// Leaves made of leaflets. Lengths outside leaflet are in frame units; pairLengths runs from the stalk to the tip.
export const PINNATE_LEAVES = {
  ash: {
    leaflet: {
      margin: '0,0 6,7 13,21 16.5,39 15,58 9,78 3,92 0,103',
      teeth: { shape: 'saw', spacing: 6, depth: 1.6, startsAt: 0.15 },
      veins: { pairs: 9, angle: 52, baseAngle: 48, arch: { radius: 6, length: 5 } },
      face: { color: '#4F9035', quilting: 0.7 }
    },
    rachis: { length: 860, color: '#93A64A', firstPairAt: 0.3, lastPairAt: 0.93, leafletStalkLength: 6 },
    pairLengths: [310, 360, 370, 345],
    terminalLength: 360,
    spread: 62
  },
  rowan: {
    leaflet: {
      margin: '0,0 8,4 13.5,16 15,38 15,60 12,79 6,93 0,101',
      teeth: { shape: 'saw', spacing: 6.2, depth: 3, startsAt: 0.2 },
      veins: { pairs: 10, angle: 54 },
      face: { color: '#478339', gloss: 0.1, quilting: 0.7 }
    },
    rachis: { length: 900, color: '#A65E44', firstPairAt: 0.25, lastPairAt: 0.96, leafletStalkLength: 4 },
    pairLengths: [215, 255, 280, 285, 280, 260, 230],
    terminalLength: 225,
    spread: 74
  },
  elder: {
    leaflet: {
      margin: '0,0 8,4 18,16 24,35 24,54 17,74 7,89 0,103',
      teeth: { shape: 'saw', spacing: 4.2, depth: 1.9, startsAt: 0.1 },
      veins: { pairs: 7, angle: 54, endsAt: 0.78, arch: { radius: 9, length: 7 } },
      face: { color: '#3F7B31', gloss: 0.15, quilting: 1.1 }
    },
    rachis: { length: 680, color: '#8AA34C', firstPairAt: 0.45, lastPairAt: 0.87, leafletStalkLength: 22 },
    pairLengths: [370, 395],
    terminalLength: 440,
    spread: 68
  },
  walnut: {
    leaflet: {
      margin: '0,0 8,3 17,15 23,35 24.5,55 20,75 10,91 3,97 0,102',
      veins: { pairs: 11, angle: 62, arch: { radius: 6, length: 5 } },
      face: { color: '#679A33', gloss: 0.55, quilting: 0.7 }
    },
    rachis: { length: 740, color: '#A0A04A', firstPairAt: 0.33, lastPairAt: 0.9, leafletStalkLength: 8 },
    pairLengths: [230, 340, 420],
    terminalLength: 510,
    spread: 72
  }
};

export const PALMATE_LEAVES = {
  laburnum: {
    leaflet: {
      margin: '0,0 5,6 14,21 20,42 20,62 14,82 6,95 1.2,99 0,102',
      veins: { pairs: 8, angle: 48, baseAngle: 42, startsAt: 0.1, arch: { radius: 7, length: 6 } },
      face: { color: '#5A9047', gloss: 0.15, quilting: 0.45, down: 0.15 }
    },
    leaflets: [
      { turn: -68, length: 480 },
      { turn: 66, length: 490 },
      { turn: 0, length: 570 }
    ],
    stalk: { length: 480, color: '#9DAE78' }
  },
  'horse-chestnut': {
    leaflet: {
      margin: '0,0 2,8 6,26 12.5,48 19,68 19,81 12,91 4,96 0,103',
      teeth: { shape: 'saw', spacing: 2.8, depth: 1.1, startsAt: 0.2 },
      veins: { pairs: 16, angle: 50, baseAngle: 42, startsAt: 0.12, endsAt: 0.89, curve: 0.1 },
      face: { color: '#468530', gloss: 0.15, quilting: 1.6 }
    },
    leaflets: [
      { turn: -118, length: 340 },
      { turn: 116, length: 350 },
      { turn: -76, length: 500 },
      { turn: 75, length: 510 },
      { turn: -37, length: 620 },
      { turn: 37, length: 610 },
      { turn: 0, length: 680 }
    ],
    stalk: { length: 400, color: '#9CA24A' }
  }
};
