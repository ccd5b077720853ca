// Small deciduous trees with one trunk. Lengths are in thousandths of the tree's height.
export default {
  rowan: {
    crown: { width: 680, base: 260, widestAt: 600, bottomFullness: 2, irregularity: 0.07 },
    trunk: { width: 40, forksAt: 210, endsAt: 360 },
    branches: { angle: 26, crookedness: 0.12, tipLift: 14, twigWidth: 1.8 },
    clumps: { radius: 58, spacing: 1.55, twigCount: 9 },
    bark: { color: '#9A968C', marks: 'smooth' },
    foliage: { color: '#558E3A', length: 18, width: 5, density: 26, scatter: 21, accentColor: '#DC4420' }
  },
  whitebeam: {
    crown: { width: 740, base: 260, widestAt: 540, irregularity: 0.04 },
    trunk: { width: 48, forksAt: 230, endsAt: 420 },
    branches: { angle: 30, crookedness: 0.12, tipLift: 20, twigWidth: 1.6 },
    clumps: { radius: 56, flatness: 1, twigCount: 12 },
    bark: { color: '#85827A', marks: 'smooth' },
    foliage: { color: '#6F9A5C', sunColor: '#FFFFFA', length: 14, width: 9, heading: 0 }
  },
  'wild-service-tree': {
    crown: { width: 760, base: 270, widestAt: 560, topFullness: 1.9 },
    trunk: { width: 50, forksAt: 270, endsAt: 600 },
    branches: { angle: 46, crookedness: 0.22, twigWidth: 1.4 },
    clumps: { radius: 58, spacing: 1.5, twigCount: 14 },
    bark: { color: '#77675A' },
    foliage: { color: '#5E8C30', length: 12, width: 10 }
  },
  hawthorn: {
    crown: { width: 1040, base: 270, widestAt: 560, topFullness: 2.5, irregularity: 0.2 },
    trunk: { width: 76, forksAt: 210, endsAt: 330, lean: 0.12 },
    branches: { angle: 58, crookedness: 0.6, tipLift: 0, twigWidth: 1.3 },
    clumps: { radius: 66, twigCount: 20 },
    bark: { color: '#74604E' },
    foliage: { color: '#427A30', length: 9, accentColor: '#FFFAF0' }
  },
  'bird-cherry': {
    crown: { width: 660, base: 200, widestAt: 480, topFullness: 1.7 },
    trunk: { width: 42, forksAt: 170, endsAt: 560 },
    branches: { angle: 34, arch: 0.22, tipLift: -22, twigWidth: 1.3 },
    clumps: { radius: 56, twigCount: 12 },
    bark: { color: '#5E524C', marks: 'smooth' },
    foliage: { color: '#488238', length: 14, accentColor: '#FFFFF6' }
  },
  'crab-apple': {
    crown: { width: 1020, base: 300, widestAt: 580, irregularity: 0.22 },
    trunk: { width: 66, forksAt: 260, endsAt: 360, lean: -0.07 },
    branches: { angle: 62, crookedness: 0.52, arch: 0.28, twigWidth: 1.7 },
    clumps: { radius: 72, spacing: 1.55 },
    bark: { color: '#7A6856' },
    foliage: { color: '#5A9238', length: 13, width: 9, scatter: 19, accentColor: '#E2CC48' }
  },
  laburnum: {
    crown: { width: 780, base: 300, widestAt: 680, bottomFullness: 1.8, irregularity: 0.18 },
    trunk: { width: 46, forksAt: 150, endsAt: 230 },
    branches: { angle: 26, arch: 0.34, tipLift: -30, twigWidth: 1.6 },
    clumps: { radius: 62, spacing: 1.55, twigCount: 10 },
    bark: { color: '#77764A', marks: 'smooth' },
    foliage: { color: '#629444', length: 13, accentColor: '#FFD92E', accentProbability: 0.3, accentDrop: 7 }
  },
  'field-maple': {
    crown: { width: 880, base: 210, widestAt: 530, irregularity: 0.08 },
    trunk: { width: 62, forksAt: 200, endsAt: 460 },
    branches: { angle: 54, crookedness: 0.36, tipLift: 14 },
    clumps: { radius: 54, twigCount: 14 },
    bark: { color: '#917C5E' },
    foliage: { color: '#5A8C2E', length: 9, width: 8 }
  }
};
