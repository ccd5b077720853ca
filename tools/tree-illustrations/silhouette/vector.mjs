// Trees grow in three dimensions: x is to the right, y is down from the ground and z is towards the viewer.
export const UP = { x: 0, y: -1, z: 0 };

export function addScaled(point, direction, distance) {
  return {
    x: point.x + direction.x * distance,
    y: point.y + direction.y * distance,
    z: point.z + direction.z * distance
  };
}

export function getDotProduct(first, second) {
  return first.x * second.x + first.y * second.y + first.z * second.z;
}

export function getSeparation(start, end) {
  return Math.sqrt((end.x - start.x) ** 2 + (end.y - start.y) ** 2 + (end.z - start.z) ** 2);
}

export function getDirection(start, end) {
  const length = getSeparation(start, end) || 1;

  return { x: (end.x - start.x) / length, y: (end.y - start.y) / length, z: (end.z - start.z) / length };
}

export function getHorizontalDirection(azimuthRadians) {
  return { x: Math.cos(azimuthRadians), y: 0, z: Math.sin(azimuthRadians) };
}

export function getCentroid(points) {
  return points.reduce((centroid, point) => addScaled(centroid, point, 1 / points.length), { x: 0, y: 0, z: 0 });
}

export function getRandomDirection(random) {
  const y = random.uniform(-1, 1);

  return addScaled({ x: 0, y, z: 0 }, getHorizontalDirection(random.uniform(0, 2 * Math.PI)), Math.sqrt(1 - y * y));
}
