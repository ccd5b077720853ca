import { listKeyIllustrations, listSpeciesIllustrations } from '../common/species.mjs';
import { drawParts } from './renderer/scene.mjs';
import alder from './species/alder.mjs';
import ash from './species/ash.mjs';
import berryBunches, { UNRIPE_BUNCH } from './species/berryBunches.mjs';
import berrySprigs from './species/berrySprigs.mjs';
import birches from './species/birches.mjs';
import capsules from './species/capsules.mjs';
import chestnuts from './species/chestnuts.mjs';
import crabApple from './species/crabApple.mjs';
import cypresses from './species/cypresses.mjs';
import elms from './species/elms.mjs';
import firs from './species/firs.mjs';
import fleshyCones from './species/fleshyCones.mjs';
import hemlock from './species/hemlock.mjs';
import hornbeam from './species/hornbeam.mjs';
import laburnum from './species/laburnum.mjs';
import larches from './species/larches.mjs';
import limes from './species/limes.mjs';
import maples from './species/maples.mjs';
import nuts from './species/nuts.mjs';
import oaks from './species/oaks.mjs';
import pines from './species/pines.mjs';
import plane from './species/plane.mjs';
import poplars from './species/poplars.mjs';
import redwood from './species/redwood.mjs';
import sorbus from './species/sorbus.mjs';
import spruces from './species/spruces.mjs';
import stoneFruits from './species/stoneFruits.mjs';
import willows from './species/willows.mjs';

const PARTS_BY_SPECIES = {
  ...alder,
  ...ash,
  ...berryBunches,
  ...berrySprigs,
  ...birches,
  ...capsules,
  ...chestnuts,
  ...crabApple,
  ...cypresses,
  ...elms,
  ...firs,
  ...fleshyCones,
  ...hemlock,
  ...hornbeam,
  ...laburnum,
  ...larches,
  ...limes,
  ...maples,
  ...nuts,
  ...oaks,
  ...pines,
  ...plane,
  ...poplars,
  ...redwood,
  ...sorbus,
  ...spruces,
  ...stoneFruits,
  ...willows
};

export default [
  ...listSpeciesIllustrations('fruit', PARTS_BY_SPECIES, drawParts),
  ...listKeyIllustrations({ 'fruit-green-berry': UNRIPE_BUNCH }, drawParts)
];
