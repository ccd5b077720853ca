// Pictures for the key's options. They are shown small, so each exaggerates one trait.
import { drawTransformed } from '../common/canvas.mjs';
import { ORIGIN } from '../common/geometry.mjs';
import { listKeyIllustrations } from '../common/species.mjs';
import { drawSimpleLeaf } from './broadleaf/simpleLeaf.mjs';
import { drawSprig } from './broadleaf/sprig.mjs';
import { drawNeedle } from './conifer/needle.mjs';
import { drawNeedleShoot } from './conifer/needleShoot.mjs';
import evergreen from './species/evergreen.mjs';
import narrow from './species/narrow.mjs';
import rounded from './species/rounded.mjs';

const PLAIN_LEAF = {
  margin: '0,0 10,3 23,14 32,32 33,50 28,68 17,85 6,96 0,102',
  veins: { pairs: 6, angle: 50, startsAt: 0.08, endsAt: 0.76 },
  stalk: { length: 12, color: '#9A9A45', width: 2.6 },
  face: { color: '#62A338' }
};

const EDGES = {
  'edge-smooth': PLAIN_LEAF,
  'edge-toothed': { ...PLAIN_LEAF, teeth: { shape: 'saw', spacing: 8, depth: 4.8, startsAt: 0.04 } },
  'edge-wavy': { ...PLAIN_LEAF, teeth: { shape: 'wave', spacing: 17, depth: 3.4, startsAt: 0.04 } },
  'edge-spiky': { ...evergreen.holly, face: PLAIN_LEAF.face }
};

const SHAPES = {
  'shape-heart': { ...rounded['small-leaved-lime'], face: PLAIN_LEAF.face, underside: null },
  'shape-long': { ...narrow['crack-willow'], face: PLAIN_LEAF.face, underside: null }
};

const TWIG = { color: '#96683E', width: 40 };
const PLAIN_SPRIG = {
  leaf: { ...PLAIN_LEAF, stalk: { length: 24, color: '#9A9A45', width: 4.5 } },
  twig: TWIG,
  firstNodeAt: 0.18,
  lastNodeAt: 0.76,
  leafLength: 370
};

const LEAF_ARRANGEMENTS = {
  'leaves-opposite': { ...PLAIN_SPRIG, nodeSpacing: 480, isOpposite: true },
  'leaves-alternate': { ...PLAIN_SPRIG, nodeSpacing: 165 }
};

const NEEDLE = { color: '#6CB04A', tip: 'pointed' };

const NEEDLE_ARRANGEMENTS = {
  'needles-twos': {
    needle: { ...NEEDLE, length: 600, width: 27, baseWidthRatio: 0.7 },
    bundle: { count: 2, fan: 15 },
    foot: { length: 100, width: 46, color: '#C0A070' },
    twig: TWIG,
    arrangement: 'ranked',
    nodeSpacing: 170,
    spread: 50,
    scatter: 0,
    shootLength: 500
  },
  'needles-threes': {
    needle: {
      ...NEEDLE,
      length: 350,
      width: 46,
      tip: 'sharp',
      baseWidthRatio: 0.8,
      bands: { layout: 'single', color: '#DDECE0' }
    },
    twig: { ...TWIG, width: 30 },
    arrangement: 'whorled',
    nodeSpacing: 280,
    spread: 58,
    scatter: 0,
    shootLength: 760,
    bandsBelowDepth: Infinity
  },
  'needles-tufts': {
    needle: { ...NEEDLE, length: 350, width: 18, tip: 'blunt' },
    bundle: { count: 17, fan: 140 },
    foot: { length: 75, width: 50, color: '#96683E' },
    twig: TWIG,
    arrangement: 'ranked',
    nodeSpacing: 230,
    spread: 72,
    shootLength: 700
  },
  'needles-all-round': {
    needle: { ...NEEDLE, length: 300, width: 20 },
    twig: TWIG,
    arrangement: 'spiral',
    nodeSpacing: 13,
    spread: 68,
    scatter: 7
  },
  'needles-rows': {
    needle: { ...NEEDLE, length: 320, width: 40 },
    twig: TWIG,
    arrangement: 'ranked',
    nodeSpacing: 43,
    spread: 78,
    scatter: 0
  }
};

const NEEDLE_TIPS = {
  'tip-sharp': { ...NEEDLE, width: 30, tip: 'sharp' },
  'tip-blunt': { ...NEEDLE, width: 36, tip: 'blunt' }
};

function drawEnlargedNeedles(context, needle) {
  for (const side of [-1, 1, 0]) {
    const placement = { x: side * 110, y: 500, heading: side * 17, scale: 4 };

    drawTransformed(context, placement, () =>
      drawNeedle(context, needle, { ...ORIGIN, heading: 0, length: side === 0 ? 250 : 225 })
    );
  }
}

export default [
  ...listKeyIllustrations({ ...EDGES, ...SHAPES }, drawSimpleLeaf),
  ...listKeyIllustrations(LEAF_ARRANGEMENTS, drawSprig),
  ...listKeyIllustrations(NEEDLE_ARRANGEMENTS, drawNeedleShoot),
  ...listKeyIllustrations(NEEDLE_TIPS, drawEnlargedNeedles)
];
