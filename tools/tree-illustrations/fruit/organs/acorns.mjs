import { darkenColor } from '../../common/color.mjs';
import { BLADE, PROFILES, SOLID, STEM } from '../parts/index.mjs';
import { createScaleMaterial } from './materials.mjs';

const STYLE_REMNANT = {
  ...SOLID,
  profile: '50,0 27,22 19,55 20,85 0,100',
  y: -5,
  length: 28,
  width: 36,
  material: { colors: ['#B39C6C', '#46301E'] }
};

export function createAcorn({ cup, scales, nut }, colors) {
  const patterns = [
    { type: 'streaks', color: darkenColor(colors.at(-1), 0.3), count: 46, opacity: 0.42 },
    { type: 'band', color: '#CDBF98', from: 0.93, softness: 0.07, opacity: 0.6 }
  ];

  return {
    ...SOLID,
    profile: PROFILES.bowl,
    ...cup,
    material: { colors: [scales.part.material.colors[0]] },
    coverings: [{ to: 0.86, tipScale: 0.7, baseScale: 0.85, ...scales }],
    parts: [
      {
        ...SOLID,
        profile: PROFILES.barrel,
        y: 26,
        ...nut,
        material: { colors, patterns, gloss: 0.55 },
        tipParts: [STYLE_REMNANT]
      }
    ]
  };
}

const CUP_SCALE = { ...BLADE, profile: PROFILES.teardrop, length: 36, width: 30, pitch: 13, curl: -24, camber: 0.14 };

export const ENGLISH_ACORN = {
  cup: { length: 135, width: 226 },
  nut: { y: 36, length: 335, width: 196 },
  scales: {
    count: 260,
    part: { ...CUP_SCALE, material: createScaleMaterial(['#8A8A52', '#AAA56E', '#8E7448'], '#7A6840') }
  }
};

export const SESSILE_ACORN = {
  cup: { length: 140, width: 236 },
  nut: { profile: PROFILES.egg, y: 36, length: 270, width: 212 },
  scales: {
    count: 240,
    part: {
      ...SOLID,
      profile: PROFILES.teardrop,
      length: 36,
      width: 26,
      thickness: 16,
      material: { colors: ['#85814F', '#B0A778', '#85623E'] }
    }
  }
};

export const RED_ACORN = {
  cup: { profile: '0,0 20,6 37,26 47,56 50,84 48,100 43,97', length: 80, width: 310 },
  nut: { profile: '0,0 28,2 45,14 50,36 47,60 37,81 20,95 0,100', length: 320, width: 296 },
  scales: {
    count: 230,
    part: {
      ...CUP_SCALE,
      length: 44,
      width: 38,
      pitch: 8,
      material: createScaleMaterial(['#94693F', '#B48A58'], '#5C3320')
    }
  }
};

export const HOLM_ACORN = {
  cup: { length: 165, width: 196 },
  nut: { profile: '0,0 26,5 44,19 50,40 45,62 31,82 13,95 0,100', y: 44, length: 320, width: 174 },
  scales: {
    count: 290,
    part: {
      ...CUP_SCALE,
      pitch: 8,
      curl: -12,
      material: { ...createScaleMaterial(['#A8A98C', '#C9C8AE'], '#8A7C5E'), sheen: 0.5 }
    }
  }
};

export const TURKEY_ACORN = {
  cup: { length: 160, width: 226 },
  nut: { y: 40, length: 370, width: 200 },
  scales: {
    count: 330,
    to: 0.93,
    disorder: 14,
    tipScale: 1.1,
    baseScale: 0.7,
    part: {
      ...STEM,
      length: 72,
      width: 15,
      endWidth: 2,
      pitch: 30,
      endPitch: 140,
      material: { colors: ['#7E8A48', '#B4B978', '#CDBF8A'], outline: 0.3 }
    }
  }
};
