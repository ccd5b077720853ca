import { addAlpha } from '../../common/color.mjs';
import { moveNode, rotateNode, transformNode } from '../renderer/node.mjs';

const SEGMENT_COUNT = 8;

function traceHair(tuftNode, { length, spread, curl }) {
  const { random } = tuftNode;
  const step = { y: (length * random.uniform(0.55, 1.1)) / SEGMENT_COUNT };
  const turn = { heading: random.normal(0, curl) / SEGMENT_COUNT, pitch: random.normal(0, curl) / SEGMENT_COUNT };
  const points = [tuftNode.origin];
  let node = rotateNode(rotateNode(tuftNode, { spin: random.uniform(0, 360) }), {
    pitch: spread * Math.sqrt(random.next())
  });

  for (let segment = 0; segment < SEGMENT_COUNT; segment += 1) {
    node = rotateNode(moveNode(node, step), turn);
    points.push(node.origin);
  }

  return points;
}

function buildTuft(parentNode, tuft) {
  const node = transformNode(parentNode, tuft);

  for (let index = 0; index < tuft.count; index += 1) {
    const color = addAlpha(node.random.pick(tuft.colors), tuft.opacity);

    node.scene.hairs.push({ points: traceHair(node, tuft), color, width: tuft.width });
  }
}

/**
 * count unlit hairs of about length, in colors. They fan out by up to spread degrees and bend by about curl degrees.
 */
export const TUFT = { build: buildTuft, count: 1, spread: 25, curl: 30, width: 1.3, opacity: 0.7 };
