import { getFractions, lerp } from '../../common/geometry.mjs';
import { addScaled, getCrossProduct, getMagnitude, normalizeVector, subtractVectors } from '../../common/vector.mjs';
import { aimNode, moveNode, transformNode } from '../renderer/node.mjs';
import { addParts } from '../renderer/scene.mjs';

// Plants set each scale this fraction of a turn from the last, which makes the crossing spirals of a cone.
const GOLDEN_TURN = (3 - Math.sqrt(5)) / 2;
const AREA_SAMPLE_COUNT = 600;
const TANGENT_STEP = 0.002;
const AXIS = { x: 0, y: 1, z: 0 };
const AXIAL_PULL = 0.9;

function getSurfaceDirections(getPoint, across, along) {
  const acrossTangent = subtractVectors(getPoint(across + TANGENT_STEP, along), getPoint(across - TANGENT_STEP, along));
  const tangent = subtractVectors(getPoint(across, along + TANGENT_STEP), getPoint(across, along - TANGENT_STEP));

  return { tangent, normal: getCrossProduct(acrossTangent, tangent) };
}

/**
 * Returns count sites, { across, along }, in a spiral that gives each an equal area between along from and to.
 */
export function getSpiralSites(getPoint, { count, from = 0.02, to = 0.98 }) {
  let totalArea = 0;

  const rows = getFractions(AREA_SAMPLE_COUNT).map(fraction => {
    const along = lerp(from, to, fraction);
    totalArea += getMagnitude(getSurfaceDirections(getPoint, 0.4, along).normal);

    return { along, cumulativeArea: totalArea };
  });

  return Array.from({ length: count }, (_, index) => ({
    across: (0.5 + index * GOLDEN_TURN) % 1,
    along: rows.find(row => row.cumulativeArea >= (totalArea * (index + 0.5)) / count).along
  }));
}

/**
 * Adds one of a series of parts, at fraction (0 to 1) of the series. It is series.part or one of series.variants.
 * Its size runs from baseScale through 1 to tipScale, and disorder is the standard deviation of its angles in degrees.
 */
export function addRepeatedPart(node, series, fraction) {
  const { part, variants = [part], baseScale = 1, tipScale = 1, disorder = 2 } = series;
  const { random } = node;
  const taper = lerp(1, fraction < 0.5 ? baseScale : tipScale, (fraction * 2 - 1) ** 2);
  const variation = {
    heading: random.normal(0, disorder),
    pitch: random.normal(0, disorder),
    scale: taper * (1 + random.uniform(-disorder, disorder) / 100)
  };

  addParts(transformNode(node, variation), [random.pick(variants)]);
}

/**
 * Covers a surface with scales, spines or hairs. Each lies flat and points to the tip until its pitch raises it.
 * A covering that isAxial leans towards the length of the part, so the lowest scales of a cone do not splay.
 */
export function addCoverings(node, getPoint, coverings = []) {
  for (const covering of coverings) {
    getSpiralSites(getPoint, covering).forEach(({ across, along }, index) => {
      const { tangent, normal } = getSurfaceDirections(getPoint, across, along);
      const direction = covering.isAxial ? addScaled(normalizeVector(tangent), AXIS, AXIAL_PULL) : tangent;
      const facing = covering.isAxial ? { ...normal, y: 0 } : normal;

      addRepeatedPart(
        aimNode(moveNode(node, getPoint(across, along)), direction, facing),
        covering,
        index / covering.count
      );
    });
  }
}
