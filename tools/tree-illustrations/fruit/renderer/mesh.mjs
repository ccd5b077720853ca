// A surface is { node, material, getPoint(across, along) }, where both parameters run from 0 to 1.
import { getFractions, lerp } from '../../common/geometry.mjs';
import {
  getCrossProduct,
  getMagnitude,
  getSeparation,
  normalizeVector,
  subtractVectors
} from '../../common/vector.mjs';
import { toSceneDirection, toScenePoint } from './node.mjs';

const CELL_SIZE = 2.6;
const MIN_SAMPLE_COUNT = 11;
const LENGTH_SAMPLES = getFractions(9);
// A surface narrows to a point at along 0 and 1, where it has no normal.
const POLE_INSET = 0.0005;

function getSampleFractions(node, getPoint) {
  const points = LENGTH_SAMPLES.map(getPoint);
  const length = points.slice(1).reduce((sum, point, index) => sum + getSeparation(points[index], point), 0);

  return getFractions(Math.max(MIN_SAMPLE_COUNT, Math.ceil((length * getMagnitude(node.yAxis)) / CELL_SIZE)));
}

/**
 * Returns rows of vertices, { position, normal, across, along }, in scene coordinates.
 * A point that has its own colorPosition is coloured by that instead of along.
 */
export function buildMesh({ node, getPoint }) {
  const columns = getSampleFractions(node, across => getPoint(across, 0.5));
  const rows = getSampleFractions(node, along => getPoint(0.9, along));
  const grid = rows.map(along => columns.map(across => getPoint(across, lerp(POLE_INSET, 1 - POLE_INSET, along))));

  return grid.map((points, row) =>
    points.map((point, column) => {
      const acrossTangent = subtractVectors(points[column + 1] ?? point, points[column - 1] ?? point);
      const alongTangent = subtractVectors(grid[row + 1]?.[column] ?? point, grid[row - 1]?.[column] ?? point);

      return {
        position: toScenePoint(node, point),
        normal: normalizeVector(toSceneDirection(node, getCrossProduct(acrossTangent, alongTangent))),
        across: columns[column],
        along: point.colorPosition ?? rows[row]
      };
    })
  );
}
