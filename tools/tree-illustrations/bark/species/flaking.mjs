import { ALGAE, HAIRLINE_CRACKS, LICHEN } from '../presets.mjs';

const PLANE_SHEET = { type: 'patches', width: 170, height: 250, persistence: 0.4, softness: 0.01, thickness: 1.3 };

const YEW_SHEET = { type: 'patches', width: 105, height: 300, persistence: 0.48, thickness: 1.6 };

export default {
  'crab-apple': {
    colors: ['#63523F', '#7D6450', '#8A7A68'],
    layers: [
      {
        type: 'flakes',
        count: 240,
        width: 46,
        height: 70,
        squareness: 4,
        thickness: 2,
        curl: 3,
        colors: ['#695D52', '#857A6D', '#9D9384']
      },
      { type: 'furrows', spacing: 72, length: 200, width: 10, depth: 8, shoulderWidth: 2, raggedness: 7 },
      { ...LICHEN, coverage: 0.07 }
    ]
  },
  sycamore: {
    colors: ['#957762', '#AC8E7A', '#B69C88'],
    roughness: 0.7,
    grainHeight: 12,
    layers: [
      {
        type: 'flakes',
        count: 55,
        width: 100,
        height: 130,
        squareness: 3,
        raggedness: 10,
        thickness: 1,
        colors: ['#967C68', '#AC9884']
      },
      {
        type: 'flakes',
        count: 40,
        width: 92,
        height: 150,
        squareness: 4.5,
        raggedness: 8,
        slant: 0.07,
        thickness: 2.4,
        curl: 6,
        opacity: 0.95,
        colors: ['#77716A', '#8E877D', '#A19A8E']
      },
      { ...HAIRLINE_CRACKS, spacing: 50 },
      { ...ALGAE, opacity: 0.17 },
      LICHEN
    ]
  },
  'horse-chestnut': {
    colors: ['#6A4A38', '#85604A'],
    layers: [
      {
        type: 'flakes',
        count: 105,
        width: 66,
        height: 170,
        squareness: 3.2,
        raggedness: 7,
        slant: 0.1,
        thickness: 2.6,
        curl: 8,
        opacity: 0.9,
        colors: ['#68584C', '#7F6E60', '#948577']
      },
      { ...HAIRLINE_CRACKS, spacing: 44 },
      { ...ALGAE, opacity: 0.12 }
    ]
  },
  'london-plane': {
    colors: ['#D5CC9E', '#E4DDBC', '#DDDAB8'],
    roughness: 0.3,
    grainHeight: 10,
    layers: [
      { ...PLANE_SHEET, coverage: 0.5, thickness: 0.7, colors: ['#B4B180', '#C2BB8A'] },
      { ...PLANE_SHEET, coverage: 0.38, colors: ['#858A66', '#9B9E80'] },
      { ...PLANE_SHEET, coverage: 0.27, thickness: 2.8, colors: ['#6F6553', '#8D8470'] }
    ]
  },
  yew: {
    colors: ['#8A4636', '#9E5C42', '#A87656'],
    roughness: 0.4,
    layers: [
      { ...YEW_SHEET, coverage: 0.48, colors: ['#68423C', '#7E5249'] },
      { ...YEW_SHEET, coverage: 0.36, thickness: 3, colors: ['#765C52', '#9A8170'] },
      { ...HAIRLINE_CRACKS, spacing: 60 },
      { type: 'folds', width: 270, height: 1800, depth: 48, sharpness: 0.85, contrast: 0.3 }
    ]
  }
};
