import { drawTransformed, fillEllipse } from '../../common/canvas.mjs';

const LENS = { x: 365, y: 255, radius: 215 };
const RIM_WIDTH = 9;

/**
 * Draws a round close-up beside the shoot. drawDetail paints around the origin, at the shoot's own scale.
 */
export function drawLens(context, magnification, drawDetail) {
  context.save();
  fillEllipse(context, { ...LENS, radiusX: LENS.radius + RIM_WIDTH + 3 }, '#7D8B6A');
  fillEllipse(context, { ...LENS, radiusX: LENS.radius + RIM_WIDTH }, '#FFFFFF');
  fillEllipse(context, { ...LENS, radiusX: LENS.radius }, '#CDD5BC');
  context.clip();
  drawTransformed(context, { x: LENS.x, y: LENS.y, heading: 18, scale: magnification }, drawDetail);
  context.restore();
}
