import { Path2D } from '@napi-rs/canvas';

import { drawTransformed } from '../../common/canvas.mjs';
import { darkenColor, lightenColor, mixColors } from '../../common/color.mjs';
import { getFractions, lerp } from '../../common/geometry.mjs';
import { getPointAlong, getPolylineLength } from '../../common/spline.mjs';
import { buildAxis, buildShootAxes } from '../shootAxes.mjs';
import { drawStem } from '../stem.mjs';
import { drawLens } from './lens.mjs';

// One joint of a spray, 10 units wide: two side scales that clasp a scale on the face.
const JOINT_WIDTH = 10;
const JOINT_LENGTH = 10.5;
const SIDE_SCALES = new Path2D('M-2.6 2 C-5 -2 -6 -7 -4.6 -12 L0 -5 L4.6 -12 C6 -7 5 -2 2.6 2 Z');
const FACE_SCALE = new Path2D('M0 -1.5 C-2 -4 -3.4 -7 -3 -9.5 Q-2 -12.5 0 -14 Q2 -12.5 3 -9.5 C3.4 -7 2 -4 0 -1.5 Z');
const UNDERSIDE_MARKS = {
  butterfly: new Path2D(
    'M-0.4 -4 Q-3 -7 -2 -9.6 Q-0.3 -8.6 -0.4 -4 M0.4 -4 Q3 -7 2 -9.6 Q0.3 -8.6 0.4 -4 M-1.6 -2.4 Q-4.6 -2 -4.4 -7.6 Z M1.6 -2.4 Q4.6 -2 4.4 -7.6 Z'
  ),
  cross: new Path2D(
    'M-4 -10 Q-3 -5.4 -0.7 -3.2 L-3 0 L0 -2.5 L3 0 L0.7 -3.2 Q3 -5.4 4 -10 Q2.2 -6.2 0 -4.1 Q-2.2 -6.2 -4 -10 Z'
  )
};

function drawJoint(context, color, mark) {
  Object.assign(context, { strokeStyle: darkenColor(color, 0.5), lineWidth: 0.5, lineJoin: 'round', fillStyle: color });
  context.fill(SIDE_SCALES);
  context.stroke(SIDE_SCALES);

  context.fillStyle = lightenColor(color, 0.12);
  context.fill(FACE_SCALE);
  context.stroke(FACE_SCALE);

  if (mark) {
    context.fillStyle = '#EDF5EA';
    context.fill(UNDERSIDE_MARKS[mark]);
  }
}

function drawScaleChain(context, axis, { color, tipColor, scaleWidth }, mark) {
  const scale = scaleWidth / JOINT_WIDTH;
  const jointCount = 1 + Math.ceil(getPolylineLength(axis) / (JOINT_LENGTH * scale));

  // Each joint overlaps the base of the next, so the chain is drawn from its tip.
  getFractions(jointCount).forEach((fraction, index) => {
    const placement = { ...getPointAlong(axis, 1 - fraction), scale: scale * Math.min(1, 0.72 + index * 0.16) };

    drawTransformed(context, placement, () =>
      drawJoint(context, mixColors(tipColor, color, Math.min(1, index / 4)), mark)
    );
  });
}

function buildBranchAxes(axis, [order, ...finerOrders], random) {
  if (!order) {
    return [axis];
  }

  const axisLength = getPolylineLength(axis);
  const branchAxes = getFractions(Math.floor(axisLength / order.spacing)).flatMap((fraction, index) => {
    const node = getPointAlong(axis, lerp(0.2, 0.9, fraction));
    const side = index % 2 === 0 ? -1 : 1;
    const length = axisLength * order.lengthRatio * lerp(1, 0.2, fraction) * random.uniform(0.88, 1.1);

    return buildBranchAxes(
      buildAxis(node, { heading: node.heading + side * order.angle, length, curve: -side * 14 }),
      finerOrders,
      random
    );
  });

  return [...branchAxes, axis];
}

/**
 * Draws a flat spray of scale leaves, and a close-up of the white marks on its underside.
 */
export function drawScaleSpray(context, spray, random) {
  const [mainAxis] = buildShootAxes({ shootLength: 940 });
  buildBranchAxes(mainAxis, spray.branchOrders, random).forEach(axis => drawScaleChain(context, axis, spray));
  drawStem(context, mainAxis.slice(0, 26), {
    color: spray.twigColor,
    endColor: spray.color,
    startWidth: spray.scaleWidth * 1.2,
    endWidth: spray.scaleWidth * 0.6
  });

  const lensAxis = buildAxis(
    { x: 0, y: spray.scaleWidth * 4 },
    { heading: 0, length: spray.scaleWidth * 7.3, curve: 0 }
  );
  const lensAxes = buildBranchAxes(
    lensAxis,
    [{ spacing: spray.scaleWidth * 1.8, lengthRatio: 0.55, angle: 44 }],
    random
  );
  drawLens(context, 92 / spray.scaleWidth, () =>
    lensAxes.forEach(axis => drawScaleChain(context, axis, spray, spray.undersideMark))
  );
}
