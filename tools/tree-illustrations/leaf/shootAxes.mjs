import { movePoint } from '../common/geometry.mjs';
import { getPointAlong, sampleBezier } from '../common/spline.mjs';

const SHOOT_FOOT = { x: -130, y: 450 };
const SHOOT_HEADING = 11;

/**
 * Returns a gently curved line that leaves start at heading and turns clockwise by curve degrees.
 */
export function buildAxis(start, { heading, length, curve }) {
  const controlPoint = movePoint(start, heading, length / 2);

  return sampleBezier([start, controlPoint, movePoint(controlPoint, heading + curve, length / 2)], 40);
}

/**
 * Returns the axes of a shoot, with the main axis last. Each side shoot leaves it at the fraction at of its length.
 */
export function buildShootAxes({ shootLength = 860, sideShoots = [] }) {
  const mainAxis = buildAxis(SHOOT_FOOT, { heading: SHOOT_HEADING, length: shootLength, curve: 12 });
  const sideAxes = sideShoots.map(({ at, turn, length }) => {
    const node = getPointAlong(mainAxis, at);

    return buildAxis(node, { heading: node.heading + turn, length, curve: -turn * 0.25 });
  });

  return [...sideAxes, mainAxis];
}
