// A node is a local coordinate system in a scene whose y axis points up.
// A part grows along its node's yAxis and faces its zAxis.
import { toRadians } from '../../common/geometry.mjs';
import { addScaled, getCrossProduct, normalizeVector, scaleVector, ZERO_VECTOR } from '../../common/vector.mjs';

export function createRootNode(random) {
  return {
    scene: { surfaces: [], hairs: [], leaves: [] },
    random,
    origin: ZERO_VECTOR,
    xAxis: { x: 1, y: 0, z: 0 },
    yAxis: { x: 0, y: 1, z: 0 },
    zAxis: { x: 0, y: 0, z: 1 }
  };
}

export function toSceneDirection({ xAxis, yAxis, zAxis }, { x, y, z }) {
  return addScaled(addScaled(scaleVector(xAxis, x), yAxis, y), zAxis, z);
}

export function toScenePoint(node, point) {
  return addScaled(node.origin, toSceneDirection(node, point), 1);
}

export function moveNode(node, { x = 0, y = 0, z = 0 }) {
  return { ...node, origin: toScenePoint(node, { x, y, z }) };
}

export function scaleNode(node, { scale = 1, isMirrored = false }) {
  return {
    ...node,
    xAxis: scaleVector(node.xAxis, isMirrored ? -scale : scale),
    yAxis: scaleVector(node.yAxis, scale),
    zAxis: scaleVector(node.zAxis, scale)
  };
}

function turnAxisTowards(node, axisName, targetAxisName, degrees) {
  const cosine = Math.cos(toRadians(degrees));
  const sine = Math.sin(toRadians(degrees));

  return {
    ...node,
    [axisName]: addScaled(scaleVector(node[axisName], cosine), node[targetAxisName], sine),
    [targetAxisName]: addScaled(scaleVector(node[targetAxisName], cosine), node[axisName], -sine)
  };
}

/**
 * Turns a node clockwise by heading, tips it forwards by pitch, then turns it about its own length by spin (degrees).
 */
export function rotateNode(node, { heading = 0, pitch = 0, spin = 0 }) {
  const turnedNode = turnAxisTowards(node, 'yAxis', 'xAxis', heading);
  const tippedNode = turnAxisTowards(turnedNode, 'yAxis', 'zAxis', pitch);

  return turnAxisTowards(tippedNode, 'zAxis', 'xAxis', spin);
}

export function transformNode(node, transform) {
  return rotateNode(scaleNode(moveNode(node, transform), transform), transform);
}

/**
 * Returns unit axes that grow along direction and face as near to facing as they can.
 */
export function getAxes(direction, facing = { x: 0.001, y: 0, z: 1 }) {
  const yAxis = normalizeVector(direction);
  const xAxis = normalizeVector(getCrossProduct(yAxis, facing));

  return { xAxis, yAxis, zAxis: getCrossProduct(xAxis, yAxis) };
}

export function aimNode(node, direction, facing) {
  const { xAxis, yAxis, zAxis } = getAxes(direction, facing);

  return {
    ...node,
    xAxis: toSceneDirection(node, xAxis),
    yAxis: toSceneDirection(node, yAxis),
    zAxis: toSceneDirection(node, zAxis)
  };
}
