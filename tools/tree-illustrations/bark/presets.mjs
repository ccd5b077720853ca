export const SMOOTH_SURFACE = { roughness: 0.35, grainWidth: 13, grainHeight: 8 };

export const STAIN = { type: 'patches', width: 220, height: 380, coverage: 0.35, softness: 0.4, opacity: 0.45 };

export const ALGAE = { ...STAIN, opacity: 0.24, persistence: 0.7, colors: ['#6F7E4C', '#899462'] };

export const LICHEN = {
  type: 'patches',
  width: 210,
  height: 200,
  coverage: 0.01,
  softness: 0.06,
  persistence: 0.68,
  thickness: 0.7,
  opacity: 0.5,
  colors: ['#A9B69C', '#C6CDB6']
};

// The weathered chips on top of a corky ridge.
export const CORK_CHIPS = {
  type: 'flakes',
  count: 1100,
  width: 17,
  height: 34,
  thickness: 0.8,
  raggedness: 5,
  opacity: 0.35
};

export const HAIRLINE_CRACKS = {
  type: 'furrows',
  spacing: 22,
  length: 110,
  width: 3,
  depth: 1.5,
  continuity: -0.1,
  shoulderWidth: 1,
  raggedness: 2.5
};

export const FIBRES = { type: 'folds', width: 11, height: 300, depth: 3, contrast: 0.3 };

export const WRINKLES = { type: 'folds', width: 260, height: 24, depth: 0.9, contrast: 0.04 };
