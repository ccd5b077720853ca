import { createCanvas } from '@napi-rs/canvas';

import { strokePolyline } from '../../common/canvas.mjs';
import { writePixel } from '../../common/rgb.mjs';
import { drawStalkedLeaf } from '../../leaf/broadleaf/simpleLeaf.mjs';
import { lightFragment } from './lighting.mjs';
import { createMaterialSampler } from './material.mjs';
import { buildMesh } from './mesh.mjs';
import { createRootNode } from './node.mjs';
import { createRaster, getFragment, RASTER_SIZE_PX, rasterizeMesh } from './raster.mjs';

/**
 * Adds parts to the scene at node. A part is plain data whose build(node, part) comes from one of the kinds in parts/.
 */
export function addParts(node, parts = []) {
  parts.forEach(part => part.build(node, part));
}

export function addSurface(node, getPoint, { material, backMaterial }) {
  node.scene.surfaces.push({ node, getPoint, material, backMaterial, brightness: node.random.uniform(0.94, 1.06) });
}

function drawSurfaces(context, raster, random) {
  const imageData = context.createImageData(RASTER_SIZE_PX, RASTER_SIZE_PX);
  const { data } = imageData;
  const getUnlitRgb = createMaterialSampler(random);

  for (let index = 0; index < RASTER_SIZE_PX ** 2; index += 1) {
    const fragment = getFragment(raster, index % RASTER_SIZE_PX, Math.floor(index / RASTER_SIZE_PX));

    if (fragment) {
      writePixel(data, index, lightFragment(raster, fragment, getUnlitRgb(fragment)));
    }
  }

  context.putImageData(imageData, 0, 0);
}

// A hair is drawn from the last point at which a surface hides it.
function drawHair(context, raster, { points, color, width }) {
  const pixels = points.map(raster.project);
  const hiddenIndex = pixels.findLastIndex(
    ({ x, y, z }) => z < raster.depths[Math.round(y) * RASTER_SIZE_PX + Math.round(x)]
  );

  strokePolyline(context, pixels.slice(hiddenIndex + 1), { color, width: width * raster.pixelsPerUnit });
}

/**
 * Draws parts as a lit, outlined 3D model, seen from the front without perspective. Leaves lie behind everything.
 */
export function drawParts(context, parts, random) {
  const rootNode = createRootNode(random);
  addParts(rootNode, parts);

  const { surfaces, hairs, leaves } = rootNode.scene;
  const meshes = surfaces.map(buildMesh);
  const vertexPositions = meshes.flat(2).map(vertex => vertex.position);
  const raster = createRaster([...vertexPositions, ...hairs.flatMap(hair => hair.points)]);
  meshes.forEach((mesh, index) => rasterizeMesh(raster, mesh, surfaces[index]));

  const rasterContext = createCanvas(RASTER_SIZE_PX, RASTER_SIZE_PX).getContext('2d');
  drawSurfaces(rasterContext, raster, random);
  hairs.forEach(hair => drawHair(rasterContext, raster, hair));

  const size = RASTER_SIZE_PX / raster.pixelsPerUnit;
  leaves.forEach(({ leaf, placement }) => drawStalkedLeaf(context, leaf, placement, random));
  // Only 'medium' averages the pixels when scaling down; 'high' leaves stepped edges.
  context.imageSmoothingQuality = 'medium';
  context.drawImage(rasterContext.canvas, raster.left, raster.top, size, size);
}
