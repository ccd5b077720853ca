// Evergreens whose trunks divide into limbs. Lengths are in thousandths of the tree's height.
export default {
  'holm-oak': {
    isEvergreen: true,
    crown: { width: 1040, base: 170, widestAt: 460, topFullness: 2.3, irregularity: 0.1 },
    trunk: { width: 92, forksAt: 130, endsAt: 320 },
    branches: { angle: 42, crookedness: 0.3 },
    clumps: { radius: 78, spacing: 1.35, twigCount: 34 },
    bark: { color: '#4C4640' },
    foliage: { color: '#33582F', sunColor: '#C4D2A0' }
  },
  holly: {
    isEvergreen: true,
    crown: { width: 560, base: 90, widestAt: 270, topFullness: 1.4 },
    trunk: { width: 42, forksAt: 100, endsAt: 900 },
    branches: { angle: 75, tipLift: 14 },
    clumps: { radius: 42, spacing: 1.3, twigCount: 12 },
    bark: { color: '#92948A', marks: 'smooth' },
    foliage: { color: '#22582C', sunColor: '#B8DCB0', length: 13, accentColor: '#D42020', accentProbability: 0.05 }
  },
  'cherry-laurel': {
    isEvergreen: true,
    crown: { width: 1300, base: 70, widestAt: 360, bottomFullness: 3 },
    trunk: { width: 84, forksAt: 0, endsAt: 0, stoolRatio: 0.15 },
    branches: { crookedness: 0.3, tipLift: 20 },
    clumps: { radius: 92, spacing: 1.2 },
    bark: { color: '#56504A' },
    foliage: {
      color: '#2F7028',
      sunColor: '#E4F4A8',
      length: 34,
      width: 13,
      density: 10,
      scatter: 30,
      heading: 0,
      headingDeviation: 55
    }
  },
  box: {
    isEvergreen: true,
    crown: { width: 860, base: 90, widestAt: 420, topFullness: 2.2, irregularity: 0.16 },
    trunk: { width: 54, forksAt: 0, endsAt: 0, limbsPerTier: 1, stoolRatio: 0.1 },
    branches: { crookedness: 0.35, arch: 0.3 },
    clumps: { radius: 56, spacing: 1.25, flatness: 1, twigCount: 20 },
    bark: { color: '#A8987A' },
    foliage: { color: '#3F722A', length: 8, width: 5.5, density: 20 }
  },
  yew: {
    isEvergreen: true,
    crown: { width: 1120, base: 150, widestAt: 330, topFullness: 1.6, irregularity: 0.18 },
    trunk: { width: 165, forksAt: 130, endsAt: 360 },
    branches: { angle: 58, tipLift: 16 },
    clumps: { radius: 72, spacing: 1.1, flatness: 0.4, twigCount: 18 },
    bark: { color: '#84503E' },
    foliage: { color: '#214A2A', sunColor: '#8CB868', length: 19, width: 4.5, headingDeviation: 28 }
  },
  juniper: {
    isEvergreen: true,
    crown: { width: 480, base: 30, widestAt: 300, topFullness: 1.45, irregularity: 0.45 },
    trunk: { width: 44, forksAt: 0, endsAt: 0, stoolRatio: 0.2 },
    branches: { crookedness: 0.25, tipLift: 50 },
    clumps: { radius: 40, spacing: 1.55, flatness: 2, twigCount: 26 },
    bark: { color: '#7E5E4A' },
    foliage: {
      color: '#4A7A5C',
      sunColor: '#D0E6CC',
      length: 14,
      width: 3,
      density: 26,
      scatter: 11,
      heading: 0,
      headingDeviation: 22
    }
  },
  'scots-pine': {
    isEvergreen: true,
    crown: { width: 600, base: 570, widestAt: 770, topFullness: 2.1, irregularity: 0.4 },
    trunk: { width: 44, forksAt: 580, endsAt: 930, lean: 0.04 },
    branches: { angle: 76, crookedness: 0.42, tipLift: 10 },
    clumps: { radius: 72, spacing: 1.6, flatness: 0.3, twigCount: 44 },
    bark: { color: '#6A5648', limbColor: '#D0803F', twigColor: '#6A4A34' },
    foliage: { color: '#3E705A', sunColor: '#BCDCB0', length: 14, width: 3, density: 22, scatter: 12, heading: 0 }
  },
  'corsican-pine': {
    isEvergreen: true,
    crown: { width: 380, base: 450, widestAt: 640, topFullness: 1.6, irregularity: 0.25 },
    trunk: { width: 40, forksAt: 450, endsAt: 940, limbsPerTier: 4 },
    branches: { angle: 86, crookedness: 0.06, tipLift: 12 },
    clumps: { radius: 50, spacing: 1.5, flatness: 0.26, twigCount: 20 },
    bark: { color: '#77726E' },
    foliage: { color: '#3E6638', sunColor: '#BCD498', length: 18, width: 2.4, density: 20, scatter: 10, heading: 0 }
  }
};
