/** Returns segmentCount + 1 results of getPoint(fraction), for fractions from 0 to 1. */
export function sampleCurve(segmentCount, getPoint) {
  return Array.from({ length: segmentCount + 1 }, (_, index) => getPoint(index / segmentCount));
}

/** Returns the distance along the line to each of its [x, y] points. */
export function getCumulativeLengths(points) {
  const lengths = [0];

  for (let index = 1; index < points.length; index++) {
    const [x, y] = points[index];
    const [previousX, previousY] = points[index - 1];
    lengths.push(lengths.at(-1) + Math.hypot(x - previousX, y - previousY));
  }

  return lengths;
}
