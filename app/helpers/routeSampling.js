import CheapRuler from 'cheap-ruler';

// Each fix is measured against every sample, so this module uses cheap-ruler's planar distance instead of Turf's haversine.

const MAX_SAMPLE_SPACING_METRES = 10;

/**
 * @typedef {object} SampledRoute
 * @property {number[][]} samples Evenly spaced points from the start to the end, in the format of the route.
 * @property {number} spacingMetres
 * @property {number} lengthMetres
 * @property {CheapRuler} ruler Measures in metres near the route.
 */

function getCumulativeDistances(route, ruler) {
  const distances = [0];
  for (let index = 1; index < route.length; index++) {
    distances.push(distances[index - 1] + ruler.distance(route[index - 1], route[index]));
  }

  return distances;
}

export function interpolatePoint(start, end, fraction) {
  return start.map((value, axis) => value + fraction * ((end[axis] ?? value) - value));
}

/** @returns {SampledRoute} `route` is a list of at least two `[lng, lat]` or `[lng, lat, elevationMetres]` points. */
export function sampleRoute(route) {
  const ruler = new CheapRuler(route[0][1], 'meters');
  const distances = getCumulativeDistances(route, ruler);
  const lengthMetres = distances.at(-1);
  const intervalCount = Math.max(Math.ceil(lengthMetres / MAX_SAMPLE_SPACING_METRES), 1);
  const spacingMetres = lengthMetres / intervalCount;

  const samples = [route[0]];
  let endIndex = 1;
  for (let index = 1; index < intervalCount; index++) {
    const distance = index * spacingMetres;
    while (distances[endIndex] < distance) {
      endIndex++;
    }

    const fraction = (distance - distances[endIndex - 1]) / (distances[endIndex] - distances[endIndex - 1]);
    samples.push(interpolatePoint(route[endIndex - 1], route[endIndex], fraction));
  }
  samples.push(route.at(-1));

  return { samples, spacingMetres, lengthMetres, ruler };
}

/** Returns the distance in metres from the `[lng, lat]` point to each sample of a SampledRoute. */
export function getSampleDistances({ samples, ruler }, point) {
  return samples.map(sample => ruler.distance(sample, point));
}
