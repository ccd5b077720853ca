import { rotateNode, transformNode } from '../renderer/node.mjs';
import { addParts } from '../renderer/scene.mjs';
import { addRepeatedPart } from './covering.mjs';

function buildGroup(parentNode, group) {
  addParts(transformNode(parentNode, group), group.parts);
}

function buildWhorl(parentNode, whorl) {
  const node = transformNode(parentNode, whorl);

  for (let index = 0; index < whorl.count; index += 1) {
    addRepeatedPart(rotateNode(node, { spin: (index * 360) / whorl.count }), whorl, index / whorl.count);
  }
}

/**
 * Moves, turns and scales its parts together.
 */
export const GROUP = { build: buildGroup };

/**
 * count copies of part in a ring. The part's pitch opens the ring, and its z is the radius.
 */
export const WHORL = { build: buildWhorl };
