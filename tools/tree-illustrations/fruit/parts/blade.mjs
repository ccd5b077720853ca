import { lerp, toRadians } from '../../common/geometry.mjs';
import { moveNode, rotateNode, transformNode } from '../renderer/node.mjs';
import { addParts, addSurface } from '../renderer/scene.mjs';
import { addCoverings } from './covering.mjs';
import { getProfilePoint, PROFILES } from './profile.mjs';

// Wraps the blade beyond curlFrom round a cylinder, so that its tip has turned forwards by curl degrees.
function curlPoint(point, { length, curl, curlFrom }) {
  const startY = length * curlFrom;

  if (curl === 0 || point.y <= startY) {
    return point;
  }

  const radius = (length - startY) / toRadians(curl);
  const angle = (point.y - startY) / radius;

  return {
    x: point.x,
    y: startY + (radius - point.z) * Math.sin(angle),
    z: radius - (radius - point.z) * Math.cos(angle)
  };
}

function getBladePoint(blade, getNoise, across, along) {
  const { profile, leftProfile = profile, length, width, bend, camber, ripples } = blade;
  const side = across * 2 - 1;
  const edge = getProfilePoint(side < 0 ? leftProfile : profile, along);
  const x = side * edge.x;
  // The midline stops short of the edge where the tip is notched.
  const midlineY = getProfilePoint(profile, along).y * getProfilePoint(profile, 1).y;
  const y = lerp(midlineY, edge.y, Math.abs(side));
  const ripple = getNoise(x * ripples.count, y * 2.5) * y;

  return curlPoint(
    {
      x: x * width + bend * y ** 2,
      y: y * length + ripple * (ripples.fray ?? 0),
      z: ripple * ripples.depth - camber * width * x ** 2 * 4
    },
    blade
  );
}

function buildBlade(parentNode, blade) {
  const node = transformNode(parentNode, blade);
  const getNoise = node.random.createNoise();
  const getPoint = (across, along) => getBladePoint(blade, getNoise, across, along);

  addSurface(node, getPoint, blade);
  addCoverings(node, getPoint, blade.coverings);
  addParts(node, blade.parts);
  addParts(rotateNode(moveNode(node, getPoint(0.5, 1)), { pitch: blade.curl }), blade.tipParts);
}

/**
 * A thin sheet with the same fields as a SOLID: a wing, bract, sepal or cone scale. backMaterial colours its reverse.
 * camber sets its edges back by that fraction of its width. ripples crease it by depth and roughen its tip by fray.
 */
export const BLADE = {
  build: buildBlade,
  profile: PROFILES.spindle,
  bend: 0,
  camber: 0.12,
  curl: 0,
  curlFrom: 0,
  ripples: { count: 3, depth: 1 }
};
