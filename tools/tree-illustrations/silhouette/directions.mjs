import { addScaled, getSeparation } from '../common/vector.mjs';

// Trees grow in three dimensions: x is to the right, y is down from the ground and z is towards the viewer.
export const UP = { x: 0, y: -1, z: 0 };

export function getDirection(start, end) {
  const length = getSeparation(start, end) || 1;

  return { x: (end.x - start.x) / length, y: (end.y - start.y) / length, z: (end.z - start.z) / length };
}

export function getHorizontalDirection(azimuthRadians) {
  return { x: Math.cos(azimuthRadians), y: 0, z: Math.sin(azimuthRadians) };
}

export function getRandomDirection(random) {
  const y = random.uniform(-1, 1);

  return addScaled({ x: 0, y, z: 0 }, getHorizontalDirection(random.uniform(0, 2 * Math.PI)), Math.sqrt(1 - y * y));
}
