import { getBounds, getDistance } from '../../common/geometry.mjs';
import { sampleBezier } from '../../common/spline.mjs';
import { findNearest } from './veins.mjs';

// Coarse to fine. A veinlet is added only where the nearest vein is more than clearance away.
const VEINLET_ORDERS = [
  { clearance: 2.7, weight: 0.14 },
  { clearance: 1.5, weight: 0.09 },
  { clearance: 0.95, weight: 0.06 }
];

function isOpposite(centre, first, second) {
  const dotProduct = (first.x - centre.x) * (second.x - centre.x) + (first.y - centre.y) * (second.y - centre.y);

  return dotProduct < -0.6 * getDistance(centre, first) * getDistance(centre, second);
}

function bridgeGap(veinPoints, centre, clearance) {
  const nearest = findNearest(veinPoints, centre);

  if (nearest.distance < clearance || nearest.distance > clearance * 3.5) {
    return null;
  }

  const start = veinPoints[nearest.index];
  const candidates = veinPoints.filter(
    point => getDistance(point, centre) < clearance * 5 && isOpposite(centre, start, point)
  );
  const end = candidates[findNearest(candidates, centre).index] ?? centre;

  return sampleBezier([start, centre, centre, end], Math.ceil(getDistance(start, end)) + 2);
}

/**
 * Returns the net of fine veins that bridges the gaps between veins, down to orderCount orders.
 */
export function buildVeinlets({ outline, veins, orderCount }, random) {
  const { left, top, right, bottom } = getBounds(outline);
  const veinPoints = veins.flatMap(vein => vein.points);
  const veinlets = [];

  for (const { clearance, weight } of VEINLET_ORDERS.slice(0, orderCount)) {
    const attemptCount = ((right - left) * (bottom - top)) / (clearance * 3);

    for (let attempt = 0; attempt < attemptCount; attempt += 1) {
      const points = bridgeGap(
        veinPoints,
        { x: random.uniform(left, right), y: random.uniform(top, bottom) },
        clearance
      );

      if (points) {
        veinlets.push({ points, weight });
        veinPoints.push(...points.slice(1, -1));
      }
    }
  }

  return veinlets;
}
