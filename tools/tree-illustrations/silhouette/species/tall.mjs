// Deciduous trees that are much taller than they are wide. Lengths are in thousandths of the tree's height.
export default {
  'silver-birch': {
    crown: { width: 440, base: 290, widestAt: 540, topFullness: 1.6, irregularity: 0.22 },
    trunk: { width: 32, forksAt: 260, endsAt: 900, lean: 0.03 },
    branches: { angle: 42, arch: 0.3, tipLift: -85, twigWidth: 0.9 },
    clumps: { radius: 42, spacing: 1.65, twigCount: 13 },
    bark: { color: '#F2EFE6', twigColor: '#6A4648', marks: 'patches' },
    foliage: { color: '#78AC3C', length: 7, width: 5, density: 18, scatter: 10, heading: 0 }
  },
  'downy-birch': {
    crown: { width: 520, base: 270, widestAt: 620, bottomFullness: 1.8 },
    trunk: { width: 34, forksAt: 230, endsAt: 760 },
    branches: { angle: 32, tipLift: 18, twigWidth: 0.9 },
    clumps: { radius: 44, spacing: 1.55, flatness: 1.1 },
    bark: { color: '#D8D0C4', twigColor: '#5E4238', marks: 'bands' },
    foliage: { color: '#629A40', length: 7, width: 5.5, density: 15 }
  },
  'wild-cherry': {
    crown: { width: 720, base: 260, widestAt: 470, topFullness: 1.75 },
    trunk: { width: 46, forksAt: 250, endsAt: 800, limbsPerTier: 4 },
    branches: { angle: 58, crookedness: 0.1, arch: -0.12, tipLift: 12, twigWidth: 1.4 },
    clumps: { radius: 56, spacing: 1.45, flatness: 0.5, twigCount: 12 },
    bark: { color: '#87503F', marks: 'bands' },
    foliage: { color: '#589234', length: 13, width: 6, heading: 10 }
  },
  'small-leaved-lime': {
    crown: { width: 680, base: 190, widestAt: 470, irregularity: 0.16 },
    trunk: { width: 64, forksAt: 200, endsAt: 660 },
    branches: { angle: 48, arch: 0.34, tipLift: -10 },
    clumps: { radius: 48, spacing: 1.5, twigCount: 14 },
    bark: { color: '#7E776A', twigColor: '#624638' },
    foliage: { color: '#42803C', length: 8, width: 7 }
  },
  'large-leaved-lime': {
    crown: { width: 660, base: 240, widestAt: 580, topFullness: 2.3, irregularity: 0.06 },
    trunk: { width: 62, forksAt: 230, endsAt: 500 },
    branches: { angle: 28, crookedness: 0.12 },
    clumps: { radius: 58 },
    bark: { color: '#77726A', twigColor: '#70503E' },
    foliage: { color: '#4C8830', length: 13, width: 11, density: 12 }
  },
  'common-lime': {
    crown: { width: 520, base: 150, widestAt: 450, topFullness: 2.6, bottomFullness: 3 },
    trunk: { width: 68, forksAt: 210, endsAt: 760, sproutHeight: 130 },
    branches: { angle: 36, arch: 0.36, tipLift: -8 },
    clumps: { radius: 48, twigCount: 14 },
    bark: { color: '#7A7062', twigColor: '#644636' },
    foliage: { color: '#609C34', width: 9 }
  },
  'wych-elm': {
    crown: { width: 920, base: 240, widestAt: 620, topFullness: 2.4, bottomFullness: 1.9 },
    trunk: { width: 76, forksAt: 160, endsAt: 260 },
    branches: { angle: 32, arch: 0.3, tipLift: -18 },
    clumps: { radius: 62, spacing: 1.5, flatness: 0.6 },
    bark: { color: '#7C7262' },
    foliage: { color: '#427832', length: 13, width: 8 }
  },
  'english-elm': {
    crown: {
      width: 600,
      base: 230,
      widestAt: 730,
      topFullness: 2.4,
      bottomFullness: 4,
      waist: { height: 520, depth: 0.42 }
    },
    trunk: { width: 66, forksAt: 240, endsAt: 800, sproutHeight: 70 },
    branches: { angle: 54, crookedness: 0.32, twigWidth: 1 },
    clumps: { radius: 48, spacing: 1.5, twigCount: 20 },
    bark: { color: '#6A5C4C' },
    foliage: { color: '#386C2E', length: 8 }
  },
  aspen: {
    crown: { width: 460, base: 380, widestAt: 680, irregularity: 0.2 },
    trunk: { width: 32, forksAt: 380, endsAt: 860 },
    branches: { angle: 52, crookedness: 0.22, tipLift: 12, twigWidth: 1.3 },
    clumps: { radius: 42, spacing: 1.6, twigCount: 12 },
    bark: { color: '#B9BDA6', twigColor: '#6E6250', marks: 'patches' },
    foliage: { color: '#74A250', length: 8, width: 7.5 }
  }
};
