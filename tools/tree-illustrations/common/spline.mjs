import { curveCatmullRom, curveCatmullRomClosed, line } from 'd3-shape';
import clamp from 'lodash/clamp.js';

import { getDistance, getFractions, getHeading, lerpPoint } from './geometry.mjs';

function getBezierPoint(controlPoints, fraction) {
  if (controlPoints.length === 1) {
    return controlPoints[0];
  }

  const reducedPoints = controlPoints.slice(1).map((point, index) => lerpPoint(controlPoints[index], point, fraction));

  return getBezierPoint(reducedPoints, fraction);
}

/**
 * Returns a polyline along the Bézier curve, of any degree, that controlPoints define.
 */
export function sampleBezier(controlPoints, sampleCount = 24) {
  return getFractions(sampleCount).map(fraction => getBezierPoint(controlPoints, fraction));
}

/**
 * Returns a polyline along the centripetal Catmull-Rom spline through points.
 */
export function sampleSpline(points, { isClosed = false, samplesPerSegment = 16 } = {}) {
  const samples = [];
  const appendSegment = (...controlPoints) =>
    samples.push(...sampleBezier([samples.at(-1), ...controlPoints], samplesPerSegment + 1).slice(1));

  const samplingContext = {
    moveTo: (x, y) => samples.push({ x, y }),
    lineTo: (x, y) => appendSegment({ x, y }),
    bezierCurveTo: (x1, y1, x2, y2, x, y) => appendSegment({ x: x1, y: y1 }, { x: x2, y: y2 }, { x, y }),
    closePath: () => {}
  };

  line()
    .x(point => point.x)
    .y(point => point.y)
    .curve(isClosed ? curveCatmullRomClosed : curveCatmullRom)
    .context(samplingContext)(points);

  return samples;
}

export function getPolylineLength(polyline) {
  return polyline.slice(1).reduce((length, point, index) => length + getDistance(polyline[index], point), 0);
}

/**
 * Returns { x, y, heading } at a fraction (0 to 1) of the polyline's length.
 */
export function getPointAlong(polyline, fraction) {
  let remainingLength = getPolylineLength(polyline) * clamp(fraction, 0, 1);
  let index = 1;

  while (index < polyline.length - 1 && remainingLength > getDistance(polyline[index - 1], polyline[index])) {
    remainingLength -= getDistance(polyline[index - 1], polyline[index]);
    index += 1;
  }

  const start = polyline[index - 1];
  const end = polyline[index];

  return {
    ...lerpPoint(start, end, remainingLength / (getDistance(start, end) || 1)),
    heading: getHeading(start, end)
  };
}
