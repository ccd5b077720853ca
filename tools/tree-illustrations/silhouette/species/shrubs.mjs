// Deciduous shrubs with several stems. Lengths are in thousandths of the tree's height.
export default {
  hazel: {
    crown: { width: 980, base: 200, widestAt: 620, bottomFullness: 1.7, irregularity: 0.08 },
    trunk: { width: 52, forksAt: 0, endsAt: 0, limbsPerTier: 14, stoolRatio: 0.2 },
    branches: { crookedness: 0.08, arch: 0.26, tipLift: 14, twigWidth: 1.4 },
    clumps: { radius: 68, twigCount: 12 },
    bark: { color: '#927454' },
    foliage: { color: '#5E9836', length: 15, width: 13, density: 12, scatter: 21 }
  },
  blackthorn: {
    crown: { width: 1180, base: 130, widestAt: 440, irregularity: 0.16 },
    trunk: { width: 58, forksAt: 0, endsAt: 0, limbsPerTier: 9, stoolRatio: 0.45 },
    branches: { crookedness: 0.55, arch: 0.25, tipLift: 0, twigWidth: 1.6 },
    clumps: { radius: 78, twigCount: 18 },
    bark: { color: '#453A38' },
    foliage: { color: '#477638', length: 12, width: 6, density: 20, scatter: 20, accentColor: '#39457A' }
  },
  elder: {
    crown: { width: 1000, base: 260, widestAt: 620, irregularity: 0.26 },
    trunk: { width: 78, forksAt: 0, endsAt: 0, limbsPerTier: 2, stoolRatio: 0.08 },
    branches: { crookedness: 0.24, arch: 0.55, tipLift: -16, twigWidth: 2.3 },
    clumps: { radius: 80, spacing: 1.5, twigCount: 10 },
    bark: { color: '#A8966E' },
    foliage: { color: '#487F32', length: 20, width: 9, density: 24, scatter: 28, accentColor: '#FAF4D2' }
  },
  spindle: {
    crown: { width: 820, base: 190, widestAt: 540, irregularity: 0.14 },
    trunk: { width: 48, forksAt: 0, endsAt: 0, limbsPerTier: 3, stoolRatio: 0.06 },
    branches: { crookedness: 0.14, arch: 0.24, twigWidth: 1.7 },
    clumps: { radius: 68, spacing: 1.5, twigCount: 11 },
    bark: { color: '#8A8A6C', twigColor: '#4E7A3C' },
    foliage: { color: '#62903C', length: 17, width: 7, scatter: 20, accentColor: '#E24C86' }
  },
  'alder-buckthorn': {
    crown: { width: 640, base: 280, widestAt: 680, bottomFullness: 1.7, irregularity: 0.24 },
    trunk: { width: 32, forksAt: 0, endsAt: 0, limbsPerTier: 2, stoolRatio: 0.14 },
    branches: { crookedness: 0.1, arch: 0.14, tipLift: 16, twigWidth: 1.6 },
    clumps: { radius: 64, spacing: 1.65, twigCount: 9 },
    bark: { color: '#54463F' },
    foliage: { color: '#5C9A36', length: 15, width: 10, density: 13, scatter: 20 }
  },
  dogwood: {
    crown: { width: 1000, base: 170, widestAt: 560, bottomFullness: 1.7 },
    trunk: { width: 36, forksAt: 0, endsAt: 0, limbsPerTier: 20, stoolRatio: 0.4 },
    branches: { crookedness: 0.07, tipLift: 60, twigWidth: 1.9 },
    clumps: { radius: 72, flatness: 1.2, twigCount: 8 },
    bark: { color: '#8C4A3C', twigColor: '#AE2E30' },
    foliage: { color: '#5C8E3C', length: 17, width: 10, density: 18, scatter: 22 }
  }
};
