import { lerp, smoothstep } from '../../common/geometry.mjs';
import { createFractalNoise } from '../../common/noise.mjs';
import { createRgbRamp, scaleRgb } from '../../common/rgb.mjs';
import { SURFACE_SIZE_PX, tintTexel } from '../surface.mjs';

const DEFAULTS = {
  // 0 opens the furrows at random; 1 opens neighbours in turn, which weaves the ridges into diamonds.
  lattice: 0,
  // Furrows are unbroken at 1 and over, open for half their length at 0, and rare below that.
  continuity: 0.7,
  // Sideways drift, as a fraction of spacing.
  wander: 0.5,
  // Horizontal pixels for each vertical pixel.
  twist: 0,
  raggedness: 4,
  shoulderWidth: 7,
  // From the rim of a furrow to its floor.
  colors: ['#5E4C3C', '#2A211A']
};
const NEIGHBOR_COUNT = 2;
const STRATUM_WIDTH_PX = 4;
// Samples this far apart in a noise field are unrelated.
const NOISE_STRIDE = 7.3;

/**
 * Returns getSection(furrowIndex, y): the centre of that furrow and its half width, negative where it is closed.
 */
function createFurrowSections({ spacing, length, width, lattice, continuity, wander, raggedness }, random) {
  const getDrift = createFractalNoise(random, { width: 1, height: length * 1.3, octaveCount: 2, persistence: 0.35 });
  const getOpening = createFractalNoise(random, { width: 1, height: length, octaveCount: 2, persistence: 0.4 });
  const getKink = createFractalNoise(random, { width: 1, height: 55, octaveCount: 2, persistence: 0.4 });
  const getPhase = createFractalNoise(random, { width: 4, height: length * 1.6, octaveCount: 2 });
  const sections = new Map();

  function createSection(furrowIndex, y) {
    const seed = furrowIndex * NOISE_STRIDE;
    const wave = Math.sin(Math.PI * ((2 * y) / length + furrowIndex + getPhase(furrowIndex, y) * 0.7));
    const opening = lerp(getOpening(seed, y) * 1.3, Math.asin(wave * 0.97) * 0.75, lattice);

    return {
      x: (furrowIndex + getDrift(seed, y) * wander) * spacing + getKink(seed, y) * raggedness,
      halfWidth: ((width / 2) * (opening + continuity)) / (1 + continuity)
    };
  }

  return (furrowIndex, y) => {
    const key = furrowIndex * SURFACE_SIZE_PX + y;

    if (!sections.has(key)) {
      sections.set(key, createSection(furrowIndex, y));
    }

    return sections.get(key);
  };
}

/**
 * Returns the distance from x, y to the nearest rim, negative inside a furrow, and the index of the ridge there.
 */
function locateRidge(getSection, spacing, x, y) {
  const nearestIndex = Math.round(x / spacing);
  let rimDistance = Infinity;
  let ridgeIndex = nearestIndex - NEIGHBOR_COUNT;

  for (let index = nearestIndex - NEIGHBOR_COUNT; index <= nearestIndex + NEIGHBOR_COUNT; index += 1) {
    const section = getSection(index, y);

    rimDistance = Math.min(rimDistance, Math.abs(x - section.x) - section.halfWidth);
    ridgeIndex += x > section.x ? 1 : 0;
  }

  return { rimDistance, ridgeIndex };
}

/**
 * Returns locateBlock(ridgeIndex, x, texel): the distance to the rim of the nearest cross crack, and the block's tone.
 */
function createBlockLocator({ spacing, width }, ridgeSpacing, random) {
  const getNoise = random.createNoise();

  return (ridgeIndex, x, { y, jitterY }) => {
    const seed = ridgeIndex * NOISE_STRIDE;
    const slant = getNoise(seed + 3, y / spacing / 3) * (x - (ridgeIndex - 0.5) * ridgeSpacing) * 0.36;
    const position =
      (y + slant + jitterY * (2 + spacing / 30)) / spacing + seed + getNoise(seed, y / spacing / 3) * 0.3;
    const halfWidth = width * (0.35 + getNoise(seed, Math.round(position) * NOISE_STRIDE) * 0.55);

    return {
      rimDistance: Math.abs(position - Math.round(position)) * spacing - halfWidth,
      tone: getNoise(seed + 5, Math.floor(position) * NOISE_STRIDE)
    };
  };
}

/**
 * Cuts upright furrows. crossCracks, { spacing, width }, also breaks the ridges between them into blocks or plates.
 */
export function addFurrows(texels, layer, random) {
  const options = { ...DEFAULTS, ...layer };
  const { spacing, width, depth, twist, raggedness, shoulderWidth, crossCracks } = options;
  const getSection = createFurrowSections(options, random);
  const locateBlock = crossCracks && createBlockLocator(crossCracks, spacing, random);
  const getWallRgb = createRgbRamp(options.colors);

  function cutTexel(texel, rimDistance, bevelWidth) {
    const shoulder = (1 - Math.min(1, Math.max(0, rimDistance) / bevelWidth)) ** 2;
    const descent = Math.tanh(Math.max(0, -rimDistance) / (width * 0.42));
    const wallOpacity = smoothstep(0.8, -Math.min(4, width * 0.2), rimDistance);
    const stratum = Math.sin((rimDistance * 2 * Math.PI) / STRATUM_WIDTH_PX) * wallOpacity;

    texel.elevation -= shoulder * bevelWidth * 0.45 + descent * depth + stratum * 0.3;
    tintTexel(texel, getWallRgb(descent + stratum * 0.08), wallOpacity * 0.9);
  }

  for (const texel of texels) {
    const x = texel.x + texel.y * twist + texel.jitterX * raggedness * 0.7 + texel.grain * 1.4;
    const { rimDistance, ridgeIndex } = locateRidge(getSection, spacing, x, texel.y);

    if (locateBlock) {
      const block = locateBlock(ridgeIndex, x, texel);

      texel.elevation += block.tone * 2.2 * smoothstep(-4, 2, rimDistance);
      texel.rgb = scaleRgb(texel.rgb, 1 + block.tone * 0.1);
      cutTexel(texel, block.rimDistance + Math.max(0, -rimDistance) * 0.4, 4);
    }

    cutTexel(texel, rimDistance, shoulderWidth);
  }
}
