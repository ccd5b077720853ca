import { getFractions, lerp, toRadians } from '../../common/geometry.mjs';
import { addScaled, getSeparation, lerpVector, subtractVectors, ZERO_VECTOR } from '../../common/vector.mjs';
import { aimNode, getAxes, moveNode, rotateNode, scaleNode } from '../renderer/node.mjs';
import { addParts, addSurface } from '../renderer/scene.mjs';
import { addRepeatedPart } from './covering.mjs';

const SPIRAL_TURN_DEGREES = 137.5;
const JOINT_LENGTH = 20;

function getCurvePoint({ start, control, end }, fraction) {
  const entry = lerpVector(start, control, fraction);
  const exit = lerpVector(control, end, fraction);

  return { position: lerpVector(entry, exit, fraction), direction: subtractVectors(exit, entry) };
}

/**
 * Adds a tube of diameter getWidth(along) round the quadratic Bézier curve { start, control, end }.
 */
export function addTube(node, curve, getWidth, material) {
  const length = getSeparation(curve.start, curve.end);

  const getPoint = (across, along) => {
    const { position, direction } = getCurvePoint(curve, along);
    const { xAxis, yAxis, zAxis } = getAxes(direction);
    const angle = (across - 0.5) * 2 * Math.PI;
    const halfWidth = getWidth(along) / 2;

    // The tube overshoots the end of the curve in a dome, which closes it and hides the joint with the next part.
    const endProximity = Math.max(0, 1 - ((1 - along) * length) / halfWidth);
    const centre = addScaled(position, yAxis, endProximity * halfWidth * 0.9);
    const radius = halfWidth * Math.sqrt(1 - endProximity ** 5);

    return addScaled(addScaled(centre, xAxis, Math.sin(angle) * radius), zAxis, Math.cos(angle) * radius);
  };

  addSurface(node, getPoint, { material });
}

function getDirection(heading, pitch) {
  const planarLength = Math.cos(toRadians(pitch));

  return {
    x: Math.sin(toRadians(heading)) * planarLength,
    y: Math.cos(toRadians(heading)) * planarLength,
    z: Math.sin(toRadians(pitch))
  };
}

function getStemWidth({ length, width, endWidth = width * 0.8, swelling, parts }, along) {
  const jointProximities = parts.map(({ at = 1 }) => Math.exp(-((((along - at) * length) / JOINT_LENGTH) ** 2)));

  return lerp(width, endWidth, along) * (1 + swelling * Math.max(0, ...jointProximities));
}

// A row repeats a part along the stem: in a spiral, in whorls of perNode, or on alternate sides when it isFlat.
function addRow(node, curve, row) {
  const { count, from = 0.05, to = 1, perNode = 1, turn = SPIRAL_TURN_DEGREES, isFlat } = row;

  getFractions(count).forEach((fraction, index) => {
    const { position, direction } = getCurvePoint(curve, lerp(from, to, fraction));
    const jointNode = aimNode(moveNode(node, position), direction);

    for (let member = 0; member < perNode; member += 1) {
      const memberNode = isFlat
        ? scaleNode(jointNode, { isMirrored: (index + member) % 2 === 1 })
        : rotateNode(jointNode, { spin: index * turn + (member * 360) / perNode });

      addRepeatedPart(memberNode, row, fraction);
    }
  });
}

function buildStem(parentNode, stem) {
  const { length, heading = 0, endHeading = heading, pitch = 0, endPitch = pitch } = stem;
  const node = scaleNode(moveNode(parentNode, stem), stem);
  const control = addScaled(ZERO_VECTOR, getDirection(heading, pitch), length / 2);
  const curve = {
    start: ZERO_VECTOR,
    control,
    end: addScaled(control, getDirection(endHeading, endPitch), length / 2)
  };

  addTube(node, curve, along => getStemWidth(stem, along), stem.material);
  stem.rows.forEach(row => addRow(node, curve, row));
  stem.parts.forEach(part => addParts(moveNode(node, getCurvePoint(curve, part.at ?? 1).position), [part]));
}

/**
 * A twig, stalk or spine that curves from heading and pitch to endHeading and endPitch. It needs length, width and
 * material. Each of its parts grows from a swollen joint at the fraction `at`, and does not turn with the stem.
 */
export const STEM = { build: buildStem, swelling: 0.3, parts: [], rows: [] };
