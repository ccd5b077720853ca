import { smoothstep } from '../../common/geometry.mjs';
import { addScaled, normalizeVector } from '../../common/vector.mjs';
import { getSpiralSites } from './covering.mjs';

/**
 * Returns 0 on the seam between two shields, rising to 1 at the centre of the nearest one.
 */
function getCentrality(point, centres, aspectRatio) {
  let nearest = Infinity;
  let secondNearest = Infinity;

  for (const { x, y, z } of centres) {
    const distance = Math.sqrt((point.x - x) ** 2 + ((point.y - y) * aspectRatio) ** 2 + (point.z - z) ** 2);

    secondNearest = Math.min(secondNearest, Math.max(nearest, distance));
    nearest = Math.min(nearest, distance);
  }

  return (secondNearest - nearest) / (secondNearest + nearest);
}

/**
 * Returns getPoint for a closed cone: the solid divided into count shields, which are the tips of its scales.
 * relief is the height of a shield, and bossRelief that of the knob at its centre, or of a dimple when negative.
 */
export function embossShields(getPoint, { count, relief, bossRelief, seamDepth = 8, aspectRatio = 1.2 }) {
  const centres = getSpiralSites(getPoint, { count }).map(({ across, along }) => getPoint(across, along));
  const middleY = getPoint(0, 0.5).y;

  return (across, along) => {
    const point = getPoint(across, along);
    const centrality = getCentrality(point, centres, aspectRatio);
    const height =
      seamDepth * (smoothstep(0, 0.14, centrality) - 1) +
      relief * centrality +
      bossRelief * smoothstep(0.55, 0.95, centrality);
    const outwards = normalizeVector({ ...point, y: (point.y - middleY) * 0.6 });

    return { ...addScaled(point, outwards, height), colorPosition: centrality };
  };
}
