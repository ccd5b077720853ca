import { crc32 } from 'node:zlib';

import { randomInt, randomLcg, randomNormal, randomUniform } from 'd3-random';
import { createNoise2D } from 'simplex-noise';

/**
 * Returns random generators whose sequence depends only on seedText.
 */
export function createRandom(seedText) {
  const source = randomLcg(crc32(seedText));
  const integer = (min, max) => randomInt.source(source)(min, max + 1)();

  return {
    next: source,
    uniform: (min, max) => randomUniform.source(source)(min, max)(),
    normal: (mean, deviation) => randomNormal.source(source)(mean, deviation)(),
    integer,
    chance: probability => source() < probability,
    pick: items => items[integer(0, items.length - 1)],
    createNoise: () => createNoise2D(source)
  };
}
