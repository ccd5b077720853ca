import { getFractions, lerp, movePoint, ORIGIN } from '../../common/geometry.mjs';
import { getPointAlong, sampleBezier } from '../../common/spline.mjs';
import { drawStem } from '../stem.mjs';
import { drawBlade } from './blade.mjs';

const LEAF_HEADING = 22;
const PINNATE_FOOT = { x: -200, y: 500 };

export function drawPinnateLeaf(context, { leaflet, rachis, pairLengths, terminalLength, spread }, random) {
  const controlPoint = movePoint(PINNATE_FOOT, LEAF_HEADING - 7, rachis.length / 2);
  const points = sampleBezier([PINNATE_FOOT, controlPoint, movePoint(PINNATE_FOOT, LEAF_HEADING, rachis.length)]);

  const drawLeaflet = (node, { turn, length }) => {
    const heading = node.heading + turn;
    const placement = {
      ...movePoint(node, heading, rachis.leafletStalkLength),
      heading,
      length,
      bend: -Math.sign(turn) * 4
    };
    const { base, veinColor } = drawBlade(context, leaflet, placement, random);

    drawStem(context, [node, movePoint(base, heading, 6)], {
      color: rachis.color,
      endColor: veinColor,
      startWidth: 8,
      endWidth: 5
    });
  };

  getFractions(pairLengths.length).forEach((fraction, index) => {
    const node = getPointAlong(points, lerp(rachis.firstPairAt, rachis.lastPairAt, fraction));

    for (const side of [-1, 1]) {
      const turn = side * (spread - 16 * fraction ** 2 + random.uniform(-3, 3));

      drawLeaflet(node, { turn, length: pairLengths[index] * random.uniform(0.97, 1.03) });
    }
  });

  drawLeaflet(getPointAlong(points, 1), { turn: 0, length: terminalLength });
  drawStem(context, points, { color: rachis.color, startWidth: 17, endWidth: 8 });
}

export function drawPalmateLeaf(context, { leaflet, leaflets, stalk }, random) {
  const heading = LEAF_HEADING / 2;

  for (const { turn, length } of leaflets) {
    drawBlade(context, leaflet, { ...ORIGIN, heading: heading + turn, length, bend: Math.sign(turn) * 3 }, random);
  }

  const foot = movePoint(ORIGIN, heading + 174, stalk.length);
  const points = sampleBezier([
    foot,
    movePoint(ORIGIN, heading + 180, stalk.length / 2),
    movePoint(ORIGIN, heading, 6)
  ]);

  drawStem(context, points, { color: stalk.color, startWidth: 22, endWidth: 15 });
}
