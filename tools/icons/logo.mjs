// The logo is three trees inside a circle of diameter LOGO_SIZE. All path data uses these units.
const LOGO_SIZE = 100;
const GAP_WIDTH = 2.6;
const CORNER_STROKE_WIDTH = 3;
const TRUNK_BASE_Y = 81;

const GROUND_PATH = 'M13 82 a37 3.6 0 0 1 74 0 a37 3.6 0 0 1 -74 0 Z';

// Ordered from back to front.
const TREES = [
  {
    name: 'oak',
    centerX: 50,
    crownPath:
      'M50 10 a15 15 0 0 1 14 9.6 a11.5 11.5 0 0 1 9.5 14.4 a12.5 12.5 0 0 1 -7.5 22.5 h-32 ' +
      'a12.5 12.5 0 0 1 -7.5 -22.5 a11.5 11.5 0 0 1 9.5 -14.4 a15 15 0 0 1 14 -9.6 Z',
    branchPath: 'M50 56.8 V26 M50 49 l-10.5 -9 M50 41 l9.5 -8',
    trunkTopY: 57,
    trunkWidth: 5.6
  },
  {
    name: 'spruce',
    centerX: 21,
    crownPath: 'M21 33 L30.5 51 H26.5 L35.5 69 H6.5 L15.5 51 H11.5 Z',
    branchPath: '',
    trunkTopY: 69,
    trunkWidth: 3.8
  },
  {
    name: 'poplar',
    centerX: 79,
    crownPath: 'M79 35 C85.5 41 92 50 92 58 C92 65 86.5 69 79 69 C71.5 69 66 65 66 58 C66 50 72.5 41 79 35 Z',
    branchPath: '',
    trunkTopY: 69,
    trunkWidth: 3.8
  }
];

// Each tree has a lit half and a shaded half.
export const PALETTES = {
  onDark: {
    oak: ['#F4F8E4', '#DCE9BC'],
    spruce: ['#9BC53D', '#82B034'],
    poplar: ['#B4DA68', '#9BC53D'],
    ground: '#559036'
  },
  onLight: {
    oak: ['#3B7F3A', '#2C6B2F'],
    spruce: ['#7FAE33', '#6A9F38'],
    poplar: ['#9BC53D', '#88B434'],
    ground: '#D3E4AE'
  }
};

export const ICON_BACKGROUND_COLOR = '#2C6B2F';

function drawCrown(tree, color, strokeWidth) {
  return `<path d="${tree.crownPath}" fill="${color}" stroke="${color}" stroke-width="${strokeWidth}"/>`;
}

/**
 * Branches and the gaps between crowns are transparent, so the alpha channel alone works as Android's themed icon.
 */
function drawTree(tree, treesInFront, [litColor, shadedColor]) {
  const { name, centerX, branchPath, trunkTopY, trunkWidth } = tree;
  const gaps = treesInFront.map(treeInFront => drawCrown(treeInFront, 'black', CORNER_STROKE_WIDTH + 2 * GAP_WIDTH));

  return `
    <linearGradient id="${name}-fill">
      <stop offset="0.5" stop-color="${litColor}"/>
      <stop offset="0.5" stop-color="${shadedColor}"/>
    </linearGradient>
    <mask id="${name}-mask">
      <rect width="${LOGO_SIZE}" height="${LOGO_SIZE}" fill="white"/>
      <path d="${branchPath}" fill="none" stroke="black" stroke-width="${GAP_WIDTH}"/>
      ${gaps.join('')}
    </mask>
    <g mask="url(#${name}-mask)">
      <path d="M${centerX} ${trunkTopY} V${TRUNK_BASE_Y}" stroke="${shadedColor}" stroke-width="${trunkWidth}"/>
      ${drawCrown(tree, `url(#${name}-fill)`, CORNER_STROKE_WIDTH)}
    </g>`;
}

/**
 * Returns a square, transparent SVG. logoFraction is the logo's diameter as a fraction of sizePx.
 */
export function createLogoSvg({ sizePx, logoFraction, palette }) {
  const viewSize = LOGO_SIZE / logoFraction;
  const origin = (LOGO_SIZE - viewSize) / 2;
  const trees = TREES.map((tree, index) => drawTree(tree, TREES.slice(index + 1), palette[tree.name]));

  return `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}"
    viewBox="${origin} ${origin} ${viewSize} ${viewSize}" stroke-linecap="round" stroke-linejoin="round">
    <path d="${GROUND_PATH}" fill="${palette.ground}" stroke="${palette.ground}" stroke-width="${GAP_WIDTH}"/>
    ${trees.join('')}
  </svg>`;
}
