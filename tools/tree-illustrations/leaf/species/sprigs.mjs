// Leaves too small to recognise alone, which are shown on their twig.
export default {
  blackthorn: {
    leaf: {
      margin: '0,0 4,8 11,23 18,42 22,61 20,78 12,92 4,98.5 0,100',
      teeth: { shape: 'round', spacing: 3.2, depth: 1.1 },
      veins: { pairs: 6, angle: 42, baseAngle: 34, startsAt: 0.12, endsAt: 0.8, arch: { radius: 9, length: 8 } },
      stalk: { length: 18, color: '#9B6544' },
      face: { color: '#437538', gloss: 0.05, quilting: 1.1 }
    },
    twig: { color: '#463632', width: 28 },
    firstNodeAt: 0.15,
    nodeSpacing: 180,
    leafLength: 420,
    thornLength: 230
  },
  box: {
    leaf: {
      margin: '0,0 8,6 20,21 27,42 26,66 19,87 10,98 4,100.5 0,98.5',
      veins: { pairs: 0 },
      stalk: { length: 8, color: '#9BAA4A', width: 4 },
      face: { color: '#2E682A', gloss: 1, quilting: 1, waviness: 0.5 }
    },
    twig: { color: '#98884E', width: 24 },
    sideShoots: [{ at: 0.08, turn: -58, length: 560 }],
    firstNodeAt: 0.42,
    nodeSpacing: 135,
    leafLength: 205,
    isOpposite: true
  }
};
