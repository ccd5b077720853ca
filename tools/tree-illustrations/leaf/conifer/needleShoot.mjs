import { drawTransformed } from '../../common/canvas.mjs';
import { getFractions, getHeading, lerp, movePoint, ORIGIN, smoothstep, toRadians } from '../../common/geometry.mjs';
import { getPointAlong, getPolylineLength } from '../../common/spline.mjs';
import { buildAxis, buildShootAxes } from '../shootAxes.mjs';
import { drawStem } from '../stem.mjs';
import { drawLens } from './lens.mjs';
import { drawNeedle } from './needle.mjs';

const GOLDEN_ANGLE = 137.5;

// Each returns the angles around the twig of the bundles at a node. 0 faces the viewer and 90 is to the right.
const ARRANGEMENTS = {
  spiral: index => [index * GOLDEN_ANGLE],
  ranked: index => [index % 2 === 0 ? 95 : -95],
  whorled: index => (index % 2 === 0 ? [-105, 15, 105] : [-105, -15, 105])
};

function buildBundles(axis, { needle, arrangement, nodeSpacing, spread, scatter = 4, lengthRatios = [1] }, random) {
  return getFractions(Math.round(getPolylineLength(axis) / nodeSpacing)).flatMap((fraction, index) => {
    const node = getPointAlong(axis, lerp(0.12, 0.995, fraction));
    const tipCloseness = smoothstep(0.8, 1.04, fraction);
    const lengthRatio = lengthRatios[Math.floor(index / 2) % lengthRatios.length];
    const taper = lerp(1, 0.72, tipCloseness) * lerp(0.75, 1, smoothstep(0, 0.2, fraction));

    return ARRANGEMENTS[arrangement](index).map(roll => {
      const angle = toRadians(spread * lerp(1, 0.42, tipCloseness) + random.normal(0, scatter));
      const direction = { x: Math.sin(angle) * Math.sin(toRadians(roll)), y: -Math.cos(angle) };

      return {
        ...node,
        heading: node.heading + getHeading(ORIGIN, direction),
        length: needle.length * lengthRatio * taper * Math.hypot(direction.x, direction.y),
        depth: Math.cos(toRadians(roll)) + (1 - lengthRatio) * 0.6
      };
    });
  });
}

/**
 * Draws the needles that share one foot: a pine's sheath, a larch's spur or a spruce's peg.
 */
function drawBundle(context, { needle, foot, bundle: { count, fan } = { count: 1, fan: 0 } }, placement, random) {
  const { heading, length, depth = 1, showsBands } = placement;
  const root = movePoint(placement, heading, (foot?.length ?? 0) * 0.85);
  const isTuft = count > 2;

  for (const fraction of getFractions(count)) {
    drawNeedle(context, needle, {
      ...root,
      heading: heading + fan * (fraction - 0.5) + random.normal(0, fan / count / (isTuft ? 1.8 : 5)),
      length: length * random.uniform(isTuft ? 0.55 : 0.94, 1.04),
      curve: random.normal(0, 0.02) + (isTuft ? 0.22 * (0.5 - fraction) : 0),
      twistPhase: random.uniform(0, 2 * Math.PI),
      shade: Math.max(0, 0.02 - depth * 0.26) + random.uniform(0, 0.1),
      showsBands
    });
  }

  if (foot) {
    const points = [placement, movePoint(placement, heading, foot.length)];

    drawStem(context, points, { color: foot.color, startWidth: foot.width, endWidth: foot.width * 0.8 });
  }
}

function drawNeedledTwig(context, axis, shoot, random) {
  const { twig, bud, bandsBelowDepth = -0.45 } = shoot;
  const bundles = buildBundles(axis, shoot, random).sort((first, second) => first.depth - second.depth);
  const drawTwigBundle = bundle =>
    drawBundle(context, shoot, { ...bundle, showsBands: bundle.depth < bandsBelowDepth }, random);

  bundles.filter(bundle => bundle.depth < 0.3).forEach(drawTwigBundle);
  drawStem(context, axis, { color: twig.color, startWidth: twig.width, endWidth: twig.width * 0.65 });

  if (bud) {
    drawNeedle(
      context,
      { ...bud, tip: 'pointed', baseWidthRatio: 0.7 },
      { ...getPointAlong(axis, 0.995), length: bud.length }
    );
  }

  bundles.filter(bundle => bundle.depth >= 0.3).forEach(drawTwigBundle);
}

export function drawNeedleShoot(context, shoot, random) {
  for (const axis of buildShootAxes(shoot)) {
    drawNeedledTwig(context, axis, shoot, random);
  }
}

/**
 * Draws a shoot and a close-up of its underside, with the needles thinned to show how they join the twig.
 */
export function drawShootWithLens(context, shoot, random) {
  const { magnification, nodeSpacing, twigOffset = 0 } = shoot.lens;
  const axis = buildAxis({ x: twigOffset, y: 260 }, { heading: 0, length: 620, curve: 0 });

  drawNeedleShoot(context, shoot, random);
  drawLens(context, magnification, () =>
    drawNeedledTwig(context, axis, { ...shoot, nodeSpacing, bandsBelowDepth: Infinity }, random)
  );
}

export function drawShootWithLoosePair(context, shoot, random) {
  drawNeedleShoot(context, shoot, random);
  drawTransformed(context, shoot.loosePair, () =>
    drawBundle(context, shoot, { ...ORIGIN, heading: 14, length: shoot.needle.length }, random)
  );
}
