import { loadFont } from '../../../tools/fonts.mjs';

export const COLORS = {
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

export function strokeLine(context, points, { color, width, dash = [] }) {
  traceLines(context, [points]);
  context.strokeStyle = color;
  context.lineWidth = width;
  context.setLineDash(dash);
  context.stroke();
}

export function fillRings(context, rings, color) {
  traceLines(context, rings);
  context.fillStyle = color;
  context.fill('evenodd');
}

export function fillRoundedBox(context, [centreX, centreY], { width, height = width, radius, color }) {
  context.beginPath();
  context.roundRect(centreX - width / 2, centreY - height / 2, width, height, radius);
  context.fillStyle = color;
  context.fill();
}

export function drawLabel(context, text, [x, y], { size, color, align = 'center', haloColor }) {
  const baselineY = y + 0.35 * size;
  context.font = loadFont('FiraSans-Medium', size);
  context.textAlign = align;

  if (haloColor) {
    context.strokeStyle = haloColor;
    context.lineWidth = size / 2.5;
    context.setLineDash([]);
    context.strokeText(text, x, baselineY);
  }

  context.fillStyle = color;
  context.fillText(text, x, baselineY);
}
