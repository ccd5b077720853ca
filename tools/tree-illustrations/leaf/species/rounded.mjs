// Round, heart-shaped and triangular leaves.
export default {
  'silver-birch': {
    margin: '0,0 12,3 27,9 37,18 37,29 29,46 18,65 8,82 3,92 0,102',
    veinTeeth: { shape: 'saw', depth: 3.6 },
    teeth: { shape: 'saw', spacing: 3.7, depth: 1.5, startsAt: 0.2 },
    veins: { pairs: 7, angle: 45, baseAngle: 66, startsAt: 0.03, endsAt: 0.74 },
    stalk: { length: 36, color: '#A8873F', width: 1.7 },
    face: { color: '#68A436', gloss: 0.35, quilting: 0.55 }
  },
  'downy-birch': {
    margin: '0,0 12,2.5 26,11 35,25 37,40 32,57 21,75 9,90 0,100',
    teeth: { shape: 'saw', spacing: 5.2, depth: 2.1, startsAt: 0.12 },
    veins: { pairs: 6, angle: 44, baseAngle: 58, endsAt: 0.76 },
    stalk: { length: 27, color: '#8D8A48', isHairy: true },
    face: { color: '#55903A', gloss: 0.05, down: 0.6, quilting: 0.6 }
  },
  alder: {
    margin: '0,0 9,6 23,19 36,38 43,58 41,78 31,94 18,102 7,102.5 0,98',
    veinTeeth: { shape: 'wave', depth: 1.8 },
    teeth: { shape: 'saw', spacing: 4.4, depth: 1.2, startsAt: 0.2 },
    veins: { pairs: 7, angle: 50, baseAngle: 46, endsAt: 0.85 },
    stalk: { length: 25, color: '#8B8C3E' },
    face: { color: '#34702E', gloss: 0.65, quilting: 0.95 }
  },
  hazel: {
    margin: '0,0 4,-5 13,-7 25,-1 36,14 43,34 44,53 39,70 28,82 15,88 6,93 0,104',
    veinTeeth: { shape: 'saw', depth: 3.3 },
    teeth: { shape: 'saw', spacing: 3.2, depth: 1.4 },
    veins: { pairs: 7, angle: 42, baseAngle: 54, startsAt: 0.02, endsAt: 0.78, basalBranches: 5 },
    stalk: { length: 17, color: '#9A8748', width: 2.6, isHairy: true },
    face: { color: '#5C9636', gloss: 0.05, quilting: 1.35, down: 0.7 }
  },
  aspen: {
    margin: '0,0 13,-1.5 30,4 44,18 51,38 49,59 39,78 23,91 8,97 0,101',
    teeth: { shape: 'wave', spacing: 12.5, depth: 3.7, startsAt: 0.08 },
    veins: {
      pairs: 4,
      angle: 46,
      baseAngle: 48,
      startsAt: 0.01,
      endsAt: 0.72,
      basalBranches: 3,
      arch: { radius: 14, length: 6 }
    },
    stalk: { length: 78, color: '#B5A653', width: 3.2 },
    face: { color: '#5E9449', gloss: 0.15, quilting: 0.35 }
  },
  'black-poplar': {
    margin: '0,0 14,1.5 30,5 41,13 44,25 38,42 26,59 13,75 5,88 0,104',
    teeth: { shape: 'round', spacing: 4.3, depth: 1.3, startsAt: 0.14 },
    veins: { pairs: 6, angle: 52, baseAngle: 72, startsAt: 0.02, endsAt: 0.7, arch: { radius: 11, length: 6 } },
    stalk: { length: 54, color: '#B5A04A', width: 2.6 },
    face: { color: '#3F8230', gloss: 0.75, quilting: 0.45 }
  },
  'small-leaved-lime': {
    margin: '0,0 5,-8 16,-13 31,-10 44,3 50,22 47,43 36,62 20,76 8,85 3,92 0,101',
    teeth: { shape: 'saw', spacing: 3.6, depth: 1.4, startsAt: 0.1 },
    veins: { pairs: 5, angle: 44, baseAngle: 52, startsAt: 0.005, endsAt: 0.7, curve: 0.3, basalBranches: 5 },
    stalk: { length: 54, color: '#A5A04A', width: 1.9 },
    face: { color: '#3B7A33', gloss: 0.45, quilting: 0.4 },
    underside: { color: '#92B59C', tuftColor: '#C06A28' }
  },
  'large-leaved-lime': {
    margin: '0,0 5,-5 15,-8 28,-4 39,9 44,28 42,48 33,67 19,82 7,91 0,103',
    leftMargin: '0,0 6,-2.5 16,-3 28,2 38,14 43,31 41,50 32,68 19,82 7,91 0,103',
    teeth: { shape: 'saw', spacing: 4.2, depth: 2 },
    veins: { pairs: 7, angle: 43, baseAngle: 52, startsAt: 0.005, endsAt: 0.78, basalBranches: 5 },
    stalk: { length: 36, color: '#97A251', width: 2.5, isHairy: true },
    face: { color: '#457F31', gloss: 0.05, quilting: 1.3, down: 0.8 },
    underside: { color: '#8DB267', down: 1.4 }
  },
  'common-lime': {
    margin: '0,0 5,-7 16,-11 30,-7 41,6 46,25 43,46 33,65 19,79 7,89 0,102',
    leftMargin: '0,0 8,1 20,3 33,10 42,23 44,38 40,54 31,68 18,80 7,89 0,102',
    teeth: { shape: 'saw', spacing: 3.9, depth: 1.7, startsAt: 0.1 },
    veins: { pairs: 6, angle: 43, baseAngle: 50, startsAt: 0.005, endsAt: 0.74, basalBranches: 4 },
    stalk: { length: 44, color: '#9CAA4A' },
    face: { color: '#599A34', gloss: 0.55, quilting: 0.7 },
    underside: { color: '#94BC68', tuftColor: '#FFF8E0' }
  }
};
