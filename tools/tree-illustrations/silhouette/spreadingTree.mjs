import clamp from 'lodash/clamp.js';

import { getFractions, lerp, toRadians } from '../common/geometry.mjs';
import { addScaled, getCentroid } from '../common/vector.mjs';
import { growBranches } from './branching.mjs';
import { positionClumps } from './crown.mjs';
import { getDirection, getRandomDirection, UP } from './directions.mjs';
import { buildTwigFoliage } from './twigFoliage.mjs';

const TIER_HEIGHT = 85;
const TAPER_HEIGHT = 70;
const SPROUT_COUNT = 16;
const MIN_TRUNK_WIDTH = 9;
const DEFAULT_BRANCHES = { angle: 50, crookedness: 0.2, arch: 0, tipLift: 6, twigWidth: 1.15 };

function scatterTips(centre, { radius, flatness = 0.75, twigCount = 16 }, random) {
  const clumpRadius = radius * random.uniform(0.8, 1.2);

  return Array.from({ length: twigCount }, () => {
    const direction = getRandomDirection(random);

    return {
      ...addScaled(centre, { ...direction, y: direction.y * flatness }, clumpRadius * random.uniform(0.5, 1)),
      centre
    };
  });
}

/**
 * Groups clumps into limbs by the height at which they leave the trunk and by their direction from it.
 */
function groupIntoLimbs(centres, { trunk, clumps }, angle, random) {
  const { forksAt, endsAt, lean = 0, limbsPerTier = 3 } = trunk;
  const limbsByKey = new Map();

  for (const centre of centres) {
    const x = centre.x + lean * centre.y;
    const height = clamp(-centre.y - Math.hypot(x, centre.z) / Math.tan(toRadians(angle)), forksAt, endsAt);
    const tier = Math.ceil((height - forksAt) / TIER_HEIGHT);
    const turn = (Math.atan2(centre.z, x) / (2 * Math.PI) + 1.17 + tier * 0.382) % 1;
    const key = `${tier}/${Math.floor(turn * (tier === 0 ? limbsPerTier + 2 : limbsPerTier))}`;

    if (!limbsByKey.has(key)) {
      limbsByKey.set(key, { height: Math.max(0, height - random.uniform(0, 45)), tips: [] });
    }

    limbsByKey.get(key).tips.push(...scatterTips(centre, clumps, random));
  }

  const limbs = [...limbsByKey.values()].sort((first, second) => first.height - second.height);

  // The trunk needs room to narrow to the width of its last limb.
  if (endsAt > 0) {
    limbs.at(-1).height = limbs.at(-2).height + TAPER_HEIGHT * 0.85;
  }

  return limbs;
}

/**
 * Returns the thicket of shoots that limes and elms grow from the foot of the trunk.
 */
function growSprouts({ sproutHeight }, habit, random) {
  if (!sproutHeight) {
    return [];
  }

  return getFractions(SPROUT_COUNT).flatMap(fraction => {
    const start = { x: lerp(-45, 45, fraction), y: 0, z: 40 };
    const centre = { ...start, x: start.x * 2, y: -sproutHeight * random.uniform(0.5, 1) };
    const tips = scatterTips(centre, { radius: 30, twigCount: 6 }, random);

    return growBranches({ start, direction: UP, tips }, { ...habit, arch: 0, tipLift: 12 }, random);
  });
}

/**
 * Returns the trunk's cross-sections. It runs on into the leading branches, so that it has no visible top.
 */
function buildTrunk(topHeight, getSection, branches) {
  const leaders = branches.filter(branch => branch.isLeader && branch.startWidth > MIN_TRUNK_WIDTH);
  const leaderSections = leaders.flatMap(({ points, startWidth, endWidth }) =>
    points.map((point, index) => ({ ...point, width: lerp(startWidth, endWidth, index / points.length) })).slice(1)
  );

  return [...getFractions(60).map(fraction => getSection(topHeight * fraction)), ...leaderSections];
}

/**
 * Returns the { trunk, branches, leaves } of a tree whose trunk divides into limbs.
 * A trunk that forks at 0 is a shrub, whose stems rise from a stool.
 */
export function buildSpreadingTree(tree, random) {
  const { width, lean = 0, stoolRatio = 0 } = tree.trunk;
  const habit = { ...DEFAULT_BRANCHES, ...tree.branches };
  const limbs = groupIntoLimbs(positionClumps(tree, random), tree, habit.angle, random);
  const topHeight = limbs.at(-1).height;
  const countTipsAbove = height =>
    limbs.reduce((count, limb) => count + limb.tips.length * clamp((limb.height - height) / TAPER_HEIGHT + 1, 0, 1), 0);

  // The pipe model: a branch's width is a power of the number of twigs that it carries.
  const widthExponent = Math.log(width / habit.twigWidth) / Math.log(countTipsAbove(0));
  const getWidth = tipCount => habit.twigWidth * tipCount ** widthExponent;
  const noise = random.createNoise();
  const getTrunkPoint = height => ({
    x: lean * height + habit.crookedness * 30 * noise(height / 330, 0),
    y: -height,
    z: 0
  });

  const getSection = height => ({ ...getTrunkPoint(height), width: getWidth(countTipsAbove(height)) });

  const branches = limbs.flatMap(({ height, tips }) => {
    const centroid = getCentroid(tips);
    const start = addScaled(getTrunkPoint(height), { ...centroid, y: 0 }, stoolRatio);
    const isLeader = height > 0 && height === topHeight;
    const direction = isLeader ? UP : getDirection(start, addScaled(centroid, UP, 400));

    return growBranches({ start, direction, tips, isLeader }, { ...habit, getWidth }, random);
  });
  branches.push(...growSprouts(tree.trunk, { ...habit, getWidth }, random));

  return {
    trunk: topHeight > 0 ? buildTrunk(topHeight, getSection, branches) : null,
    branches,
    leaves: branches.filter(branch => branch.tip).flatMap(twig => buildTwigFoliage(twig, tree.foliage, random))
  };
}
