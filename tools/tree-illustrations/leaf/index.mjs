import { listSpeciesIllustrations } from '../common/species.mjs';
import { drawPalmateLeaf, drawPinnateLeaf } from './broadleaf/compoundLeaf.mjs';
import { drawSimpleLeaf } from './broadleaf/simpleLeaf.mjs';
import { drawSprig } from './broadleaf/sprig.mjs';
import { drawNeedleShoot, drawShootWithLens, drawShootWithLoosePair } from './conifer/needleShoot.mjs';
import { drawScaleSpray } from './conifer/scaleSpray.mjs';
import keyOptions from './keyOptions.mjs';
import { PALMATE_LEAVES, PINNATE_LEAVES } from './species/compound.mjs';
import evergreen from './species/evergreen.mjs';
import lobed from './species/lobed.mjs';
import narrow from './species/narrow.mjs';
import oval from './species/oval.mjs';
import palmate from './species/palmate.mjs';
import { LARCHES, PINES } from './species/pinesAndLarches.mjs';
import rounded from './species/rounded.mjs';
import { CORD_SHOOTS, FLAT_SPRAYS } from './species/scales.mjs';
import singleNeedles from './species/singleNeedles.mjs';
import sprigs from './species/sprigs.mjs';

// Needles have so much edge that transparency is a large share of each file.
const CONIFER_ENCODING = { quality: 68, alphaQuality: 20 };

const BROADLEAVES = [
  ...listSpeciesIllustrations(
    'leaf',
    { ...lobed, ...palmate, ...rounded, ...oval, ...narrow, ...evergreen },
    drawSimpleLeaf
  ),
  ...listSpeciesIllustrations('leaf', sprigs, drawSprig),
  ...listSpeciesIllustrations('leaf', PINNATE_LEAVES, drawPinnateLeaf),
  ...listSpeciesIllustrations('leaf', PALMATE_LEAVES, drawPalmateLeaf)
];

const CONIFERS = [
  ...listSpeciesIllustrations('leaf', PINES, drawShootWithLoosePair),
  ...listSpeciesIllustrations('leaf', { ...LARCHES, ...singleNeedles }, drawShootWithLens),
  ...listSpeciesIllustrations('leaf', FLAT_SPRAYS, drawScaleSpray),
  ...listSpeciesIllustrations('leaf', CORD_SHOOTS, drawNeedleShoot)
].map(illustration => ({ ...illustration, ...CONIFER_ENCODING }));

export default [...BROADLEAVES, ...CONIFERS, ...keyOptions];
