// Leaves that are at least twice as long as they are wide, and fall in autumn.
export default {
  'sweet-chestnut': {
    margin: '0,0 6,3 13,13 18,29 20,46 18,63 12,80 5,93 0,102',
    veinTeeth: { shape: 'bristle', depth: 2.5 },
    veins: { pairs: 17, angle: 55, startsAt: 0.03, endsAt: 0.9, curve: 0.2 },
    stalk: { length: 10, color: '#AFA043' },
    face: { color: '#43842D', gloss: 0.6, quilting: 1.4 }
  },
  'white-willow': {
    margin: '0,0 3,6 6.5,20 8.5,38 8,56 5,76 2,91 0,101',
    teeth: { shape: 'saw', spacing: 1.5, depth: 0.35 },
    bend: 9,
    veins: { pairs: 15, angle: 44, baseAngle: 40, arch: { radius: 4, length: 4 } },
    stalk: { length: 7, color: '#A9AC72', width: 1.7 },
    face: { color: '#719867', gloss: 0.25, quilting: 0.3, down: 1.2 },
    underside: { color: '#D3DED4', down: 1.5, veinColor: '#A3B48E' }
  },
  'crack-willow': {
    margin: '0,0 4,4 8.5,16 10.5,31 9.5,49 6,69 2.4,87 0,103',
    teeth: { shape: 'saw', spacing: 2.6, depth: 0.85, startsAt: 0.02 },
    bend: 17,
    veins: { pairs: 14, angle: 52, endsAt: 0.8, arch: { radius: 5, length: 4 } },
    stalk: { length: 10, color: '#A8A048', width: 1.8 },
    face: { color: '#3F872E', gloss: 0.8, quilting: 0.4 },
    underside: { color: '#93B896' }
  },
  spindle: {
    margin: '0,0 4,5 12,18 18,35 19,50 15,68 8,84 3,94 0,102',
    teeth: { shape: 'round', spacing: 2, depth: 0.55 },
    bend: 7,
    veins: { pairs: 7, angle: 50, baseAngle: 42, startsAt: 0.1, endsAt: 0.78, arch: { radius: 10, length: 8 } },
    stalk: { length: 11, color: '#7FA047' },
    face: { color: '#4C8C40', gloss: 0.4, quilting: 0.5 }
  }
};
