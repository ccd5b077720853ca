import { strokePolyline } from '../../common/canvas.mjs';
import { addAlpha, darkenColor } from '../../common/color.mjs';
import { getBounds, getHeading, movePoint } from '../../common/geometry.mjs';

const DOWN_COLOR = '#F4F6E4';
const FRINGE_COLOR = '#A9B08A';
const FULL_DOWN_HAIR_COUNT = 5000;
const HAIRS_PER_TUFT = 70;

/**
 * Scatters short hairs over the blade's bounds. The caller clips them to the blade.
 */
export function drawDown(context, { outline, midrib, scale }, density, random) {
  const { left, top, right, bottom } = getBounds(outline);

  for (let index = 0; index < FULL_DOWN_HAIR_COUNT * density; index += 1) {
    const root = { x: random.uniform(left, right), y: random.uniform(top, bottom) };
    const tip = movePoint(root, getHeading(midrib[0], root) + random.normal(0, 22), scale * random.uniform(0.7, 1.5));

    strokePolyline(context, [root, tip], { color: addAlpha(DOWN_COLOR, 0.3), width: 1 });
  }
}

/**
 * Draws count hairs that stand out from the right-hand side of a polyline.
 */
export function drawFringe(context, polyline, { count, length }, random) {
  for (let hairIndex = 0; hairIndex < count; hairIndex += 1) {
    const index = random.integer(1, polyline.length - 1);
    const heading = getHeading(polyline[index - 1], polyline[index]) + random.normal(90, 16);
    const tip = movePoint(polyline[index], heading, length * random.uniform(0.7, 1.1));

    strokePolyline(context, [polyline[index], tip], { color: FRINGE_COLOR, width: 1.3 });
  }
}

export function drawAxilTufts(context, { axils, scale }, color, random) {
  for (const axil of axils) {
    for (let index = 0; index < HAIRS_PER_TUFT; index += 1) {
      const root = movePoint(axil, random.uniform(0, 360), scale * random.uniform(0, 1.2));
      const tip = movePoint(root, random.uniform(0, 360), scale * random.uniform(0.8, 2));

      strokePolyline(context, [root, tip], { color: darkenColor(color, random.uniform(0, 0.15)), width: 1.4 });
    }
  }
}
