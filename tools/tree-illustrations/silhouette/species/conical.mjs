// Conifers with one straight trunk. Lengths are in thousandths of the tree's height.
export default {
  'european-larch': {
    crown: { width: 430, base: 220, widestAt: 300, topFullness: 1.15, irregularity: 0.16 },
    trunk: { width: 34 },
    boughs: { tierCount: 22, perTier: 7, lowSlope: -24, highSlope: 25, sag: 0.12, tipLift: 0.2, scatter: 14 },
    branchlets: { spread: 24, hang: 40 },
    bark: { color: '#80695A', twigColor: '#96803E' },
    foliage: { color: '#689E36', length: 8 }
  },
  'japanese-larch': {
    crown: { width: 620, base: 200, widestAt: 270, topFullness: 1.1 },
    trunk: { width: 38 },
    boughs: { tierCount: 20, perTier: 8, lowSlope: -4, highSlope: 24, sag: 0.03, tipLift: 0.08, scatter: 12 },
    branchlets: { spread: 40, hang: 18 },
    bark: { color: '#805A48', twigColor: '#A5502F' },
    foliage: { color: '#4E8A62', sunColor: '#D8EEC0', length: 9 }
  },
  'norway-spruce': {
    isEvergreen: true,
    crown: { width: 480, base: 90, widestAt: 130, topFullness: 1 },
    trunk: { width: 32 },
    boughs: { tierCount: 21, perTier: 8, lowSlope: -20, highSlope: 36, sag: 0.12, tipLift: 0.18 },
    branchlets: { spread: 32, hang: 40 },
    bark: { color: '#80573F' },
    foliage: { color: '#2F6630' }
  },
  'sitka-spruce': {
    isEvergreen: true,
    crown: { width: 560, base: 130, widestAt: 190, topFullness: 1.03, irregularity: 0.14 },
    trunk: { width: 44 },
    boughs: { tierCount: 19, perTier: 9, lowSlope: -8, highSlope: 32, sag: 0.05, tipLift: 0.08, scatter: 9 },
    branchlets: { spread: 44, hang: 30 },
    bark: { color: '#77696A' },
    foliage: { color: '#3F7466', sunColor: '#CCE6E0' }
  },
  'douglas-fir': {
    isEvergreen: true,
    crown: { width: 400, base: 310, widestAt: 420, topFullness: 1.2, irregularity: 0.24 },
    trunk: { width: 44 },
    boughs: { tierCount: 16, perTier: 6, lowSlope: -20, highSlope: 28, sag: 0.12, tipLift: 0.16, scatter: 14 },
    branchlets: { spread: 38, hang: 34 },
    bark: { color: '#74523F' },
    foliage: { color: '#376E3C' }
  },
  'grand-fir': {
    isEvergreen: true,
    crown: { width: 340, base: 110, widestAt: 190, topFullness: 1.45, irregularity: 0.06 },
    trunk: { width: 36 },
    boughs: { tierCount: 24, perTier: 9, lowSlope: -14, highSlope: 16, sag: 0.03, tipLift: 0.1 },
    branchlets: { spread: 44, hang: 12 },
    bark: { color: '#77706A', marks: 'smooth' },
    foliage: { color: '#2B6A2C' }
  },
  'western-hemlock': {
    isEvergreen: true,
    crown: { width: 520, base: 120, widestAt: 170, topFullness: 1 },
    trunk: { width: 32, nod: 54, leaderLength: 105 },
    boughs: { tierCount: 28, perTier: 6, lowSlope: 0, highSlope: 14, sag: -0.08, tipLift: -0.26, scatter: 16 },
    branchlets: { spread: 36, hang: 30 },
    bark: { color: '#6A5042' },
    foliage: { color: '#336C38' }
  },
  'western-red-cedar': {
    isEvergreen: true,
    crown: { width: 470, base: 70, widestAt: 150, topFullness: 1.12 },
    trunk: { width: 66 },
    boughs: { tierCount: 26, perTier: 8, lowSlope: -22, highSlope: 38, sag: 0.2, tipLift: 0.26, scatter: 16 },
    branchlets: { spread: 30, hang: 44 },
    bark: { color: '#92553A' },
    foliage: { color: '#3F8030', length: 14, width: 5 }
  },
  'lawson-cypress': {
    isEvergreen: true,
    crown: { width: 330, base: 30, widestAt: 170, topFullness: 1.22, irregularity: 0.07 },
    trunk: { width: 30, nod: 44, leaderLength: 92 },
    boughs: { tierCount: 38, perTier: 8, lowSlope: 8, highSlope: 36, sag: -0.06, tipLift: -0.3, scatter: 12 },
    branchlets: { spread: 28, hang: 30 },
    bark: { color: '#7C5242' },
    foliage: { color: '#3A7058', sunColor: '#C8E4B4', length: 13, width: 5 }
  },
  'giant-redwood': {
    isEvergreen: true,
    crown: { width: 340, base: 240, widestAt: 330, topFullness: 1.38, irregularity: 0.15 },
    trunk: { width: 92 },
    boughs: { tierCount: 22, perTier: 7, lowSlope: -36, highSlope: 14, sag: 0.1, tipLift: 0.22, scatter: 16 },
    branchlets: { spread: 34, hang: 14 },
    bark: { color: '#AE5A34' },
    foliage: { color: '#477848', length: 11, width: 7 }
  }
};
