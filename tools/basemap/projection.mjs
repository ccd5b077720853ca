// A tile covers 256 pt on screen at twice the density.
export const TILE_SIZE_PX = 512;

const RADIANS_PER_DEGREE = Math.PI / 180;

/** Returns the Web Mercator position of `[lng, lat]` as `[x, y]`, in pixels from the world's north-west corner. */
export function projectToPixels([lng, lat], zoom) {
  const worldSizePx = TILE_SIZE_PX * 2 ** zoom;
  const mercatorDegrees = Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE;

  return [(0.5 + lng / 360) * worldSizePx, (0.5 - mercatorDegrees / 360) * worldSizePx];
}

/** The inverse of projectToPixels for `y`. */
export function getLatitude(y, zoom) {
  const mercatorDegrees = (0.5 - y / (TILE_SIZE_PX * 2 ** zoom)) * 360;

  return Math.atan(Math.sinh(mercatorDegrees * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE;
}

/** Returns the smallest box of whole tiles that covers `{ n, s, e, w }`, in world pixels. */
export function getCoverageBox({ n, s, e, w }, zoom) {
  const [left, top] = projectToPixels([w, n], zoom).map(value => Math.floor(value / TILE_SIZE_PX) * TILE_SIZE_PX);
  const [right, bottom] = projectToPixels([e, s], zoom).map(value => Math.ceil(value / TILE_SIZE_PX) * TILE_SIZE_PX);

  return { left, top, right, bottom };
}
