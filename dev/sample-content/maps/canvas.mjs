import { fileURLToPath } from 'node:url';
import { GlobalFonts } from '@napi-rs/canvas';

const FONT_FAMILY = 'Fira Sans';
const FONT_URL = import.meta.resolve('@expo-google-fonts/fira-sans/500Medium/FiraSans_500Medium.ttf');

GlobalFonts.registerFromPath(fileURLToPath(FONT_URL), FONT_FAMILY);

export const COLOURS = {
  openGround: '#F3F1DF',
  woodland: '#D3E5B4',
  denseWoodland: '#C6DDA5',
  woodlandEdge: '#B4CF90',
  tree: '#8FB56F',
  contour: 'rgba(150, 118, 62, 0.42)',
  contourLabel: '#86693A',
  stream: '#6FAED9',
  track: '#6B5B45',
  roadEdge: '#A9A28C',
  route: '#C8401E',
  carPark: '#1F4E96',
  ink: '#1D2A20',
  paper: '#FFFFFF'
};

function traceLines(context, lines) {
  context.beginPath();

  for (const [firstPoint, ...otherPoints] of lines) {
    context.moveTo(...firstPoint);
    otherPoints.forEach(point => context.lineTo(...point));
  }
}

export function strokeLine(context, points, { colour, width, dash = [] }) {
  traceLines(context, [points]);
  context.strokeStyle = colour;
  context.lineWidth = width;
  context.setLineDash(dash);
  context.stroke();
}

export function fillRings(context, rings, colour) {
  traceLines(context, rings);
  context.fillStyle = colour;
  context.fill('evenodd');
}

export function fillRoundedBox(context, [centreX, centreY], { width, height = width, radius, colour }) {
  context.beginPath();
  context.roundRect(centreX - width / 2, centreY - height / 2, width, height, radius);
  context.fillStyle = colour;
  context.fill();
}

export function drawLabel(context, text, [x, y], { size, colour, align = 'center', haloColour }) {
  const baselineY = y + 0.35 * size;
  context.font = `${size}px "${FONT_FAMILY}"`;
  context.textAlign = align;

  if (haloColour) {
    context.strokeStyle = haloColour;
    context.lineWidth = size / 2.5;
    context.setLineDash([]);
    context.strokeText(text, x, baselineY);
  }

  context.fillStyle = colour;
  context.fillText(text, x, baselineY);
}
