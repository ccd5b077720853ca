import { addScaled, normalizeVector, scaleVector } from '../../common/vector.mjs';

// About twice the output size, so that scaling down smooths the edges.
export const RASTER_SIZE_PX = 1700;

const MARGIN_PX = 10;

// The scene's y points up and the canvas's points down.
function getCanvasSquare(points) {
  const getMinimum = getValue => points.reduce((minimum, point) => Math.min(minimum, getValue(point)), Infinity);
  const left = getMinimum(point => point.x);
  const top = getMinimum(point => -point.y);
  const size = points.reduce((maximum, point) => Math.max(maximum, point.x - left, -point.y - top), 0);

  return { left, top, size };
}

/**
 * Returns an empty depth buffer that just contains points. project(point) maps a scene point to pixels.
 */
export function createRaster(points) {
  const bounds = getCanvasSquare(points);
  const pixelsPerUnit = (RASTER_SIZE_PX - 2 * MARGIN_PX) / bounds.size;
  const left = bounds.left - MARGIN_PX / pixelsPerUnit;
  const top = bounds.top - MARGIN_PX / pixelsPerUnit;

  return {
    left,
    top,
    pixelsPerUnit,
    depths: new Float32Array(RASTER_SIZE_PX ** 2).fill(-Infinity),
    triangles: new Array(RASTER_SIZE_PX ** 2).fill(null),
    project: ({ x, y, z }) => ({ x: (x - left) * pixelsPerUnit, y: (-y - top) * pixelsPerUnit, z: z * pixelsPerUnit })
  };
}

function getEdgeArea(start, end, x, y) {
  return (end.x - start.x) * (y - start.y) - (end.y - start.y) * (x - start.x);
}

function getBarycentricWeights({ first, second, third }, x, y) {
  const area = getEdgeArea(first.pixel, second.pixel, third.pixel.x, third.pixel.y);

  return {
    first: getEdgeArea(second.pixel, third.pixel, x, y) / area,
    second: getEdgeArea(third.pixel, first.pixel, x, y) / area,
    third: getEdgeArea(first.pixel, second.pixel, x, y) / area
  };
}

function rasterizeTriangle({ depths, triangles }, triangle) {
  const first = triangle.first.pixel;
  const second = triangle.second.pixel;
  const third = triangle.third.pixel;

  for (let y = Math.ceil(Math.min(first.y, second.y, third.y)); y <= Math.max(first.y, second.y, third.y); y += 1) {
    for (let x = Math.ceil(Math.min(first.x, second.x, third.x)); x <= Math.max(first.x, second.x, third.x); x += 1) {
      const weights = getBarycentricWeights(triangle, x, y);
      const depth = first.z * weights.first + second.z * weights.second + third.z * weights.third;
      const index = y * RASTER_SIZE_PX + x;

      if (Math.min(weights.first, weights.second, weights.third) >= 0 && depth > depths[index]) {
        depths[index] = depth;
        triangles[index] = triangle;
      }
    }
  }
}

export function rasterizeMesh(raster, mesh, surface) {
  for (const vertex of mesh.flat()) {
    vertex.pixel = raster.project(vertex.position);
  }

  for (let row = 1; row < mesh.length; row += 1) {
    for (let column = 1; column < mesh[row].length; column += 1) {
      const first = mesh[row - 1][column - 1];
      const third = mesh[row][column];

      rasterizeTriangle(raster, { surface, first, second: mesh[row - 1][column], third });
      rasterizeTriangle(raster, { surface, first, second: mesh[row][column - 1], third });
    }
  }
}

/**
 * Returns what is visible at pixel x, y, with its normal turned to the viewer, or null for the background.
 */
export function getFragment({ depths, triangles }, x, y) {
  const index = y * RASTER_SIZE_PX + x;

  if (!triangles[index]) {
    return null;
  }

  const { surface, first, second, third } = triangles[index];
  const weights = getBarycentricWeights(triangles[index], x, y);
  const partialNormal = addScaled(scaleVector(first.normal, weights.first), second.normal, weights.second);
  const normal = normalizeVector(addScaled(partialNormal, third.normal, weights.third));
  const isBack = normal.z < 0;

  return {
    x,
    y,
    depth: depths[index],
    surface,
    material: (isBack && surface.backMaterial) || surface.material,
    normal: scaleVector(normal, isBack ? -1 : 1),
    across: first.across * weights.first + second.across * weights.second + third.across * weights.third,
    along: first.along * weights.first + second.along * weights.second + third.along * weights.third
  };
}
