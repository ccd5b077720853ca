import { darkenColor } from '../../common/color.mjs';

export function createScaleMaterial(colors, marginColor) {
  return {
    colors,
    gloss: 0.25,
    patterns: [
      { type: 'streaks', color: darkenColor(colors[0], 0.2), count: 12, opacity: 0.35 },
      { type: 'margin', color: marginColor, opacity: 0.75 }
    ]
  };
}

export function createBractMaterial(colors) {
  return {
    colors,
    patterns: [
      { type: 'veins', color: '#7A8238', count: 24, sweep: 0.1, width: 0.16, opacity: 0.55 },
      { type: 'midrib', color: '#858A3C', width: 0.06 },
      { type: 'margin', color: '#8C8438', width: 0.14, opacity: 0.6 }
    ]
  };
}

export function createShellMaterial(colors, scar) {
  return {
    colors,
    gloss: 0.7,
    patterns: [
      { type: 'streaks', color: '#3E1E10', count: 50, opacity: 0.3 },
      { type: 'band', ...scar }
    ]
  };
}
