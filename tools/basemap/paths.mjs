import { Path2D } from '@napi-rs/canvas';
import { curveCatmullRom, curveCatmullRomClosed, line } from 'd3-shape';

import { projectToPixels } from './projection.mjs';

function projectLines(lines, zoom) {
  return lines.map(positions => positions.map(position => projectToPixels(position, zoom)));
}

function tracePath(lines, curve) {
  const path = new Path2D();
  lines.forEach(line().curve(curve).context(path));

  return path;
}

function isLargerThan(points, sizePx) {
  const [[startX, startY]] = points;

  return points.some(([x, y]) => Math.hypot(x - startX, y - startY) > sizePx);
}

/** Returns `lines` as one path in world pixels. The curve passes through each position, so junctions stay joined. */
export function createLinePath(lines, zoom) {
  return tracePath(projectLines(lines, zoom), curveCatmullRom);
}

/** Returns the `rings` that are larger than `minSizePx` as one path in world pixels, to be filled with 'evenodd'. */
export function createAreaPath(rings, zoom, { minSizePx, curve = curveCatmullRomClosed }) {
  const visibleRings = projectLines(rings, zoom).filter(points => isLargerThan(points, minSizePx));

  // A GeoJSON ring repeats its first position, which would put a corner in a closed curve.
  return tracePath(
    visibleRings.map(points => points.slice(1)),
    curve
  );
}
