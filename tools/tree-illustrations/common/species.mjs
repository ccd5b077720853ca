import { drawFitted } from './canvas.mjs';

const KEY_SIZE_PX = 450;

function createFittedDraw(parameters, drawSubject) {
  return (context, random) => drawFitted(context, subjectContext => drawSubject(subjectContext, parameters, random));
}

/**
 * Returns one illustration for each species id in parametersById, drawn by drawSubject(context, parameters, random).
 */
export function listSpeciesIllustrations(kind, parametersById, drawSubject) {
  return Object.entries(parametersById).map(([id, parameters]) => ({
    imageUrl: `trees/${id}/${kind}.webp`,
    draw: createFittedDraw(parameters, drawSubject)
  }));
}

export function listKeyIllustrations(parametersByName, drawSubject) {
  return Object.entries(parametersByName).map(([name, parameters]) => ({
    imageUrl: `trees/key/${name}.webp`,
    sizePx: KEY_SIZE_PX,
    draw: createFittedDraw(parameters, drawSubject)
  }));
}
