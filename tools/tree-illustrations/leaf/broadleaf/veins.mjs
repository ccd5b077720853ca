import {
  getDistance,
  getFractions,
  getHeading,
  lerp,
  lerpPoint,
  movePoint,
  ORIGIN,
  smoothstep,
  toRadians
} from '../../common/geometry.mjs';
import { getPointAlong, getPolylineLength, sampleBezier } from '../../common/spline.mjs';
import { BLADE_LENGTH } from './margin.mjs';

export const MIDRIB = sampleBezier([ORIGIN, { x: 0, y: -BLADE_LENGTH }], BLADE_LENGTH);

const GROWTH_STEP = 0.8;
const MIN_STEP_COUNT = 4;
const MAX_STEP_COUNT = 130;
const MIN_ARCH_HEADING = -42;
const BRANCH_SPACING = 14;

export function findNearest(points, target) {
  const nearest = { index: -1, distance: Infinity };

  for (let index = 0; index < points.length; index += 1) {
    const distance = getDistance(points[index], target);

    if (distance < nearest.distance) {
      nearest.index = index;
      nearest.distance = distance;
    }
  }

  return nearest;
}

/**
 * Extends a vein until it meets the margin or isBlocked(point). With arch, it turns and follows the margin instead.
 */
function growVein({ margin, side }, start, { heading, curve = 0.2, arch, isBlocked }) {
  const points = [{ x: start.x, y: start.y }];
  let archedLength = 0;

  while (points.length < MAX_STEP_COUNT) {
    const end = points.at(-1);
    const { index, distance } = findNearest(margin, end);

    // A vein that starts at the stalk is next to the margin for its first steps.
    if (distance < GROWTH_STEP && points.length > MIN_STEP_COUNT) {
      return { points, marginIndex: index };
    }

    const isBackAtMidrib = arch && Math.abs(end.x) < Math.min(arch.radius / 3, Math.abs(points.at(-2)?.x));

    if (isBlocked?.(end) || archedLength > arch?.length || isBackAtMidrib) {
      break;
    }

    const freeHeading = heading - side * curve * points.length * GROWTH_STEP;
    const archHeading = side * Math.max(side * margin[index].heading - 14, MIN_ARCH_HEADING);
    const isArching = arch && archHeading * side < freeHeading * side;
    const archWeight = isArching ? smoothstep(arch.radius, 0, distance) : 0;

    archedLength += archWeight * GROWTH_STEP;
    points.push(movePoint(end, lerp(freeHeading, archHeading, archWeight), GROWTH_STEP));
  }

  return { points };
}

function buildSideVeins(half, veins, random) {
  const { pairs, angle, baseAngle = angle + 10, startsAt = 0.05, endsAt = 0.86, curve, arch } = veins;

  return getFractions(pairs).map(fraction => {
    const alternation = fraction === 0 ? 0 : (half.side * 0.1 + random.uniform(-0.07, 0.07)) / pairs;
    const start = getPointAlong(MIDRIB, lerp(startsAt, endsAt, fraction) + alternation);
    const heading = half.side * (lerp(baseAngle, angle, smoothstep(0, 0.45, fraction)) - fraction * 7);

    return { ...growVein(half, start, { heading, curve, arch }), weight: lerp(0.5, 0.3, fraction) };
  });
}

function buildBasalBranches(half, lowestVein, count) {
  return getFractions(count).map(fraction => {
    const start = getPointAlong(lowestVein.points, lerp(0.03, 0.72, fraction));
    const heading = start.heading + half.side * lerp(58, 30, Math.sqrt(fraction));

    return { ...growVein(half, start, { heading, curve: 0.45 }), weight: lerp(0.36, 0.22, fraction) };
  });
}

function buildLobeVein(tip, angle) {
  const start = { x: 0, y: Math.min(-2, tip.y + Math.abs(tip.x) / Math.tan(toRadians(angle))) };
  const control = movePoint(lerpPoint(start, tip, 0.4), 0, Math.abs(tip.x) * 0.08);

  return { points: sampleBezier([start, control, tip], 40), weight: 0.52 };
}

function buildRib(tip, side) {
  const control = movePoint(lerpPoint(ORIGIN, tip, 0.5), getHeading(ORIGIN, tip) + side * 90, 1.5);

  return {
    points: sampleBezier([ORIGIN, control, tip], 80),
    weight: 0.4 + (0.5 * getDistance(ORIGIN, tip)) / BLADE_LENGTH
  };
}

/**
 * Returns the branches of one main vein of a lobed leaf. Each stays nearer to parent than to otherPoints.
 */
function buildLobeBranches(half, { parent, otherPoints, turns }, random) {
  const isBlocked = point => findNearest(otherPoints, point).distance < findNearest(parent, point).distance;
  const fractions = getFractions(Math.max(2, Math.round(getPolylineLength(parent) / BRANCH_SPACING) - 1));

  return turns.flatMap(turn =>
    fractions.map(fraction => {
      const start = getPointAlong(parent, lerp(0.24, 0.84, fraction) + random.uniform(-0.03, 0.03));
      const growth = { heading: start.heading + turn * 46, curve: 0.5 * turn * half.side, isBlocked };

      return { points: growVein(half, start, growth).points, weight: 0.14 + fractions.length * 0.022 };
    })
  );
}

function buildLobedVeins(half, { angle }, random) {
  const mainVeins = [
    ...half.lobeTips.map(tip => buildLobeVein(tip, angle)),
    ...half.ribTips.map(tip => buildRib(tip, half.side))
  ];
  const polylines = [MIDRIB, ...mainVeins.map(vein => vein.points)];
  const parents = half.ribTips.length > 0 ? polylines : polylines.slice(1);

  const branches = parents.flatMap(parent => {
    const otherPoints = polylines.filter(polyline => polyline !== parent).flat();

    return buildLobeBranches(half, { parent, otherPoints, turns: parent === MIDRIB ? [half.side] : [-1, 1] }, random);
  });

  return [...mainVeins, ...branches];
}

/**
 * Returns a half's veins as { points, weight, marginIndex? }. weight is the width relative to the midrib's.
 */
export function buildVeins(half, veins, random) {
  if (!veins.pairs) {
    return buildLobedVeins(half, veins, random);
  }

  const sideVeins = buildSideVeins(half, veins, random);

  return [...sideVeins, ...buildBasalBranches(half, sideVeins[0], veins.basalBranches ?? 0)];
}
