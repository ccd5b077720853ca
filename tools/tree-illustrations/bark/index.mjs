import { addFlakes } from './layers/flakes.mjs';
import { addFolds } from './layers/folds.mjs';
import { addFurrows } from './layers/furrows.mjs';
import { addMarks } from './layers/marks.mjs';
import { addPatches } from './layers/patches.mjs';
import { addPeels } from './layers/peels.mjs';
import { drawLitSurface } from './lighting.mjs';
import banded from './species/banded.mjs';
import conifers from './species/conifers.mjs';
import dotted from './species/dotted.mjs';
import fibrous from './species/fibrous.mjs';
import flaking from './species/flaking.mjs';
import interlaced from './species/interlaced.mjs';
import plated from './species/plated.mjs';
import ridged from './species/ridged.mjs';
import smooth from './species/smooth.mjs';
import { createSurface, SURFACE_SIZE_PX } from './surface.mjs';

const WEBP_QUALITY = 56;
const BARK_BY_SPECIES = {
  ...ridged,
  ...interlaced,
  ...plated,
  ...flaking,
  ...smooth,
  ...dotted,
  ...banded,
  ...fibrous,
  ...conifers
};
const LAYER_FUNCTIONS = {
  flakes: addFlakes,
  folds: addFolds,
  furrows: addFurrows,
  marks: addMarks,
  patches: addPatches,
  peels: addPeels
};

function drawBark(context, bark, random) {
  const texels = createSurface(bark, random);

  bark.layers.forEach(layer => LAYER_FUNCTIONS[layer.type](texels, layer, random));
  drawLitSurface(context, texels);
}

export default Object.entries(BARK_BY_SPECIES).map(([speciesId, bark]) => ({
  imageUrl: `trees/${speciesId}/bark.webp`,
  sizePx: SURFACE_SIZE_PX,
  quality: WEBP_QUALITY,
  draw: (context, random) => drawBark(context, bark, random)
}));
