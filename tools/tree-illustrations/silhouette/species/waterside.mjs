// Deciduous trees of riverbanks and wet ground. Lengths are in thousandths of the tree's height.
export default {
  alder: {
    crown: { width: 540, base: 190, widestAt: 400, topFullness: 1.5 },
    trunk: { width: 44, forksAt: 180, endsAt: 930 },
    branches: { angle: 70, crookedness: 0.24 },
    clumps: { radius: 44, spacing: 1.5, flatness: 0.6, twigCount: 14 },
    bark: { color: '#5E554C', twigColor: '#5A3E4A' },
    foliage: { color: '#346A30', length: 9, width: 8 }
  },
  'white-poplar': {
    crown: { width: 680, base: 290, widestAt: 700, irregularity: 0.22 },
    trunk: { width: 52, forksAt: 270, endsAt: 600, lean: 0.1 },
    branches: { angle: 36, crookedness: 0.3 },
    clumps: { radius: 54, spacing: 1.55 },
    bark: { color: '#8A8A80', limbColor: '#E2E2D6', twigColor: '#6E6E60', marks: 'patches' },
    foliage: { color: '#6E966A', sunColor: '#FFFFFF' }
  },
  'black-poplar': {
    crown: { width: 900, base: 250, widestAt: 620, irregularity: 0.22 },
    trunk: { width: 92, forksAt: 260, endsAt: 600, lean: 0.15 },
    branches: { angle: 58, crookedness: 0.26, arch: 0.5, tipLift: 34 },
    clumps: { radius: 62, spacing: 1.7 },
    bark: { color: '#574E44', twigColor: '#86703E' },
    foliage: { color: '#4A8A30', density: 20 }
  },
  'white-willow': {
    crown: { width: 720, base: 210, widestAt: 560, irregularity: 0.22 },
    trunk: { width: 74, forksAt: 180, endsAt: 420, lean: -0.05 },
    branches: { angle: 26, arch: 0.16, tipLift: -36, twigWidth: 0.95 },
    clumps: { radius: 58, spacing: 1.55, flatness: 1.1 },
    bark: { color: '#7E7666', twigColor: '#96804A' },
    foliage: {
      color: '#7FA274',
      sunColor: '#F6FAEE',
      length: 17,
      width: 4,
      density: 22,
      heading: 20,
      headingDeviation: 20
    }
  },
  'crack-willow': {
    crown: { width: 1060, base: 270, widestAt: 560, irregularity: 0.2 },
    trunk: { width: 112, forksAt: 170, endsAt: 220, lean: 0.08 },
    branches: { angle: 45, crookedness: 0.16, tipLift: 26 },
    clumps: { radius: 76, spacing: 1.55, twigCount: 20 },
    bark: { color: '#6C6050', twigColor: '#A07C36' },
    foliage: { color: '#5C9840', length: 21, width: 4.5, density: 22, scatter: 20, heading: -35, headingDeviation: 25 }
  },
  'goat-willow': {
    crown: { width: 920, base: 190, widestAt: 550 },
    trunk: { width: 64, forksAt: 70, endsAt: 150 },
    branches: { angle: 35, crookedness: 0.18, tipLift: 26, twigWidth: 1.6 },
    clumps: { radius: 68, flatness: 1, twigCount: 13 },
    bark: { color: '#88867A', twigColor: '#7C6A40' },
    foliage: { color: '#628C54', sunColor: '#E8F0CC', length: 14, width: 9 }
  }
};
