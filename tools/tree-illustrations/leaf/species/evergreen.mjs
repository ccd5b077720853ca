// Leathery leaves that stay on the tree in winter.
export default {
  'holm-oak': {
    margin: '0,0 7,3 16,14 22,31 23,48 19,67 10,86 0,101',
    veinTeeth: { shape: 'spine', depth: 1 },
    veins: { pairs: 8, angle: 52, startsAt: 0.08, endsAt: 0.8 },
    stalk: { length: 14, color: '#B0AE8C', width: 2.5, isHairy: true },
    face: { color: '#28532B', gloss: 0.8, quilting: 0.45, waviness: 1.6, veinColor: '#7FA05C' },
    underside: { color: '#B9BFA5', down: 1.3 }
  },
  holly: {
    margin:
      '0,0 6,5 13,8 24,7^ 19.5,14 21,21 26,24.5 35,26^ 27,32 24.5,39 28,45 37,50^ 27,52.5 22,58 23.5,65 31,73^ 21,72 15.5,75 14.5,82 18,91^ 11,87.5 5.5,90 2,97 0,107',
    stagger: 4,
    veins: { lobeTips: '22,8.5 33,26.3 35,49.7 29.5,72 17,89.5', angle: 60 },
    stalk: { length: 12, color: '#7E9440', width: 2.8 },
    face: {
      color: '#1D5528',
      gloss: 1.2,
      quilting: 0.5,
      waviness: 3.2,
      veinColor: '#5E9448',
      rim: { color: '#A9B552', width: 5.5 }
    }
  },
  'cherry-laurel': {
    margin: '0,0 5,3 12,15 17,34 20,56 18.5,74 12,88 4,96 0,101',
    teeth: { shape: 'saw', spacing: 7, depth: 0.4, startsAt: 0.3 },
    veins: { pairs: 9, angle: 60, baseAngle: 54, startsAt: 0.08, arch: { radius: 9, length: 6 } },
    stalk: { length: 8, color: '#9DB04A', width: 2.8 },
    face: { color: '#2B7229', gloss: 1.15, quilting: 0.55, waviness: 1.3, veinColor: '#8DBB54' }
  }
};
