import { addColorStops, fillEllipse, fillPolygon, strokePolyline, strokeTapered } from '../common/canvas.mjs';
import { addAlpha, darkenColor, lightenColor, mixColors } from '../common/color.mjs';
import { getFractions, getHeading, lerp, movePoint, smoothstep } from '../common/geometry.mjs';

const ROOT_FLARE = 0.55;
const MIN_HIGHLIGHT_WIDTH = 4;

// across and along are the extent of one mark: across as a fraction of the trunk's width, along in frame units.
const BARK_MARKS = {
  furrows: { count: 380, across: 0.02, along: 34, width: 1.6, opacity: 0.3 },
  smooth: { count: 60, across: 0.25, along: 0, width: 1.2, opacity: 0.14 },
  bands: { count: 80, across: 0.55, along: 0, width: 1.8, opacity: 0.35 },
  flakes: { count: 90, across: 0.08, along: 16, width: 12, opacity: 0.22 },
  patches: { count: 70, across: 0.4, along: 2, width: 3.5, opacity: 0.8 }
};

export function drawBranch(context, { points, z, startWidth, endWidth }, bark) {
  const { color, limbColor = color, twigColor = darkenColor(color, 0.2) } = bark;
  const woodColor = mixColors(twigColor, limbColor, smoothstep(2.5, 9, startWidth));

  // Branches at the back of the crown fade, which separates them from those in front.
  const hazyColor = mixColors(woodColor, '#B9BFA8', 0.32 * smoothstep(50, -400, z));
  const shadeColor = darkenColor(hazyColor, 0.36 * smoothstep(1, 6, startWidth));

  strokeTapered(context, points, { color: shadeColor, startWidth, endWidth });

  if (startWidth > MIN_HIGHLIGHT_WIDTH) {
    const litPoints = points.map(({ x, y }) => ({ x: x - endWidth * 0.14, y: y - endWidth * 0.1 }));

    strokePolyline(context, points, { color: shadeColor, width: endWidth });
    strokePolyline(context, litPoints, { color: darkenColor(hazyColor, 0.18), width: endWidth * 0.62 });
    strokePolyline(context, litPoints, { color: darkenColor(hazyColor, 0.04), width: endWidth * 0.3 });
  }
}

function drawBarkMarks(context, sections, marks, random) {
  const { count, across, along, width, opacity } = BARK_MARKS[marks];

  for (let index = 0; index < count; index += 1) {
    const section = random.pick(sections);
    const start = { x: section.x + section.width * random.uniform(-0.6, 0.5), y: section.y + random.uniform(-5, 5) };
    const end = {
      x: start.x + section.width * across * random.uniform(0.3, 1),
      y: start.y - along * random.uniform(0.4, 1)
    };

    strokePolyline(context, [start, end], { color: addAlpha('#1C1610', opacity), width });
  }
}

export function drawTrunk(context, trunk, { color, limbColor = color, marks = 'furrows' }, random) {
  const sections = trunk.map(section => ({
    ...section,
    width: section.width * (1 + ROOT_FLARE * Math.exp(section.y / 26))
  }));
  const getEdge = offset =>
    sections.map((section, index) => {
      const heading = getHeading(sections[index - 1] ?? section, sections[index + 1] ?? section);

      return movePoint(section, heading * smoothstep(0, 150, -section.y) + 90, section.width * offset);
    });
  const getStrip = (leftOffset, rightOffset) => [...getEdge(leftOffset), ...getEdge(rightOffset).reverse()];
  const gradient = context.createLinearGradient(0, 0, 0, sections.at(-1).y);

  context.save();
  fillPolygon(context, getStrip(-0.5, 0.5), addColorStops(gradient, [lightenColor(color, 0.06), limbColor, limbColor]));
  context.clip();
  fillPolygon(context, getStrip(-0.5, -0.41), addAlpha('#0A1410', 0.3));

  for (const fraction of getFractions(7)) {
    fillPolygon(context, getStrip(lerp(-0.15, 0.42, fraction), 0.5), addAlpha('#0A1410', 0.085));
  }

  drawBarkMarks(context, sections, marks, random);
  context.restore();
}

export function drawGround(context, crownWidth) {
  fillEllipse(context, { x: 0, y: 0, radiusX: 60 + crownWidth * 0.36, radiusY: 17 }, addAlpha('#5C7F3A', 0.28));
}
