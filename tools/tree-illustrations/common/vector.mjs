// Vectors are { x, y, z }, with x to the right and z towards the viewer.

export const ZERO_VECTOR = { x: 0, y: 0, z: 0 };

export function addScaled(start, offset, factor) {
  return { x: start.x + offset.x * factor, y: start.y + offset.y * factor, z: start.z + offset.z * factor };
}

export function scaleVector(vector, factor) {
  return addScaled(ZERO_VECTOR, vector, factor);
}

export function subtractVectors(end, start) {
  return addScaled(end, start, -1);
}

export function lerpVector(start, end, fraction) {
  return addScaled(start, subtractVectors(end, start), fraction);
}

export function getDotProduct(first, second) {
  return first.x * second.x + first.y * second.y + first.z * second.z;
}

export function getCrossProduct(first, second) {
  return {
    x: first.y * second.z - first.z * second.y,
    y: first.z * second.x - first.x * second.z,
    z: first.x * second.y - first.y * second.x
  };
}

export function getMagnitude(vector) {
  return Math.sqrt(getDotProduct(vector, vector));
}

export function getSeparation(start, end) {
  return getMagnitude(subtractVectors(end, start));
}

export function normalizeVector(vector) {
  return scaleVector(vector, 1 / (getMagnitude(vector) || 1));
}

export function getCentroid(points) {
  return points.reduce((centroid, point) => addScaled(centroid, point, 1 / points.length), ZERO_VECTOR);
}
