// Large deciduous trees with broad crowns. Lengths are in thousandths of the tree's height.
export default {
  'english-oak': {
    crown: { width: 1120, base: 230, widestAt: 480, topFullness: 2.3, irregularity: 0.18 },
    trunk: { width: 108, forksAt: 200, endsAt: 430 },
    branches: { angle: 62, crookedness: 0.5 },
    clumps: { radius: 68, spacing: 1.6, twigCount: 22 },
    bark: { color: '#75634E' },
    foliage: { color: '#4C8230' }
  },
  'sessile-oak': {
    crown: { width: 860, base: 320, widestAt: 620, topFullness: 2.2 },
    trunk: { width: 78, forksAt: 300, endsAt: 640 },
    branches: { angle: 46, crookedness: 0.26 },
    clumps: { radius: 60, spacing: 1.55, twigCount: 18 },
    bark: { color: '#756858' },
    foliage: { color: '#3F7830' }
  },
  'red-oak': {
    crown: { width: 960, base: 290, widestAt: 600 },
    trunk: { width: 66, forksAt: 250, endsAt: 450 },
    branches: { angle: 48, crookedness: 0.13 },
    clumps: { radius: 66, spacing: 1.5 },
    bark: { color: '#8A8880', marks: 'smooth' },
    foliage: { color: '#548A30', length: 14, width: 8 }
  },
  'turkey-oak': {
    crown: { width: 800, base: 250, widestAt: 520, topFullness: 1.75, irregularity: 0.18 },
    trunk: { width: 68, forksAt: 250, endsAt: 740 },
    branches: { angle: 45, crookedness: 0.16, tipLift: 12 },
    clumps: { radius: 54, spacing: 1.65 },
    bark: { color: '#625A50' },
    foliage: { color: '#386C2E' }
  },
  beech: {
    crown: { width: 940, base: 170, widestAt: 520, topFullness: 2.3, irregularity: 0.08 },
    trunk: { width: 78, forksAt: 220, endsAt: 480 },
    branches: { angle: 38, crookedness: 0.13, arch: 0.2, tipLift: 0 },
    clumps: { radius: 70, spacing: 1.3, flatness: 0.42 },
    bark: { color: '#96968C', twigColor: '#6A5446', marks: 'smooth' },
    foliage: { color: '#58962E', headingDeviation: 20 }
  },
  'sweet-chestnut': {
    crown: { width: 780, base: 190, widestAt: 480, topFullness: 2.4, irregularity: 0.16 },
    trunk: { width: 104, forksAt: 190, endsAt: 680 },
    branches: { angle: 62, crookedness: 0.32, arch: 0.1 },
    clumps: { radius: 62, spacing: 1.5 },
    bark: { color: '#76634F' },
    foliage: { color: '#47852C', length: 18, width: 6 }
  },
  hornbeam: {
    crown: { width: 820, base: 210, widestAt: 560, bottomFullness: 1.8, irregularity: 0.06 },
    trunk: { width: 66, forksAt: 170, endsAt: 330 },
    branches: { angle: 30, crookedness: 0.2, twigWidth: 1 },
    clumps: { radius: 52, flatness: 0.65 },
    bark: { color: '#8C8C82' },
    foliage: { color: '#5A9432', length: 9, width: 6 }
  },
  ash: {
    crown: { width: 780, base: 300, widestAt: 640, irregularity: 0.2 },
    trunk: { width: 58, forksAt: 280, endsAt: 520 },
    branches: { angle: 38, crookedness: 0.16, arch: 0.16, tipLift: 30, twigWidth: 2.3 },
    clumps: { radius: 62, spacing: 1.6, twigCount: 9 },
    bark: { color: '#9A9482', twigColor: '#74746A' },
    foliage: { color: '#62993C', length: 15, width: 4.5, density: 34, scatter: 22 }
  },
  sycamore: {
    crown: { width: 1000, base: 220, widestAt: 500, topFullness: 2.3, irregularity: 0.1 },
    trunk: { width: 82, forksAt: 220, endsAt: 480 },
    branches: { angle: 48, crookedness: 0.27, tipLift: 12, twigWidth: 1.5 },
    clumps: { radius: 82, spacing: 1.45, twigCount: 26 },
    bark: { color: '#8C8072', marks: 'smooth' },
    foliage: { color: '#376E30', length: 13, width: 10 }
  },
  'norway-maple': {
    crown: { width: 840, base: 260, widestAt: 580, irregularity: 0.05 },
    trunk: { width: 54, forksAt: 250, endsAt: 480 },
    branches: { angle: 40, crookedness: 0.14, tipLift: 12, twigWidth: 1.4 },
    clumps: { radius: 60, twigCount: 13 },
    bark: { color: '#7C7264' },
    foliage: { color: '#62A030', length: 13, width: 10 }
  },
  'horse-chestnut': {
    crown: { width: 860, base: 130, widestAt: 380, topFullness: 2.3, bottomFullness: 3.2, irregularity: 0.08 },
    trunk: { width: 88, forksAt: 210, endsAt: 560 },
    branches: { angle: 55, arch: 0.36, tipLift: 28, twigWidth: 2.2 },
    clumps: { radius: 64, twigCount: 10 },
    bark: { color: '#76604E' },
    foliage: { color: '#3E7A2C', length: 17, width: 10, density: 20, scatter: 21 }
  },
  'london-plane': {
    crown: { width: 820, base: 290, widestAt: 590, topFullness: 2.4, irregularity: 0.16 },
    trunk: { width: 76, forksAt: 320, endsAt: 600 },
    branches: { angle: 52, crookedness: 0.38, tipLift: -14 },
    clumps: { radius: 62, spacing: 1.55 },
    bark: { color: '#BDB48E', twigColor: '#75664C', marks: 'flakes' },
    foliage: { color: '#639A38', length: 13, width: 10, density: 13 }
  },
  walnut: {
    crown: { width: 1080, base: 290, widestAt: 570 },
    trunk: { width: 80, forksAt: 220, endsAt: 330 },
    branches: { angle: 50, crookedness: 0.42, tipLift: 14, twigWidth: 2.3 },
    clumps: { radius: 74, spacing: 1.55, twigCount: 11 },
    bark: { color: '#A8A598', twigColor: '#6E6456' },
    foliage: { color: '#729C34', length: 17, width: 8, density: 22, scatter: 22 }
  }
};
