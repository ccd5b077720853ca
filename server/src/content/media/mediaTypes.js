import { MAX_GPX_BYTES, MAX_IMAGE_BYTES } from '../limits.js';
import { parseGpxSegments } from './gpx.js';
import { inspectImage, renderHero, renderMap, renderThumbnail } from './images.js';
import { buildRoute } from './route.js';

/**
 * @typedef {object} MediaType How the file that a cell names becomes database values.
 * @property {number} maxSizeBytes
 * @property {string} exportDirectory
 * @property {string[]} outputColumns The keys of the `outputs` that `convert` returns.
 * @property {string[]} imageColumns The output columns that hold the hash of a public image.
 * @property {(bytes: Buffer, stage: object) => Promise<{ extension: string, outputs: object, warning?: string }>} convert
 */

const MAX_SEGMENT_GAP_KM = 0.2;

export const heroImageMedia = {
  maxSizeBytes: MAX_IMAGE_BYTES,
  exportDirectory: 'photos',
  outputColumns: ['hero_sha256', 'thumbnail_sha256'],
  imageColumns: ['hero_sha256', 'thumbnail_sha256'],

  async convert(bytes, stage) {
    const extension = await inspectImage(bytes);
    const hero = await renderHero(bytes);
    const thumbnail = await renderThumbnail(hero.bytes);

    return {
      extension,
      outputs: { hero_sha256: await stage.addImage(hero), thumbnail_sha256: await stage.addImage(thumbnail) }
    };
  }
};

export const mapImageMedia = {
  maxSizeBytes: MAX_IMAGE_BYTES,
  exportDirectory: 'maps',
  outputColumns: ['map_sha256'],
  imageColumns: ['map_sha256'],

  async convert(bytes, stage) {
    const extension = await inspectImage(bytes);
    const map = await renderMap(bytes, extension);

    return { extension, outputs: { map_sha256: await stage.addImage(map) } };
  }
};

export const gpxMedia = {
  maxSizeBytes: MAX_GPX_BYTES,
  exportDirectory: 'routes',
  outputColumns: ['route', 'route_length_km', 'climb_metres'],
  imageColumns: [],

  async convert(bytes) {
    const { route, lengthKm, climbMetres, longestGapKm } = buildRoute(parseGpxSegments(bytes));
    const gapWarning = `has a gap of ${longestGapKm.toFixed(1)} km between segments, which the app draws as a straight line`;

    return {
      extension: 'gpx',
      outputs: { route, route_length_km: lengthKm, climb_metres: climbMetres },
      warning: longestGapKm > MAX_SEGMENT_GAP_KM ? gapWarning : undefined
    };
  }
};
