const SMOOTHING_RADIUS_METRES = 25;

// A reversal smaller than this is measurement noise.
const CLIMB_THRESHOLD_METRES = 3;

// Devices write values such as -32768 or 9999 when they have no reading.
const MIN_ELEVATION_METRES = -500;
const MAX_ELEVATION_METRES = 9000;

function isElevation(value) {
  return value >= MIN_ELEVATION_METRES && value <= MAX_ELEVATION_METRES;
}

/** Returns each point's elevation, or null when most points lack one or a planner wrote 0 for all of them. */
export function getElevations(points) {
  const knownElevations = points.map(point => point[2]).filter(isElevation);
  if (knownElevations.length <= points.length / 2 || knownElevations.every(elevation => elevation === 0)) {
    return null;
  }

  const elevations = [];
  for (const [, , elevation] of points) {
    elevations.push(isElevation(elevation) ? elevation : (elevations.at(-1) ?? knownElevations[0]));
  }

  return elevations;
}

/** Averages over a distance, not a point count, so that a sparse route keeps its summits. */
export function smoothElevations(elevations, distancesMetres) {
  let startIndex = 0;
  let endIndex = 0;
  let windowSum = 0;

  return distancesMetres.map(distanceMetres => {
    for (; distancesMetres[endIndex] <= distanceMetres + SMOOTHING_RADIUS_METRES; endIndex += 1) {
      windowSum += elevations[endIndex];
    }
    for (; distancesMetres[startIndex] < distanceMetres - SMOOTHING_RADIUS_METRES; startIndex += 1) {
      windowSum -= elevations[startIndex];
    }

    return windowSum / (endIndex - startIndex);
  });
}

/** Sums every ascent from a low point to the next summit. */
export function getClimbMetres(elevations) {
  let climbMetres = 0;
  let turningElevation = elevations[0];
  let isAscending = false;

  for (const elevation of elevations) {
    const changeMetres = elevation - turningElevation;
    const isSameDirection = isAscending ? changeMetres > 0 : changeMetres < 0;

    if (isSameDirection || Math.abs(changeMetres) >= CLIMB_THRESHOLD_METRES) {
      climbMetres += Math.max(changeMetres, 0);
      turningElevation = elevation;
      isAscending = changeMetres > 0;
    }
  }

  return Math.round(climbMetres);
}
