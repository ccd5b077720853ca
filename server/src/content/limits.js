// docs/content-editing.md states these limits to editors.
const BYTES_PER_MEGABYTE = 1_000_000;

export const MAX_CSV_BYTES = 50 * BYTES_PER_MEGABYTE;
export const MAX_CSV_ROW_COUNT = 100_000;
export const MAX_OPENING_ROWS_PER_FOREST = 400;
export const MAX_LINE_LENGTH = 200;
export const MAX_PARAGRAPHS_LENGTH = 5000;
export const MAX_URL_LENGTH = 2000;
export const MAX_IMAGE_BYTES = 50 * BYTES_PER_MEGABYTE;
export const MAX_IMAGE_MEGAPIXELS = 100;
export const MAX_GPX_BYTES = 10 * BYTES_PER_MEGABYTE;
export const MAX_GPX_POINT_COUNT = 50_000;
export const MIN_TRAIL_LENGTH_KM = 0.01;
export const MAX_TRAIL_LENGTH_KM = 300;
export const MAX_TRAIL_DURATION_MIN = 10_000;
export const MAX_FOREST_DOWNLOAD_BYTES = 150 * BYTES_PER_MEGABYTE;

/** Rounds up, so that a size just over a limit never prints as the limit itself. */
export function formatMegabytes(sizeBytes) {
  return `${Math.ceil((sizeBytes * 10) / BYTES_PER_MEGABYTE) / 10} MB`;
}
