import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { createCanvas } from '@napi-rs/canvas';

import { createRandom } from '../../common/random.mjs';
import { SOLID, STEM } from '../parts/index.mjs';
import { drawParts } from './scene.mjs';

const RED_BERRY = { ...SOLID, y: -10, length: 20, width: 20, material: { colors: ['#FF0000'] } };
const BLUE_BERRY = { ...RED_BERRY, material: { colors: ['#0000FF'] } };

function getStrongestChannel(parts, { x, y }) {
  const context = createCanvas(200, 200).getContext('2d');
  context.translate(100, 100);
  drawParts(context, parts, createRandom('test'));

  const rgb = context.getImageData(100 + x, 100 - y, 1, 1).data.slice(0, 3);

  return ['red', 'green', 'blue'][rgb.indexOf(Math.max(...rgb))];
}

describe('drawParts', () => {
  it('hides a farther part behind a nearer one that was added first', () => {
    assert.equal(getStrongestChannel([{ ...BLUE_BERRY, z: 50 }, RED_BERRY], { x: 0, y: 0 }), 'blue');
  });

  it('grows a part from its fraction of a stem', () => {
    const stem = { ...STEM, heading: 90, length: 80, width: 4, material: { colors: ['#00FF00'] } };

    assert.equal(getStrongestChannel([{ ...stem, parts: [{ ...BLUE_BERRY, at: 0.5 }] }], { x: 40, y: 0 }), 'blue');
  });
});
