import { moveNode, transformNode } from '../renderer/node.mjs';
import { addParts, addSurface } from '../renderer/scene.mjs';
import { embossBudScales } from './budScales.mjs';
import { addCoverings } from './covering.mjs';
import { getProfilePoint, PROFILES } from './profile.mjs';
import { embossShields } from './shields.mjs';

// Lobes are rounded with sharp grooves between them; ribs are sharp with shallow hollows between them.
function getRadiusFactor({ lobes, ribs }, across) {
  if (lobes) {
    return 1 - lobes.depth * (1 - Math.abs(Math.sin(across * lobes.count * Math.PI)));
  }

  return ribs ? 1 - ribs.depth * Math.abs(Math.sin(across * ribs.count * Math.PI)) ** 0.7 : 1;
}

// Teeth split the rim of a husk. unevenness, 0 to 1, varies their widths and heights.
function getNotchDepth({ count, depth, unevenness = 0 }, across) {
  const wobble = Math.sin(across * 6 * Math.PI) * Math.cos(across * 14 * Math.PI) * unevenness;

  return depth * (Math.abs(((across * count + wobble * 0.3 + 1) % 1) * 2 - 1) + wobble * 0.6);
}

function getWrinkleFactor({ wrinkles }, getNoise, across, along) {
  if (!wrinkles) {
    return 1;
  }

  return 1 - wrinkles.depth * Math.exp(-9 * getNoise(across * wrinkles.acrossCount, along * wrinkles.alongCount) ** 2);
}

function getSolidPoint(solid, getNoise, across, along) {
  const { profile, length, width, thickness = width, bend, teeth } = solid;
  const { x, y } = getProfilePoint(profile, along);
  const angle = (across - 0.5) * 2 * Math.PI;
  const radius = x * getRadiusFactor(solid, across) * getWrinkleFactor(solid, getNoise, across, along);
  const height = teeth ? y - getNotchDepth(teeth, across) * y ** 2 : y;

  return {
    x: Math.sin(angle) * radius * width + bend * y ** 2,
    y: height * length,
    z: Math.cos(angle) * radius * thickness
  };
}

function embossSolid(getPoint, { shields, budScales }) {
  if (shields) {
    return embossShields(getPoint, shields);
  }

  return budScales ? embossBudScales(getPoint, budScales) : getPoint;
}

function buildSolid(parentNode, solid) {
  const node = transformNode(parentNode, solid);
  const getNoise = solid.wrinkles && node.random.createNoise();
  const getPoint = (across, along) => getSolidPoint(solid, getNoise, across, along);

  addSurface(node, embossSolid(getPoint, solid), solid);
  addCoverings(node, getPoint, solid.coverings);
  addParts(node, solid.parts);
  addParts(moveNode(node, { x: solid.bend, y: getPoint(0, 1).y }), solid.tipParts);
}

/**
 * A profile turned about its length: a berry, nut, cup, bud or the core of a cone. It needs length, width and material.
 * bend moves the tip sideways. parts grow from its base, tipParts from its tip, and coverings from its surface.
 */
export const SOLID = { build: buildSolid, profile: PROFILES.round, bend: 0 };
