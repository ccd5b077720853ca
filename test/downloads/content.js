import { createHash } from 'node:crypto';

import { buildForest, buildTrail } from '../factories';

const TRAIL_NAMES = ['Beck Loop', 'Summit Trail', 'Larch Walk', 'Tarn Path'];
const MAP_FIELDS = { mapWidthPx: 1000, mapHeightPx: 1000, mapBounds: { n: 54.62, s: 54.6, e: -3.21, w: -3.24 } };

/** Returns an entry of a forest's `files` with its `bytes`, which depend on `seed` and have no repeating pattern. */
export function buildMediaFile(seed, sizeBytes = 100_000) {
  const bytes = new Uint8Array(createHash('shake128', { outputLength: sizeBytes }).update(seed).digest());
  const sha256 = createHash('sha256').update(bytes).digest('hex');

  return { url: `/media/${sha256}.jpg`, sizeBytes, sha256, bytes };
}

/** Returns the `forests` and `media` of the fake API for one forest with a trail for each of `maps`. */
export function buildContent({ hero = null, maps = [buildMediaFile('map')], ...overrides } = {}) {
  const mediaFiles = hero ? [hero, ...maps] : maps;
  const trails = maps.map(({ url, sizeBytes }, index) => {
    const name = TRAIL_NAMES[index];

    return buildTrail({
      ...MAP_FIELDS,
      id: name.toLowerCase().replace(' ', '-'),
      name,
      mapFileUrl: url,
      fileSizeBytes: sizeBytes
    });
  });
  const forest = buildForest({
    trails,
    trailCount: trails.length,
    heroImageUrl: hero?.url ?? null,
    files: mediaFiles.map(({ url, sizeBytes, sha256 }) => ({ url, sizeBytes, sha256 })),
    downloadSizeBytes: mediaFiles.reduce((sum, file) => sum + file.sizeBytes, 0),
    ...overrides
  });

  return { forests: [forest], media: Object.fromEntries(mediaFiles.map(file => [file.url, file.bytes])) };
}
