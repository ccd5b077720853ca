import assert from 'node:assert/strict';
import { existsSync, readdirSync, statSync } from 'node:fs';
import path from 'node:path';
import { it } from 'node:test';
import sumBy from 'lodash/sumBy.js';
import sharp from 'sharp';

import { projectToPixels, TILE_SIZE_PX } from './projection.mjs';

const TILE_DIRECTORY = path.resolve(import.meta.dirname, '../../app/assets/tiles');
const LEVELS = ['roads/5', 'roads/6', 'roads/7', 'roads/8', 'roads/9', 'roads/10', 'terrain/9'];
const EXTREME_POSITIONS = { Berwick: [-2.03, 55.81], Lowestoft: [1.76, 52.48], 'the Isles of Scilly': [-6.35, 49.89] };

function locatePixel(level, position) {
  const [x, y] = projectToPixels(position, Number(path.basename(level))).map(Math.floor);
  const tilePath = `${TILE_DIRECTORY}/${level}/${Math.floor(x / TILE_SIZE_PX)}/${Math.floor(y / TILE_SIZE_PX)}`;

  return { tilePath, left: x % TILE_SIZE_PX, top: y % TILE_SIZE_PX };
}

async function isWater(position) {
  const { tilePath, left, top } = locatePixel('roads/10', position);
  const [red, , blue] = await sharp(tilePath).extract({ left, top, width: 1, height: 1 }).raw().toBuffer();

  return blue > red;
}

it('fits the tiles in 13 MB', () => {
  const entries = readdirSync(TILE_DIRECTORY, { recursive: true }).map(name => statSync(`${TILE_DIRECTORY}/${name}`));
  const files = entries.filter(entry => entry.isFile());

  assert.ok(sumBy(files, 'size') <= 13_000_000);
});

for (const [name, position] of Object.entries(EXTREME_POSITIONS)) {
  it(`has a tile for ${name} at every level`, () => {
    const coveringLevels = LEVELS.filter(level => existsSync(locatePixel(level, position).tilePath));

    assert.deepEqual(coveringLevels, LEVELS);
  });
}

it('numbers tiles as other Web Mercator maps do', () => {
  const trafalgarSquare = [-0.128, 51.508];

  assert.equal(locatePixel('roads/10', trafalgarSquare).tilePath, `${TILE_DIRECTORY}/roads/10/511/340`);
});

it('draws Bassenthwaite Lake as water', async () => {
  assert.equal(await isWater([-3.215, 54.655]), true);
});

it('draws Whinlatter, 5 km from that lake, as land', async () => {
  assert.equal(await isWater([-3.229, 54.609]), false);
});
