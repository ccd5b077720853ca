import assert from 'node:assert/strict';
import { it } from 'node:test';

import { layOutLabels } from './labelLayout.mjs';

const COVERAGE_BOX = { left: 0, top: 0, right: 1024, bottom: 1024 };

function buildLabel(text, x, y) {
  return { text, x, y, widthPx: 100, style: { sizePx: 20, marginPx: 4, hasDot: true } };
}

it('keeps the more important of two labels at one point', () => {
  const labels = layOutLabels([buildLabel('Manchester', 300, 300), buildLabel('Salford', 302, 300)], COVERAGE_BOX);

  assert.deepEqual(
    labels.map(label => label.text),
    ['Manchester']
  );
});

it('moves the text below its dot when the space above is taken', () => {
  const labels = layOutLabels([buildLabel('Leeds', 300, 300), buildLabel('Morley', 300, 320)], COVERAGE_BOX);

  assert.equal(labels[1].textY, 338);
});

it('moves the text sideways rather than cut it at the edge of the coverage', () => {
  const [label] = layOutLabels([buildLabel('Lowestoft', 1000, 300)], COVERAGE_BOX);

  assert.equal(label.textX, 940);
});
