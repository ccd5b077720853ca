// Oval leaves that fall in autumn.
export default {
  beech: {
    margin: '0,0 8,4 20,16 29,34 31,51 27,68 17,84 6,94 0,101',
    veinTeeth: { shape: 'wave', depth: 1.1 },
    hasFringe: true,
    veins: { pairs: 7, angle: 45, baseAngle: 50, endsAt: 0.8, curve: 0.05 },
    stalk: { length: 13, color: '#938C3E' },
    face: { color: '#5C9E30', gloss: 0.6, quilting: 0.75 }
  },
  hornbeam: {
    margin: '0,0 6,-1 15,4 23,17 27,36 26,55 19,73 9,88 3,96 0,103',
    veinTeeth: { shape: 'saw', depth: 2 },
    teeth: { shape: 'saw', spacing: 2.5, depth: 1.1 },
    veins: { pairs: 13, angle: 42, baseAngle: 64, startsAt: 0.02, endsAt: 0.85, curve: 0.03 },
    stalk: { length: 13, color: '#A5623E' },
    face: { color: '#559432', gloss: 0.2, quilting: 2.1 }
  },
  whitebeam: {
    margin: '0,0 9,4 22,15 31,33 34,52 30,71 21,87 9,97 0,100',
    veinTeeth: { shape: 'saw', depth: 1.7 },
    teeth: { shape: 'saw', spacing: 3, depth: 1.2, startsAt: 0.18 },
    veins: { pairs: 11, angle: 44, baseAngle: 52, curve: 0.1 },
    stalk: { length: 16, color: '#BEC6A6', isHairy: true },
    face: { color: '#4D8443', quilting: 1.3, down: 0.2 },
    underside: { color: '#E3E8DC', down: 1, veinColor: '#AAB78F' }
  },
  'wild-cherry': {
    margin: '0,0 7,3 15,14 22,32 26,52 24,68 16,81 6,90 2.4,96 0,104',
    teeth: { shape: 'saw', spacing: 3.7, depth: 1.8, startsAt: 0.03 },
    veins: { pairs: 10, angle: 54, endsAt: 0.8, arch: { radius: 9, length: 6 } },
    stalk: { length: 29, color: '#A84E3C', glandColor: '#D22F2A' },
    face: { color: '#528F33', gloss: 0.15, quilting: 1.1 }
  },
  'bird-cherry': {
    margin: '0,0 7,0.5 16,9 23,26 26,46 23,66 15,82 5,93 0,101',
    teeth: { shape: 'saw', spacing: 1.8, depth: 0.75, startsAt: 0.03 },
    veins: { pairs: 11, angle: 62, arch: { radius: 11, length: 7 } },
    stalk: { length: 17, color: '#96383A', glandColor: '#8C9A3A' },
    face: { color: '#447D3A', gloss: 0.08, quilting: 1 }
  },
  'crab-apple': {
    margin: '0,0 10,2 22,11 31,27 33,45 29,63 19,79 7,90 0,100',
    teeth: { shape: 'round', spacing: 3, depth: 1.2 },
    bend: 8,
    veins: { pairs: 5, angle: 48, baseAngle: 60, endsAt: 0.72, curve: 0.45, arch: { radius: 13, length: 10 } },
    stalk: { length: 42, color: '#A5784A' },
    face: { color: '#4E8D35', gloss: 0.5, quilting: 0.7 }
  },
  'wych-elm': {
    margin: '0,0 1,-5 6,-8 13,-4 20,10 27,30 32,52 31,66 27,78 24,92^ 19,87 14,85^ 8,91 3.5,98 0,108',
    leftMargin: '0,4 6,8 14,19 23,36 30,55 30,67 26,78 23,91^ 18,86.5 14,85^ 8,91 3.5,98 0,108',
    veinTeeth: { shape: 'saw', depth: 2.1 },
    teeth: { shape: 'saw', spacing: 2.6, depth: 1.1 },
    veins: { pairs: 13, angle: 45, baseAngle: 68, endsAt: 0.83, curve: 0.15 },
    stalk: { length: 9, color: '#8A8243', width: 3, isHairy: true },
    face: { color: '#407832', gloss: 0, quilting: 1.4, down: 0.8 }
  },
  'english-elm': {
    margin: '0,0 4,-4 13,-5 25,4 35,21 39,42 35,62 24,79 10,90 0,101',
    leftMargin: '0,9 8,11 20,19 31,33 36,49 33,65 23,80 10,90 0,101',
    veinTeeth: { shape: 'saw', depth: 3 },
    teeth: { shape: 'saw', spacing: 3.6, depth: 1.3 },
    veins: { pairs: 10, angle: 48, baseAngle: 80, startsAt: 0.085, endsAt: 0.82 },
    stalk: { length: 13, color: '#8A8243', width: 2.6, isHairy: true },
    face: { color: '#376C2E', gloss: 0.05, quilting: 1.5, waviness: 1.6, down: 0.55 }
  },
  'goat-willow': {
    margin: '0,0 9,2 21,12 29,29 31,48 27,67 18,82 9,91 5,97 5,103',
    leftMargin: '0,0 9,2 21,12 29,29 32,48 28,68 19,84 8,95 0,100.5 -5.2,103',
    teeth: { shape: 'wave', spacing: 9, depth: 1.2 },
    veins: { pairs: 8, angle: 60, curve: 0.5, endsAt: 0.82, arch: { radius: 11, length: 8 } },
    stalk: { length: 16, color: '#A07A4A', width: 2.6 },
    face: { color: '#4A7C40', gloss: 0.1, quilting: 1.4, waviness: 1.7 },
    underside: { color: '#B3C3AC', down: 1.5 }
  },
  'alder-buckthorn': {
    margin: '0,0 6,5 16,18 26,38 31,59 28,78 18,92 6,98 0,101',
    veins: {
      pairs: 8,
      angle: 58,
      baseAngle: 50,
      startsAt: 0.08,
      endsAt: 0.84,
      curve: 0.3,
      arch: { radius: 8, length: 8 }
    },
    stalk: { length: 18, color: '#A2613F' },
    face: { color: '#519334', gloss: 0.6, quilting: 1 }
  },
  dogwood: {
    margin: '0,0 9,3 21,14 29,31 30,49 25,67 15,83 5,94 0,102',
    veins: {
      pairs: 4,
      angle: 36,
      baseAngle: 52,
      startsAt: 0.04,
      endsAt: 0.48,
      curve: 0.42,
      arch: { radius: 15, length: 30 }
    },
    stalk: { length: 17, color: '#AE3B3B' },
    face: { color: '#548E3C', gloss: 0.15, quilting: 1.35 }
  }
};
