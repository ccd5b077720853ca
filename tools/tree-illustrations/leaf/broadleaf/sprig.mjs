import { getFractions, lerp, movePoint } from '../../common/geometry.mjs';
import { getPointAlong, getPolylineLength, sampleBezier } from '../../common/spline.mjs';
import { buildShootAxes } from '../shootAxes.mjs';
import { drawStem } from '../stem.mjs';
import { drawStalkedLeaf } from './simpleLeaf.mjs';

function drawLeafyTwig(context, axis, sprig, random) {
  const { leaf, twig, firstNodeAt, lastNodeAt = 0.99, nodeSpacing, leafLength, isOpposite, thornLength } = sprig;
  const nodeCount = 1 + Math.round((getPolylineLength(axis) * (lastNodeAt - firstNodeAt)) / nodeSpacing);

  getFractions(nodeCount).forEach((fraction, index) => {
    const node = getPointAlong(axis, lerp(firstNodeAt, lastNodeAt, fraction));
    const alternateSide = index % 2 === 0 ? 1 : -1;

    for (const side of isOpposite ? [-1, 1] : [alternateSide]) {
      const heading = node.heading + side * lerp(66, 36, (fraction * lastNodeAt) ** 6);

      drawStalkedLeaf(
        context,
        leaf,
        { ...node, heading, length: leafLength * lerp(1, 0.88, fraction), bend: -4 * side },
        random
      );
    }

    if (thornLength && fraction < 0.7) {
      const thornTip = movePoint(node, node.heading - alternateSide * 82, thornLength);

      drawStem(context, sampleBezier([node, thornTip]), {
        color: twig.color,
        startWidth: twig.width * 0.75,
        endWidth: 1
      });
    }
  });

  drawStem(context, axis, { color: twig.color, startWidth: twig.width, endWidth: twig.width * 0.55 });
}

/**
 * Draws twigs with a pair of leaves at each node, or one leaf on alternate sides.
 */
export function drawSprig(context, sprig, random) {
  for (const axis of buildShootAxes(sprig)) {
    drawLeafyTwig(context, axis, sprig, random);
  }
}
