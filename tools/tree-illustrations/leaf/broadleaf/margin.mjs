import { getDistance, getHeading, lerpPoint } from '../../common/geometry.mjs';
import { sampleSpline } from '../../common/spline.mjs';

// Blade geometry is in hundredths of the blade's length, with the top of the stalk at the origin.
export const BLADE_LENGTH = 100;
export const MARGIN_STEP = 0.12;

const LEFT_WIDTH_RATIO = 0.96;
const DEFAULT_STAGGER = 1.5;

/**
 * Parses 'x,y x,y^ x,y', where y is the height above the stalk and ^ marks a sharp corner.
 */
function parsePoints(text = '') {
  return [...text.matchAll(/(-?[\d.]+),(-?[\d.]+)(\^?)/g)].map(([, x, y, cornerMark]) => ({
    x: Number(x),
    y: -Number(y),
    isCorner: cornerMark === '^'
  }));
}

function splitAtCorners(points) {
  const runs = [[]];

  for (const point of points) {
    runs.at(-1).push(point);

    if (point.isCorner) {
      runs.push([point]);
    }
  }

  return runs;
}

function resampleEvenly(polyline) {
  const samples = [polyline[0]];

  for (const point of polyline) {
    while (getDistance(samples.at(-1), point) >= MARGIN_STEP) {
      samples.push(lerpPoint(samples.at(-1), point, MARGIN_STEP / getDistance(samples.at(-1), point)));
    }
  }

  return samples;
}

function sampleRun(controlPoints) {
  const samples = resampleEvenly(sampleSpline(controlPoints));

  return samples.map((point, index) => ({
    x: point.x,
    y: point.y,
    heading: getHeading(samples[index - 1] ?? point, samples[index + 1] ?? point),
    cornerDistance: Math.min(index, samples.length - 1 - index) * MARGIN_STEP
  }));
}

/**
 * Returns one half of a blade (side is 1 for right, -1 for left) with its untoothed margin from base to tip.
 */
export function buildHalf(blade, side) {
  const { margin, leftMargin = margin, stagger = DEFAULT_STAGGER, veins } = blade;

  // No real leaf is a mirror image, so the left half is narrower and its lobes are shifted by stagger.
  const mirrorPoint = point => ({
    ...point,
    x: -point.x * LEFT_WIDTH_RATIO,
    y: point.y - stagger * Math.sin((Math.PI * point.y) / BLADE_LENGTH)
  });
  const parseSide = text => (side > 0 ? parsePoints(text) : parsePoints(text).map(mirrorPoint));

  return {
    side,
    margin: splitAtCorners(parseSide(side > 0 ? margin : leftMargin)).flatMap(sampleRun),
    lobeTips: parseSide(veins.lobeTips),
    ribTips: parseSide(veins.ribTips)
  };
}
