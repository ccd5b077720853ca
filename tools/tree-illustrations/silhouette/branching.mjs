import { sampleBezier } from '../common/spline.mjs';
import { addScaled, getCentroid, getDotProduct, getSeparation } from '../common/vector.mjs';
import { getDirection, getRandomDirection, UP } from './directions.mjs';

const SPLIT_AXIS_CANDIDATE_COUNT = 5;

/**
 * Divides tips into two unequal groups across roughly their longest axis.
 */
function splitTips(tips, random) {
  const centroid = getCentroid(tips);
  const candidates = Array.from({ length: SPLIT_AXIS_CANDIDATE_COUNT }, () => {
    const axis = getRandomDirection(random);
    const mean = getDotProduct(centroid, axis);

    return { axis, spread: tips.reduce((sum, tip) => sum + (getDotProduct(tip, axis) - mean) ** 2, 0) };
  });

  const [{ axis }] = candidates.sort((first, second) => second.spread - first.spread);
  const sortedTips = tips.toSorted((first, second) => getDotProduct(first, axis) - getDotProduct(second, axis));
  const splitIndex = Math.max(1, Math.round(tips.length * random.uniform(0.22, 0.48)));

  return [sortedTips.slice(0, splitIndex), sortedTips.slice(splitIndex)];
}

function buildTwig({ start, direction, tips: [tip] }, { getWidth, tipLift }, random) {
  const control = addScaled(start, direction, getSeparation(start, tip) * 0.3);
  const end = addScaled(tip, UP, tipLift * random.uniform(0.4, 1.3));

  return {
    points: sampleBezier([start, control, tip, end], 8),
    z: tip.z,
    startWidth: getWidth(1),
    endWidth: getWidth(1) * 0.6,
    tip
  };
}

/**
 * Returns the branches that connect start to every tip. A branch grows part of the way towards the centroid of its
 * tips, then forks and shares them out, so that the tree fills its crown exactly. isLeader passes to the larger fork.
 */
export function growBranches(shoot, habit, random) {
  const { start, direction, tips, isLeader } = shoot;

  if (tips.length === 1) {
    return [buildTwig(shoot, habit, random)];
  }

  const { getWidth, crookedness, arch } = habit;
  const centroid = getCentroid(tips);
  const length = getSeparation(start, centroid) * random.uniform(0.26, 0.4);
  const target = addScaled(addScaled(start, getDirection(start, centroid), length), UP, length * arch);
  const end = addScaled(target, getRandomDirection(random), length * crookedness * 0.7);
  const approach = addScaled(
    addScaled(end, getDirection(end, start), length * 0.35),
    getRandomDirection(random),
    length * crookedness * 0.6
  );

  const [fewerTips, moreTips] = splitTips(tips, random);
  const branch = {
    points: sampleBezier([start, addScaled(start, direction, length * 0.3), approach, end], 9),
    z: Math.min(start.z, end.z),
    isLeader,
    startWidth: getWidth(tips.length),
    endWidth: getWidth(moreTips.length)
  };
  const fork = { start: end, direction: getDirection(approach, end) };

  return [
    branch,
    ...growBranches({ ...fork, tips: fewerTips }, habit, random),
    ...growBranches({ ...fork, tips: moreTips, isLeader }, habit, random)
  ];
}
