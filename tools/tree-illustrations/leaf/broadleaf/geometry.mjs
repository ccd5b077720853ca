import { movePoint } from '../../common/geometry.mjs';
import { BLADE_LENGTH, buildHalf } from './margin.mjs';
import { addFineTeeth, addVeinTeeth } from './teeth.mjs';
import { buildVeinlets } from './veinlets.mjs';
import { buildVeins, MIDRIB } from './veins.mjs';

const LENGTH_PER_VEINLET_ORDER = 260;

function buildToothedHalf(blade, side, random) {
  const half = buildHalf(blade, side);
  const veins = buildVeins(half, blade.veins, random).filter(vein => vein.points.length > 2);

  if (blade.veinTeeth) {
    half.margin = addVeinTeeth(
      half,
      blade.veinTeeth,
      veins.flatMap(vein => vein.marginIndex ?? [])
    );
  }

  if (blade.teeth) {
    half.margin = addFineTeeth(half, blade.teeth, random.createNoise());
  }

  return { margin: half.margin, veins };
}

function createProjection({ x, y, heading, length, bend = 4, isUnderside }, noise) {
  const scale = length / BLADE_LENGTH;

  return point => {
    const getWobble = offset =>
      0.7 * noise(point.x / 55 + offset, point.y / 55) + 0.11 * noise(point.x / 9, point.y / 9 + offset);
    const across = (isUnderside ? -point.x : point.x) + bend * (point.y / BLADE_LENGTH) ** 2 + getWobble(0);
    const along = -point.y + getWobble(20);

    return movePoint(movePoint({ x, y }, heading, along * scale), heading + 90, across * scale);
  };
}

/**
 * Returns a blade's outline and veins in canvas coordinates. scale is the canvas length of one blade unit.
 */
export function buildBladeGeometry(blade, placement, random) {
  const right = buildToothedHalf(blade, 1, random);
  const left = buildToothedHalf(blade, -1, random);
  const outline = [...right.margin, ...left.margin.toReversed()];
  const sideVeins = [...right.veins, ...left.veins];
  const veins = [...sideVeins, { points: MIDRIB, weight: 1 }];
  const veinlets = buildVeinlets(
    { outline, veins, orderCount: Math.round(placement.length / LENGTH_PER_VEINLET_ORDER) },
    random
  );

  const project = createProjection(placement, random.createNoise());
  const projectVein = vein => ({ weight: vein.weight, points: vein.points.map(project) });
  const lowerVeins = sideVeins.filter(({ points }) => points[0].x === 0 && points[0].y > -0.6 * BLADE_LENGTH);

  return {
    scale: placement.length / BLADE_LENGTH,
    outline: outline.map(project),
    shadedHalf: [...(placement.isUnderside ? right : left).margin, ...MIDRIB.toReversed()].map(project),
    midrib: MIDRIB.map(project),
    veins: veins.map(projectVein),
    veinlets: veinlets.map(projectVein),
    axils: lowerVeins.map(({ points }) => project({ x: Math.sign(points[1].x) * 1.5, y: points[0].y - 3.2 }))
  };
}
