import { addColorStops, fillPolygon, getStrokeOutline, strokePolyline } from '../../common/canvas.mjs';
import { addAlpha, darkenColor, lightenColor } from '../../common/color.mjs';
import { getFractions, lerp, movePoint, smoothstep } from '../../common/geometry.mjs';

// Samples crowd towards the tip, where the outline changes fastest.
const SAMPLE_FRACTIONS = getFractions(48).map(fraction => Math.sin((fraction * Math.PI) / 2));

// Each maps the distance from the tip, in needle widths, to a fraction of the full width.
const TIP_PROFILES = {
  sharp: distance => Math.sin((Math.min(1, distance / 4.5) * Math.PI) / 2),
  pointed: distance => Math.sin((Math.min(1, distance / 1.6) * Math.PI) / 2),
  blunt: distance => Math.sqrt(1 - (1 - Math.min(1, distance / 0.6)) ** 2),
  notched: distance => lerp(0.42, 1, Math.sqrt(1 - (1 - Math.min(1, distance / 0.4)) ** 2))
};

// offset and width are fractions of the needle's width.
const STOMATAL_BANDS = {
  single: [{ offset: 0, width: 0.4 }],
  double: [
    { offset: -0.22, width: 0.25 },
    { offset: 0.22, width: 0.25 }
  ]
};

/**
 * Returns getStrip({ offset, width, from, to }), the polygon of a lengthwise strip of the needle.
 */
function createStripBuilder(needle, { x, y, heading, length, curve = 0, twistPhase = 0 }) {
  const { tip, twist = 0, baseWidthRatio = 0.35 } = needle;
  const getWidth = fraction => {
    const baseTaper = lerp(baseWidthRatio, 1, smoothstep(0, needle.width * 1.3, fraction * length));

    return needle.width * baseTaper * TIP_PROFILES[tip](((1 - fraction) * length) / needle.width);
  };

  return ({ offset = 0, width = 1, from = 0, to = 1 }) => {
    const fractions = SAMPLE_FRACTIONS.map(fraction => lerp(from, to, fraction));
    const points = fractions.map(fraction => {
      const sway = length * (curve * fraction ** 2 + twist * fraction * Math.sin(fraction * 7 + twistPhase));

      return movePoint(
        movePoint({ x, y }, heading, fraction * length),
        heading + 90,
        sway + offset * getWidth(fraction)
      );
    });

    return getStrokeOutline(points, position => {
      const endTaper = to < 1 ? Math.sin(Math.PI * position) ** 0.25 : 1;

      return width * endTaper * getWidth(fractions[Math.round(position * (fractions.length - 1))]);
    });
  };
}

function cutNotch(outline, { heading }, needleWidth) {
  const tipIndex = outline.length / 2;
  const notch = movePoint(outline[tipIndex], heading - 135, needleWidth * 0.3);

  return outline.toSpliced(tipIndex, 0, notch);
}

/**
 * Draws a needle at placement ({ x, y, heading, length, curve?, twistPhase?, shade?, showsBands? }).
 */
export function drawNeedle(context, needle, placement) {
  const { x, y, heading, length, shade = 0, showsBands } = placement;
  const color = darkenColor(needle.color, shade);
  const getStrip = createStripBuilder(needle, placement);
  const outline = needle.tip === 'notched' ? cutNotch(getStrip({}), placement, needle.width) : getStrip({});
  const end = movePoint(placement, heading, length);
  const gradient = context.createLinearGradient(x, y, end.x, end.y);

  fillPolygon(context, outline, addColorStops(gradient, [darkenColor(color, 0.14), color, lightenColor(color, 0.12)]));
  fillPolygon(context, getStrip({ offset: 0.26, width: 0.48 }), addAlpha('#0A2418', 0.2));

  if (showsBands && needle.bands) {
    for (const band of STOMATAL_BANDS[needle.bands.layout]) {
      fillPolygon(context, getStrip({ ...band, from: 0.08, to: 0.96 }), darkenColor(needle.bands.color, shade * 0.7));
    }
  } else {
    fillPolygon(context, getStrip({ offset: -0.16, width: 0.2, from: 0.15, to: 0.92 }), lightenColor(color, 0.27));
  }

  strokePolyline(context, outline, { color: darkenColor(color, 0.5), width: 0.9 + needle.width * 0.035 });
}
