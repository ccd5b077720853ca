import { createHash } from 'node:crypto';
import { rm } from 'node:fs/promises';

import { writeProjectFile } from '../output.mjs';
import { createLabelPainter } from './labels.mjs';
import { readLayers } from './layers.mjs';
import { getCoverageBox, TILE_SIZE_PX } from './projection.mjs';
import { createRelief } from './relief.mjs';
import { createInfrastructurePainters, createReliefPainters, createWaterPainters } from './style.mjs';
import { renderTiles } from './tiles.mjs';

const OUTPUT_DIRECTORY = 'app/assets/tiles';
const MANIFEST_PATH = 'app/assets/tileManifest.json';

const ENGLAND_BOUNDS = { n: 55.9, s: 49.8, e: 1.9, w: -6.5 };

// Low zooms reach further, to fill a screen that is centred on the edge of England.
// The terrain set has no lines or labels, so the app can enlarge it far beyond its zoom.
const LEVELS = [
  { tileSet: 'roads', zoom: 5, bounds: { n: 66, s: 41, e: 22, w: -22 } },
  { tileSet: 'roads', zoom: 6, bounds: { n: 64, s: 41, e: 11, w: -16 } },
  { tileSet: 'roads', zoom: 7, bounds: { n: 58.8, s: 49, e: 5.6, w: -11.2 } },
  { tileSet: 'roads', zoom: 8, bounds: { n: 57.3, s: 49, e: 2.8, w: -7 } },
  { tileSet: 'roads', zoom: 9, bounds: { ...ENGLAND_BOUNDS, n: 56.5 } },
  { tileSet: 'roads', zoom: 10, bounds: ENGLAND_BOUNDS },
  { tileSet: 'terrain', zoom: 9, bounds: ENGLAND_BOUNDS }
];

// Enlargement would also magnify compression artefacts.
const JPEG_OPTIONS = {
  roads: { mozjpeg: true, quality: 71 },
  terrain: { mozjpeg: true, quality: 91, chromaSubsampling: '4:4:4' }
};

function createPainters({ layers, relief }, { tileSet, zoom }, coverageBox) {
  if (tileSet === 'terrain') {
    return [
      ...createReliefPainters(relief, zoom, { hasEdges: false }),
      ...createWaterPainters(layers, zoom, { hasEdges: false })
    ];
  }

  return [
    ...createReliefPainters(relief, zoom, { hasEdges: true }),
    ...createInfrastructurePainters(layers, zoom),
    ...createWaterPainters(layers, zoom, { hasEdges: true }),
    createLabelPainter(layers.settlements, zoom, coverageBox)
  ];
}

async function writeLevel(sources, level, contentHash) {
  const { tileSet, zoom, bounds } = level;
  const coverageBox = getCoverageBox(bounds, zoom);
  const painters = createPainters(sources, level, coverageBox);
  let sizeBytes = 0;

  for await (const { x, y, jpeg } of renderTiles(painters, coverageBox, JPEG_OPTIONS[tileSet])) {
    // react-native-maps reads local tiles from names without an extension.
    await writeProjectFile(`${OUTPUT_DIRECTORY}/${tileSet}/${zoom}/${x}/${y}`, jpeg);
    contentHash.update(jpeg);
    sizeBytes += jpeg.length;
  }

  console.log(`${tileSet}/${zoom}: ${(sizeBytes / 1e6).toFixed(2)} MB`);
}

const layers = await readLayers();
const relief = await createRelief(layers.elevationPng);
const contentHash = createHash('sha256');

await rm(new URL(`../../${OUTPUT_DIRECTORY}`, import.meta.url), { recursive: true, force: true });
for (const level of LEVELS) {
  await writeLevel({ layers, relief }, level, contentHash);
}

const manifest = {
  version: contentHash.digest('hex').slice(0, 12),
  tileSizePx: TILE_SIZE_PX,
  maxZooms: Object.fromEntries(LEVELS.map(({ tileSet, zoom }) => [tileSet, zoom]))
};
await writeProjectFile(MANIFEST_PATH, `${JSON.stringify(manifest, null, 2)}\n`);
