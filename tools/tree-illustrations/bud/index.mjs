import { listKeyIllustrations } from '../common/species.mjs';
import { drawParts } from '../fruit/renderer/scene.mjs';
import keyOptions from './keyOptions.mjs';
import { createWinterTwig } from './twig.mjs';

export default listKeyIllustrations(keyOptions, (context, twig, random) =>
  drawParts(context, createWinterTwig(twig), random)
);
