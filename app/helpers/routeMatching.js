import min from 'lodash/min';

import { SECOND_MS } from 'config/constants';
import { getSampleDistances } from 'helpers/routeSampling';

// The nearest point of a route is ambiguous at a crossing, at the start of a loop and all along an out-and-back trail.
// This module resolves that with the Viterbi algorithm: each candidate (a sample and a direction of travel) holds the
// cost of the most plausible walk that ends there, and the cheapest candidate is the match.
// Costs are negative log likelihoods. `costs.forward` and `costs.reverse` are both indexed in order of travel.
// `route` is a result of prepareRoute, and `fix` is `{ point: [lng, lat], accuracyMetres }`.

const MAX_FIX_COST = 4.5;
const TURN_COST = 10;
const JUMP_COST = 18;
const MID_ROUTE_COSTS = { forward: 3, reverse: 5 };
const SLOWER_PACE_COST = 4;
const FASTER_PACE_COST = 12;

const ROUTE_ERROR_METRES = 10;
const MIN_MOVEMENT_METRES = 15;
const END_ZONE_METRES = 100;
const ARRIVAL_METRES = 50;

/**
 * @typedef {object} RouteMatch
 * @property {'forward' | 'reverse'} direction
 * @property {boolean} isDirectionKnown False while both directions fit, as on a path that leads to and from a loop.
 * @property {number} remainingMetres To the end of the route that lies in `direction`.
 * @property {number} remainingFraction
 * @property {number} routeFraction The position on the route, from 0 at its first point to 1 at its last.
 * @property {boolean} hasLeftStart
 * @property {boolean} hasArrived
 */

/** Returns the costs that `getCost(direction, remainingMetres)` gives to all candidates. */
function createCosts({ samples, spacingMetres, lengthMetres }, getCost) {
  const getDirectionCosts = direction =>
    samples.map((_, index) => getCost(direction, lengthMetres - index * spacingMetres));

  return { forward: getDirectionCosts('forward'), reverse: getDirectionCosts('reverse') };
}

/** Before any walking, a start is the likeliest candidate, then a point on the way, then a finish. */
function getDepartureCost({ lengthMetres }, direction, remainingMetres) {
  if (lengthMetres - remainingMetres < END_ZONE_METRES) {
    return 0;
  }

  return remainingMetres < END_ZONE_METRES ? TURN_COST : MID_ROUTE_COSTS[direction];
}

function getInitialCosts(route) {
  // Where two legs overlap, the longer distance to go is the safer assumption.
  return createCosts(
    route,
    (direction, remainingMetres) =>
      getDepartureCost(route, direction, remainingMetres) - remainingMetres / route.lengthMetres
  );
}

/** Returns the length of the simplest walk from `previousMatch` to a candidate, and the cost of its turns. */
function inferUntrackedWalk(route, previousMatch, direction, remainingMetres) {
  const travelledMetres = route.lengthMetres - remainingMetres;

  if (!previousMatch.hasLeftStart) {
    return { walkedMetres: travelledMetres, cost: getDepartureCost(route, direction, remainingMetres) };
  }
  if (previousMatch.isDirectionKnown && direction !== previousMatch.direction) {
    return { walkedMetres: Math.abs(travelledMetres - previousMatch.remainingMetres), cost: TURN_COST };
  }

  const gainedMetres = previousMatch.remainingMetres - remainingMetres;

  return { walkedMetres: Math.abs(gainedMetres), cost: gainedMetres < -END_ZONE_METRES ? 2 * TURN_COST : 0 };
}

/** After a gap in the fixes any candidate is possible, and the likeliest is where the trail's usual pace leads. */
function getResumedCosts(route, previousMatch, elapsedMs) {
  const expectedMetres = Math.min((route.speedMetresPerSecond * elapsedMs) / SECOND_MS, previousMatch.remainingMetres);

  return createCosts(route, (direction, remainingMetres) => {
    const { walkedMetres, cost } = inferUntrackedWalk(route, previousMatch, direction, remainingMetres);
    const paceCost = walkedMetres < expectedMetres ? SLOWER_PACE_COST : FASTER_PACE_COST;

    return cost + (paceCost * Math.abs(walkedMetres - expectedMetres)) / route.lengthMetres;
  });
}

/** Returns the cost of reaching each candidate by walking on for up to `maxStepCount` samples, turning or jumping. */
function advanceDirectionCosts(costs, oppositeCosts, maxStepCount) {
  const startCosts = costs.map((cost, index) => Math.min(cost, oppositeCosts[costs.length - 1 - index] + TURN_COST));

  return startCosts.map((_, index) => {
    let minCost = JUMP_COST;
    for (let startIndex = Math.max(index - maxStepCount, 0); startIndex <= index; startIndex++) {
      minCost = Math.min(minCost, startCosts[startIndex]);
    }

    return minCost;
  });
}

function findBestMatch(route, priorCosts, { point, accuracyMetres }) {
  // The cap keeps one outlier from outweighing the walk so far.
  const variance = accuracyMetres ** 2 + ROUTE_ERROR_METRES ** 2;
  const fixCosts = getSampleDistances(route, point).map(distance =>
    Math.min(distance ** 2 / (2 * variance), MAX_FIX_COST)
  );

  const lastIndex = route.samples.length - 1;
  const forward = priorCosts.forward.map((cost, index) => cost + fixCosts[index]);
  const reverse = priorCosts.reverse.map((cost, index) => cost + fixCosts[lastIndex - index]);

  const minCost = Math.min(min(forward), min(reverse));
  const isForward = forward.includes(minCost);
  const travelledIndex = (isForward ? forward : reverse).indexOf(minCost);
  const travelledFraction = travelledIndex / lastIndex;
  const remainingFraction = 1 - travelledFraction;
  const remainingMetres = remainingFraction * route.lengthMetres;

  return {
    point,
    costs: { forward: forward.map(cost => cost - minCost), reverse: reverse.map(cost => cost - minCost) },
    direction: isForward ? 'forward' : 'reverse',
    isDirectionKnown: Math.abs(forward[travelledIndex] - reverse[travelledIndex]) > TURN_COST / 2,
    remainingMetres,
    remainingFraction,
    routeFraction: isForward ? travelledFraction : remainingFraction,
    hasLeftStart: travelledFraction * route.lengthMetres > END_ZONE_METRES,
    hasArrived: remainingMetres < ARRIVAL_METRES
  };
}

/** Rules out the candidates that are far from the fix, because a prior cost alone must never decide the match. */
function restrictCosts(route, { forward, reverse }, fix) {
  const sampleDistances = getSampleDistances(route, fix.point);
  const maxDistance = min(sampleDistances) + 3 * ROUTE_ERROR_METRES;
  const restrictCost = (cost, distance) => (distance <= maxDistance ? cost : Infinity);

  return {
    forward: forward.map((cost, index) => restrictCost(cost, sampleDistances[index])),
    reverse: reverse.map((cost, index) => restrictCost(cost, sampleDistances.at(-1 - index)))
  };
}

/** @returns {RouteMatch} The match for the first fix on the route. */
export function startMatch(route, fix) {
  return findBestMatch(route, restrictCosts(route, getInitialCosts(route), fix), fix);
}

/** @returns {RouteMatch} The match for the first fix after `elapsedMs` without one. */
export function resumeMatch(route, previousMatch, fix, elapsedMs) {
  return findBestMatch(route, restrictCosts(route, getResumedCosts(route, previousMatch, elapsedMs), fix), fix);
}

/** @returns {RouteMatch} The match for a fix that closely follows the last one. */
export function advanceMatch(route, previousMatch, fix) {
  const { forward, reverse } = previousMatch.costs;
  const movementMetres = route.ruler.distance(previousMatch.point, fix.point);

  // Repeating a stationary visitor's position error would count it as new evidence each time.
  if (movementMetres < Math.max(MIN_MOVEMENT_METRES, 2 * fix.accuracyMetres)) {
    return previousMatch;
  }

  const maxStepCount = Math.ceil((2 * movementMetres) / route.spacingMetres);
  const priorCosts = {
    forward: advanceDirectionCosts(forward, reverse, maxStepCount),
    reverse: advanceDirectionCosts(reverse, forward, maxStepCount)
  };

  return findBestMatch(route, priorCosts, fix);
}
