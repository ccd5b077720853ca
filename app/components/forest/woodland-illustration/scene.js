import { randomLcg, randomUniform } from 'd3-random';
import range from 'lodash/range';

import { PALETTES } from './palettes';

export const SCENE_WIDTH = 400;
export const SCENE_HEIGHT = 260;

const RIDGES = [
  { baseY: 146, amplitude: 16, treeHeight: 20, treeSpacing: 11 },
  { baseY: 180, amplitude: 14, treeHeight: 36, treeSpacing: 21 },
  { baseY: 214, amplitude: 11, treeHeight: 62, treeSpacing: 42 },
  { baseY: 246, amplitude: 7, treeHeight: 118, treeSpacing: 104 }
];
const RIDGE_STEP = 10;

// Tree dimensions are fractions of the tree's height, measured from the base of its trunk.
const TRUNK = { halfWidth: 0.022, height: 0.45 };
const CONIFER_TIERS = [
  { bottom: 0.12, top: 0.56, halfWidth: 0.25 },
  { bottom: 0.32, top: 0.72, halfWidth: 0.2 },
  { bottom: 0.51, top: 0.87, halfWidth: 0.15 },
  { bottom: 0.7, top: 1, halfWidth: 0.1 }
];
const BROADLEAF_CIRCLES = [
  { x: 0, y: 0.68, radius: 0.17 },
  { x: -0.15, y: 0.55, radius: 0.15 },
  { x: 0.15, y: 0.57, radius: 0.15 },
  { x: -0.21, y: 0.39, radius: 0.13 },
  { x: 0.22, y: 0.4, radius: 0.13 },
  { x: 0, y: 0.42, radius: 0.19 }
];

function hashText(text) {
  return [...text].reduce((hash, character) => (Math.imul(hash, 31) + character.codePointAt(0)) >>> 0, 7);
}

// Every subpath is clockwise, so that overlapping shapes merge under the nonzero fill rule.
function getPolygonPath(points) {
  return `M${points.map(([x, y]) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}Z`;
}

function getCirclePath(x, y, radius) {
  const arc = `a${radius.toFixed(1)} ${radius.toFixed(1)} 0 1 1`;
  const diameter = (radius * 2).toFixed(1);

  return `M${(x - radius).toFixed(1)} ${y.toFixed(1)}${arc} ${diameter} 0${arc} -${diameter} 0Z`;
}

function getTreePath({ x, y, height, isConifer }) {
  const toPoint = (offsetX, offsetY) => [x + offsetX * height, y - offsetY * height];
  const trunk = getPolygonPath([
    toPoint(-TRUNK.halfWidth * 1.5, -0.05),
    toPoint(-TRUNK.halfWidth / 2, TRUNK.height),
    toPoint(TRUNK.halfWidth / 2, TRUNK.height),
    toPoint(TRUNK.halfWidth * 1.5, -0.05)
  ]);

  const crown = isConifer
    ? CONIFER_TIERS.map(({ bottom, top, halfWidth }) =>
        getPolygonPath([toPoint(-halfWidth, bottom), toPoint(0, top), toPoint(halfWidth, bottom)])
      )
    : BROADLEAF_CIRCLES.map(circle => getCirclePath(...toPoint(circle.x, circle.y), circle.radius * height));

  return trunk + crown.join('');
}

function getRidgePath({ baseY, amplitude, treeHeight, treeSpacing }, coniferRatio, getRandom) {
  const phase = getRandom(0, 2 * Math.PI);
  const wavelength = getRandom(55, 95);
  const getGroundY = x => baseY + amplitude * Math.sin(phase + x / wavelength);

  const skyline = range(0, SCENE_WIDTH + RIDGE_STEP, RIDGE_STEP).map(x => [x, getGroundY(x)]);
  const ground = getPolygonPath([...skyline, [SCENE_WIDTH, SCENE_HEIGHT], [0, SCENE_HEIGHT]]);

  const trees = range(0, SCENE_WIDTH, treeSpacing).map(startX => {
    const x = startX + getRandom(0, treeSpacing);

    return getTreePath({
      x,
      y: getGroundY(x),
      height: treeHeight * getRandom(0.7, 1.25),
      isConifer: getRandom(0, 1) < coniferRatio
    });
  });

  return ground + trees.join('');
}

/** Returns the palette, sun and ridge paths of a woodland scene. The same `seedText` gives the same scene. */
export function createWoodlandScene(seedText) {
  const seed = hashText(seedText);
  const createUniform = randomUniform.source(randomLcg(seed));
  const getRandom = (min, max) => createUniform(min, max)();
  const coniferRatio = getRandom(0.2, 0.9);

  return {
    palette: PALETTES[seed % PALETTES.length],
    // The sun is partly behind the farthest ridge, because a whole white disc looks like one of a hero's buttons.
    sun: { cx: getRandom(205, 225), cy: getRandom(124, 134), r: getRandom(32, 38) },
    ridgePaths: RIDGES.map(ridge => getRidgePath(ridge, coniferRatio, getRandom))
  };
}
