import { createCanvas } from '@napi-rs/canvas';

import { COLORS, drawLabel, fillRings, fillRoundedBox, strokeLine } from './canvas.mjs';
import { getCumulativeLengths } from './geometry.mjs';
import { drawLandscape } from './landscape.mjs';
import { SHEET_HEIGHT, SHEET_WIDTH } from './sheet.mjs';

const PIXELS_PER_UNIT = 6;
const JPEG_QUALITY = 85;

const LEGEND = { x: 135, y: 392, width: 150, height: 36 };
const SCALE_BAR_LENGTHS_METRES = [1000, 500, 250, 200, 100, 50];
const SCALE_BAR_MAX_WIDTH = 84;

function drawRoute(context, sheet, route) {
  const points = route.map(sheet.toUnits);

  strokeLine(context, points, { color: COLORS.paper, width: 7.5 });
  strokeLine(context, points, { color: COLORS.route, width: 4 });
}

function drawKilometreMarkers(context, sheet, route) {
  const lengths = getCumulativeLengths(route);

  for (let kilometre = 1; kilometre * 1000 < lengths.at(-1); kilometre++) {
    const point = sheet.toUnits(route[lengths.findIndex(length => length >= kilometre * 1000)]);

    fillRoundedBox(context, point, { width: 11, radius: 5.5, color: COLORS.route });
    fillRoundedBox(context, point, { width: 8.6, radius: 4.3, color: COLORS.paper });
    drawLabel(context, String(kilometre), point, { size: 6.2, color: COLORS.route });
  }
}

function drawCarPark(context, sheet) {
  const [startX, startY] = sheet.toUnits([0, 0]);
  fillRoundedBox(context, [startX, startY], { width: 13, radius: 6.5, color: COLORS.paper });
  fillRoundedBox(context, [startX, startY], { width: 9.5, radius: 4.75, color: COLORS.route });

  // The symbol is below the start, where the position dot of a visitor in the car park does not cover it.
  const point = [startX, startY + 24];
  fillRoundedBox(context, point, { width: 25, radius: 7, color: COLORS.paper });
  fillRoundedBox(context, point, { width: 22, radius: 5.5, color: COLORS.carPark });
  drawLabel(context, 'P', point, { size: 16, color: COLORS.paper });
}

function drawLegend(context, sheet) {
  const { x, y, width, height } = LEGEND;
  const barMetres = SCALE_BAR_LENGTHS_METRES.find(metres => metres / sheet.metresPerUnit <= SCALE_BAR_MAX_WIDTH);
  const barWidth = barMetres / sheet.metresPerUnit;
  const textStyle = { size: 8, color: COLORS.ink, align: 'left' };
  const northArrow = [
    [14, 15],
    [19, 30],
    [14, 26.5],
    [9, 30]
  ];

  context.translate(x, y);
  fillRoundedBox(context, [width / 2, height / 2], { width, height, radius: 8, color: COLORS.paper });

  drawLabel(context, 'N', [14, 9.5], { size: 8, color: COLORS.ink });
  fillRings(context, [northArrow], COLORS.ink);

  context.fillRect(28, 10, barWidth, 4);
  context.fillStyle = COLORS.paper;
  context.fillRect(28 + barWidth / 2, 10.7, barWidth / 2 - 0.7, 2.6);
  drawLabel(context, `${barMetres} m`, [32 + barWidth, 12], textStyle);

  drawLabel(context, 'Sample map, not for navigation', [28, 25.5], textStyle);
}

/** Returns a JPEG of the route on its terrain, drawn to true north. */
export function renderMap({ sheet, terrain, route }) {
  const canvas = createCanvas(SHEET_WIDTH * PIXELS_PER_UNIT, SHEET_HEIGHT * PIXELS_PER_UNIT);
  const context = canvas.getContext('2d');
  context.scale(PIXELS_PER_UNIT, PIXELS_PER_UNIT);
  context.lineCap = 'round';
  context.lineJoin = 'round';

  drawLandscape(context, sheet, terrain);
  drawRoute(context, sheet, route);
  drawKilometreMarkers(context, sheet, route);
  drawCarPark(context, sheet);
  drawLegend(context, sheet);

  return canvas.encode('jpeg', JPEG_QUALITY);
}
