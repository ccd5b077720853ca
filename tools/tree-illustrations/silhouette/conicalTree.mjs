import { getFractions, getHeading, lerp, smoothstep, toRadians } from '../common/geometry.mjs';
import { addScaled } from '../common/vector.mjs';
import { getCrownRadius, TREE_HEIGHT } from './crown.mjs';
import { getDirection, getHorizontalDirection, UP } from './directions.mjs';

const BRANCHLET_SPACING = 6.5;
const LEAF_SPACING = 2.6;
const DEFAULT_LEADER_LENGTH = 36;

// Boughs that point at the viewer are lowered, or a tier seen from the side would be a flat line.
const VIEW_TILT = 0.16;

/**
 * Returns the point of the trunk at a height. A leader with nod bends over by that many units.
 */
function getTrunkPoint({ nod = 0 }, height) {
  const bend = Math.max(0, (height - 0.88 * TREE_HEIGHT) / (0.12 * TREE_HEIGHT));

  return { x: nod * bend ** 2.5, y: -height + nod * 1.15 * bend ** 6, z: 0 };
}

function buildBoughPoints(tree, { height, azimuth }, random) {
  const { lowSlope, highSlope, sag, tipLift } = tree.boughs;
  const { base, irregularity = 0.1 } = tree.crown;
  const reach = (getCrownRadius(tree.crown, height) + 6) * (1 + random.uniform(-2, 1) * irregularity);
  const slope = Math.tan(
    toRadians(lerp(lowSlope, highSlope, ((height - base) / (TREE_HEIGHT - base)) ** 1.4) + random.normal(0, 3))
  );

  return getFractions(Math.max(4, Math.round(reach / BRANCHLET_SPACING))).map(fraction => {
    const rise =
      slope * fraction -
      sag * Math.sin(Math.PI * fraction) +
      tipLift * fraction ** 4 -
      VIEW_TILT * Math.sin(azimuth) * fraction;
    const point = addScaled(getTrunkPoint(tree.trunk, height), getHorizontalDirection(azimuth), reach * fraction);

    return addScaled(point, UP, Math.max(reach * rise, 25 - height));
  });
}

function buildBranchlets(boughPoints, azimuth, { spread, hang }, random) {
  const size = lerp(0.3, 1, smoothstep(2, 24, boughPoints.length));

  return boughPoints.flatMap((start, index) => {
    const fraction = index / (boughPoints.length - 1);
    const fullness = size * smoothstep(0, 0.45, fraction) * lerp(1, 0.25, smoothstep(0.55, 1, fraction));

    return [-1, 1].map(side => {
      const direction = getHorizontalDirection(azimuth + side * random.uniform(0.7, 1.2));
      const length = spread * fullness * random.uniform(0.6, 1.2);
      const drop = hang * fullness * random.uniform(0.1, 1.3);

      return getFractions(Math.max(3, Math.round(Math.hypot(length, drop) / LEAF_SPACING))).map(position =>
        addScaled(addScaled(start, direction, length * position), UP, -drop * position ** 1.8)
      );
    });
  });
}

function buildLeaves(points, { length = 12, width = 3.4 }, random) {
  return points.slice(1).map((point, index) => ({
    ...point,
    normal: getDirection({ x: 0, y: point.y + lerp(260, -160, index / points.length), z: 0 }, point),
    heading: getHeading(points[index], point) + random.normal(0, 28),
    length: length * random.uniform(0.7, 1.3),
    width,
    anchorX: points[0].x
  }));
}

function listBoughOrigins({ crown, trunk, boughs }, random) {
  const { leaderLength = DEFAULT_LEADER_LENGTH } = trunk;
  const { tierCount, perTier, scatter = 4 } = boughs;

  return getFractions(tierCount).flatMap(fraction => {
    const tierHeight = lerp(crown.base + 20, TREE_HEIGHT - leaderLength, 1 - (1 - fraction) ** 1.18);
    const firstAzimuth = random.uniform(0, 2 * Math.PI);

    return Array.from({ length: perTier }, (_, index) => ({
      height: tierHeight + random.uniform(-scatter, scatter),
      azimuth: firstAzimuth + (2 * Math.PI * index) / perTier + random.normal(0, 0.15)
    }));
  });
}

/**
 * Returns the { trunk, branches, leaves } of a conifer with one straight trunk and tiers of boughs.
 */
export function buildConicalTree(tree, random) {
  const trunk = getFractions(300).map(fraction => ({
    ...getTrunkPoint(tree.trunk, fraction * TREE_HEIGHT),
    width: lerp(2, tree.trunk.width, (1 - fraction) ** 1.15)
  }));
  const branches = [];
  const leaves = buildLeaves(trunk.slice(-36), tree.foliage, random);

  for (const origin of listBoughOrigins(tree, random)) {
    const points = buildBoughPoints(tree, origin, random);
    branches.push({
      points,
      z: Math.min(0, points.at(-1).z) - 1,
      startWidth: 1.5 + points.length * 0.16,
      endWidth: 1.2
    });

    for (const branchlet of buildBranchlets(points, origin.azimuth, tree.branchlets, random)) {
      branches.push({ points: branchlet, z: branchlet[0].z - tree.branchlets.spread, startWidth: 1, endWidth: 0.6 });
      leaves.push(...buildLeaves(branchlet, tree.foliage, random));
    }
  }

  return { trunk, branches, leaves };
}
