import { addScaled } from '../common/vector.mjs';
import { getDirection, getRandomDirection, UP } from './directions.mjs';

const DEFAULT_FOLIAGE = {
  density: 16,
  length: 11,
  width: 7,
  scatter: 15,
  heading: 90,
  headingDeviation: 45,
  accentProbability: 0.16,
  accentDrop: 0
};

// An accent is a bunch of blossom or fruit in foliage.accentColor. accentDrop stretches it into a hanging chain.
const DOTS_PER_ACCENT = 6;
const ACCENT_DOT_SIZE = 8;

function buildAccent({ tip }, { scatter, accentDrop }, random) {
  return Array.from({ length: DOTS_PER_ACCENT }, (_, index) => ({
    ...addScaled(
      { x: tip.x, y: tip.y + index * accentDrop, z: tip.z + scatter * 2 },
      getRandomDirection(random),
      accentDrop ? 2 : 7
    ),
    normal: UP,
    length: ACCENT_DOT_SIZE + accentDrop,
    width: ACCENT_DOT_SIZE + accentDrop * (0.7 - index / DOTS_PER_ACCENT),
    anchorX: tip.centre.x,
    isAccent: true
  }));
}

function buildLeaf({ points, tip }, foliage, random) {
  const anchor = { ...random.pick(points.slice(3)), z: tip.z };
  const position = addScaled(anchor, getRandomDirection(random), foliage.scatter * random.uniform(0.3, 1));

  return {
    ...position,
    normal: getDirection(tip.centre, position),
    heading: random.normal(foliage.heading, foliage.headingDeviation),
    length: foliage.length * random.uniform(0.75, 1.25),
    width: foliage.width,
    anchorX: tip.centre.x
  };
}

/**
 * Returns the leaves of one twig. All the leaves of a clump share anchorX, so a clump is wholly in leaf or bare.
 */
export function buildTwigFoliage(twig, speciesFoliage, random) {
  const foliage = { ...DEFAULT_FOLIAGE, ...speciesFoliage };
  const leaves = Array.from({ length: foliage.density }, () => buildLeaf(twig, foliage, random));
  const hasAccent = foliage.accentColor && random.chance(foliage.accentProbability);

  return hasAccent ? [...leaves, ...buildAccent(twig, foliage, random)] : leaves;
}
