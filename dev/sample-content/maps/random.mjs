import { createHash } from 'node:crypto';
import { randomLcg } from 'd3-random';
import { createNoise2D } from 'simplex-noise';

/** Returns a generator of numbers in [0, 1) whose sequence depends only on seedText. */
export function createRandom(seedText) {
  return randomLcg(createHash('sha256').update(seedText).digest().readUInt32BE());
}

/** Returns a smooth function of (x, y) with values in [-1, 1] that depends only on seedText. */
export function createNoise(seedText) {
  return createNoise2D(createRandom(seedText));
}
