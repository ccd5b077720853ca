import { fillEllipse } from '../../common/canvas.mjs';
import { darkenColor, lightenColor } from '../../common/color.mjs';
import { movePoint, ORIGIN } from '../../common/geometry.mjs';
import { getPointAlong, sampleBezier } from '../../common/spline.mjs';
import { drawStem } from '../stem.mjs';
import { drawBlade, MIDRIB_WIDTH } from './blade.mjs';
import { drawFringe } from './hairs.mjs';
import { BLADE_LENGTH, buildHalf } from './margin.mjs';

const LEAF_LENGTH = 1050;
const GLAND_POSITIONS = [
  { fraction: 0.88, turn: 90 },
  { fraction: 0.79, turn: -90 }
];

function drawGlands(context, stalkPoints, { color, radius }) {
  for (const { fraction, turn } of GLAND_POSITIONS) {
    const anchor = getPointAlong(stalkPoints, fraction);
    const centre = movePoint(anchor, anchor.heading + turn, radius);

    fillEllipse(context, { ...centre, radiusX: radius }, darkenColor(color, 0.4));
    fillEllipse(context, { ...movePoint(centre, -45, radius * 0.1), radiusX: radius * 0.82 }, color);
    fillEllipse(context, { ...movePoint(centre, -45, radius * 0.4), radiusX: radius * 0.25 }, lightenColor(color, 0.6));
  }
}

/**
 * Draws a blade and its stalk. placement is as for drawBlade, but x and y locate the foot of the stalk.
 */
export function drawStalkedLeaf(context, leaf, placement, random) {
  const { length, color, width = 2.1, isHairy, glandColor } = leaf.stalk;
  const scale = placement.length / BLADE_LENGTH;
  const controlPoint = movePoint(
    placement,
    placement.heading + (placement.isUnderside ? 12 : -12),
    (length * scale) / 2
  );
  const bladePlacement = { ...placement, ...movePoint(controlPoint, placement.heading, (length * scale) / 2) };

  const { base, veinColor } = drawBlade(context, leaf, bladePlacement, random);
  const points = sampleBezier([placement, controlPoint, movePoint(base, placement.heading, scale)], 80);

  if (isHairy) {
    drawFringe(context, [...points, ...points.toReversed()], { count: length * 12, length: scale * 2.5 }, random);
  }

  drawStem(context, points, { color, endColor: veinColor, startWidth: width * scale, endWidth: MIDRIB_WIDTH * scale });

  if (glandColor) {
    drawGlands(context, points, { color: glandColor, radius: scale * 1.25 });
  }
}

/**
 * Draws one leaf. Where the underside identifies the species, a second leaf lies behind it, turned over.
 */
export function drawSimpleLeaf(context, leaf, random) {
  const length = (LEAF_LENGTH * BLADE_LENGTH) / (BLADE_LENGTH + leaf.stalk.length);

  if (leaf.underside) {
    const halfWidth = (Math.max(...buildHalf(leaf, 1).margin.map(point => point.x)) * length) / BLADE_LENGTH;
    const placement = { x: -halfWidth * 0.42, y: -10, heading: -23, length: length * 0.8, bend: -4, isUnderside: true };

    drawStalkedLeaf(context, leaf, placement, random);
  }

  drawStalkedLeaf(context, leaf, { ...ORIGIN, heading: 16, length, bend: leaf.bend }, random);
}
