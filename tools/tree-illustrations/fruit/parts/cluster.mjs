import { getBounds, lerp } from '../../common/geometry.mjs';
import {
  addScaled,
  getCentroid,
  getSeparation,
  lerpVector,
  normalizeVector,
  subtractVectors,
  ZERO_VECTOR
} from '../../common/vector.mjs';
import { aimNode, moveNode, transformNode } from '../renderer/node.mjs';
import { addParts } from '../renderer/scene.mjs';
import { addTube } from './stem.mjs';

const PLACEMENT_ATTEMPT_COUNT = 4000;

// Fruits lie on the front of a dome and never intersect, so a crowded cluster holds fewer than count.
function positionFruits({ count, distance, width, height, depth, arch, variants }, random) {
  const centres = [];

  for (let attempt = 0; attempt < PLACEMENT_ATTEMPT_COUNT && centres.length < count; attempt += 1) {
    const angle = random.uniform(0, 2 * Math.PI);
    const radius = Math.sqrt(random.next());
    const side = Math.cos(angle) * radius;
    const centre = {
      x: (side * width) / 2,
      y: distance + (Math.sin(angle) * radius * height) / 2 - arch * side ** 2,
      z: depth * (Math.sqrt(1 - radius ** 2) - random.uniform(0, 0.7))
    };

    if (centres.every(other => getSeparation(other, centre) > variants[0].width * 1.04)) {
      centres.push(centre);
    }
  }

  return centres.map((centre, index) => {
    const part = variants[index % variants.length];
    const direction = normalizeVector({ ...centre, z: centre.z + distance * random.uniform(0.1, 1.3) });

    return { part, direction, base: addScaled(centre, direction, -part.length / 2) };
  });
}

function splitFruits(fruits) {
  const { left, top, right, bottom } = getBounds(fruits.map(fruit => fruit.base));
  const axis = right - left > (bottom - top) * 0.6 ? 'x' : 'y';
  const sortedFruits = fruits.toSorted((first, second) => first.base[axis] - second.base[axis]);
  const middleIndex = Math.ceil(fruits.length / 2);

  return [sortedFruits.slice(0, middleIndex), sortedFruits.slice(middleIndex)];
}

function addBranch(node, cluster, { start, direction, fruits }) {
  const { stalkWidth, forkAt, material } = cluster;
  const centroid = getCentroid(fruits.map(fruit => fruit.base));
  const end =
    fruits.length === 1 ? centroid : lerpVector(start, { ...centroid, z: centroid.z - cluster.depth / 2 }, forkAt);
  const control = lerpVector(addScaled(start, direction, getSeparation(start, end) / 2), end, 0.25);
  const width = stalkWidth * fruits.length ** 0.24;

  addTube(node, { start, control, end }, along => width * lerp(1.12, 1, along), material);

  if (fruits.length === 1) {
    const fruitNode = aimNode(moveNode(node, end), fruits[0].direction);
    const variation = { spin: node.random.uniform(0, 360), scale: node.random.uniform(0.9, 1.04) };

    addParts(transformNode(fruitNode, variation), [fruits[0].part]);

    return;
  }

  for (const group of splitFruits(fruits)) {
    addBranch(node, cluster, { start: end, direction: normalizeVector(subtractVectors(end, control)), fruits: group });
  }
}

function buildCluster(parentNode, cluster) {
  const node = transformNode(parentNode, cluster);

  for (const fruits of splitFruits(positionFruits(cluster, node.random))) {
    addBranch(node, cluster, { start: ZERO_VECTOR, direction: { x: 0, y: 1, z: 0 }, fruits });
  }
}

/**
 * A bunch of up to count fruits, taken from variants in turn, on forking stalks. The bunch measures width by height by
 * depth, its centre is at distance from its base, and arch draws its sides back towards the base.
 */
export const CLUSTER = { build: buildCluster, arch: 100, forkAt: 0.36, stalkWidth: 7 };
