import { parseColor } from '../../common/color.mjs';
import { smoothstep } from '../../common/geometry.mjs';
import { mixRgb, scaleRgb } from '../../common/rgb.mjs';
import { getDotProduct, normalizeVector } from '../../common/vector.mjs';
import { getShadow, isOnOutline } from './shadows.mjs';

const LIGHT_DIRECTION = normalizeVector({ x: -0.55, y: 0.6, z: 0.62 });
const HIGHLIGHT_NORMAL = normalizeVector({ ...LIGHT_DIRECTION, z: LIGHT_DIRECTION.z + 1 });
// Light reflected from the page keeps the shaded side of a round fruit from going flat.
const BOUNCE_DIRECTION = normalizeVector({ x: 0.65, y: -0.7, z: -0.15 });
const HIGHLIGHT_RGB = parseColor('#FFFDF4');
const SHEEN_RGB = parseColor('#DDE2E4');
const AMBIENT_LIGHT = 0.52;
const DIRECT_LIGHT = 0.64;
const BOUNCE_LIGHT = 0.26;
const SHADOW_STRENGTH = 0.52;

// Shade takes more from blue than from red, which keeps the shadows in browns and greens warm instead of grey.
function shadeRgb({ red, green, blue }, light) {
  return { red: red * light ** 0.94, green: green * light, blue: blue * light ** 1.08 };
}

function getHighlight(normal, gloss) {
  const alignment = Math.max(0, getDotProduct(normal, HIGHLIGHT_NORMAL));

  return alignment ** 16 * 0.24 * Math.sqrt(gloss) + smoothstep(0.972, 0.994, alignment) * 0.66 * gloss ** 2;
}

export function lightFragment(raster, fragment, unlitRgb) {
  const { normal, material } = fragment;
  const { gloss = 0.12, sheen = 0, outline = 0.42 } = material;
  const shadow = getShadow(raster, fragment);
  const direct = Math.max(0, getDotProduct(normal, LIGHT_DIRECTION) * 0.85 + 0.15) * DIRECT_LIGHT;
  const bounce = smoothstep(0.25, 0.95, getDotProduct(normal, BOUNCE_DIRECTION)) * BOUNCE_LIGHT;

  const surfaceRgb = mixRgb(unlitRgb, SHEEN_RGB, sheen * (1 - normal.z) ** 2);
  const shadedRgb = shadeRgb(surfaceRgb, (AMBIENT_LIGHT + direct + bounce) * (1 - shadow * SHADOW_STRENGTH));
  const litRgb = mixRgb(shadedRgb, HIGHLIGHT_RGB, (getHighlight(normal, gloss) + bounce * gloss * 0.4) * (1 - shadow));

  return isOnOutline(raster, fragment) ? scaleRgb(litRgb, 1 - outline) : litRgb;
}
