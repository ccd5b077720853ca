import max from 'lodash/max';
import min from 'lodash/min';

// Without a minimum range, a few metres of rise would be drawn as a mountain.
const MIN_RANGE_METRES = 60;

/**
 * Returns the lowest and highest elevation of a SampledRoute, and `getHeightFraction(routeFraction)`, which is 0 at the
 * bottom of its chart and 1 at the top. Returns null for a route without elevations.
 */
export function getElevationProfile({ samples }) {
  const elevations = samples.map(([, , elevationMetres]) => elevationMetres);
  if (elevations.includes(undefined)) {
    return null;
  }

  const minMetres = min(elevations);
  const maxMetres = max(elevations);
  const rangeMetres = Math.max(maxMetres - minMetres, MIN_RANGE_METRES);

  function getHeightFraction(routeFraction) {
    return (elevations[Math.round(routeFraction * (elevations.length - 1))] - minMetres) / rangeMetres;
  }

  return { minMetres, maxMetres, getHeightFraction };
}
