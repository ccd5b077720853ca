import { contours } from 'd3-contour';

import { COLORS, drawLabel, fillRings, strokeLine } from './canvas.mjs';
import { sampleCurve } from './geometry.mjs';
import { createRandom } from './random.mjs';
import { SHEET_HEIGHT, SHEET_WIDTH } from './sheet.mjs';

const CELL_SIZE = 3;
// d3-contour closes each ring along the edge of the grid, so that edge must lie outside the sheet.
const MARGIN_CELLS = 2;
const COLUMN_COUNT = SHEET_WIDTH / CELL_SIZE + 2 * MARGIN_CELLS;
const ROW_COUNT = SHEET_HEIGHT / CELL_SIZE + 2 * MARGIN_CELLS;

const CONTOUR_COUNT = 30;
const CONTOURS_PER_INDEX_CONTOUR = 5;
const POINTS_PER_CONTOUR_LABEL = 150;
const DENSE_TREE_COVER = 0.75;
const TREE_SYMBOL_COUNT = 420;
const LINE_SEGMENT_COUNT = 300;

const convertCellToUnits = cell => cell.map(index => (index - MARGIN_CELLS) * CELL_SIZE);

/** Returns [{ value, rings }] for the lines along which getValue(x, y) equals each threshold. */
function getIsolines(sheet, getValue, thresholds) {
  const values = Array.from({ length: COLUMN_COUNT * ROW_COUNT }, (_, index) => {
    const cellCentre = [(index % COLUMN_COUNT) + 0.5, Math.floor(index / COLUMN_COUNT) + 0.5];
    return getValue(...sheet.toMetres(convertCellToUnits(cellCentre)));
  });
  const createContours = contours().size([COLUMN_COUNT, ROW_COUNT]).thresholds(thresholds);

  return createContours(values).map(({ value, coordinates }) => ({
    value,
    rings: coordinates.flat().map(ring => ring.map(convertCellToUnits))
  }));
}

function drawWoodland(context, sheet, terrain) {
  const [woodland, denseWoodland] = getIsolines(sheet, terrain.getTreeCover, [0, DENSE_TREE_COVER]);

  fillRings(context, woodland.rings, COLORS.woodland);
  fillRings(context, denseWoodland.rings, COLORS.denseWoodland);
  woodland.rings.forEach(ring => strokeLine(context, ring, { color: COLORS.woodlandEdge, width: 0.4 }));
}

function drawTreeSymbols(context, sheet, terrain) {
  const random = createRandom('tree symbols');
  const getTier = (x, y, radius) => [
    [x, y - 1.5 * radius],
    [x + radius, y],
    [x - radius, y]
  ];

  for (let index = 0; index < TREE_SYMBOL_COUNT; index++) {
    const [x, y] = [random() * SHEET_WIDTH, random() * SHEET_HEIGHT];

    if (terrain.getTreeCover(...sheet.toMetres([x, y])) > DENSE_TREE_COVER / 2) {
      fillRings(context, [getTier(x, y, 1.9)], COLORS.tree);
      fillRings(context, [getTier(x, y - 1.6, 1.4)], COLORS.tree);
      context.fillRect(x - 0.25, y, 0.5, 1);
    }
  }
}

function drawContours(context, sheet, terrain) {
  const isolines = getIsolines(sheet, terrain.getElevation, CONTOUR_COUNT);
  const indexInterval = CONTOURS_PER_INDEX_CONTOUR * (isolines[1].value - isolines[0].value);
  const labelStyle = { size: 4.5, color: COLORS.contourLabel, haloColor: COLORS.woodland };

  for (const { value, rings } of isolines) {
    const isIndexContour = value % indexInterval === 0;
    rings.forEach(ring => strokeLine(context, ring, { color: COLORS.contour, width: isIndexContour ? 0.85 : 0.4 }));

    if (isIndexContour) {
      const labelPoints = rings.flat().filter((_, index) => index % POINTS_PER_CONTOUR_LABEL === 0);
      labelPoints.forEach(point => drawLabel(context, String(value), point, labelStyle));
    }
  }
}

function drawStreams(context, sheet, terrain) {
  for (const getStreamX of terrain.streams) {
    const points = sampleCurve(LINE_SEGMENT_COUNT, fraction => {
      const y = sheet.south + fraction * (sheet.north - sheet.south);
      return sheet.toUnits([getStreamX(y), y]);
    });
    strokeLine(context, points, { color: COLORS.stream, width: 1.7 });
  }
}

function drawRoads(context, sheet, terrain) {
  const getPoints = getY =>
    sampleCurve(LINE_SEGMENT_COUNT, fraction => {
      const x = sheet.west + fraction * (sheet.east - sheet.west);
      return sheet.toUnits([x, getY(x)]);
    });

  for (const getTrackY of terrain.tracks) {
    strokeLine(context, getPoints(getTrackY), { color: COLORS.track, width: 0.8, dash: [3.5, 3] });
  }

  strokeLine(context, getPoints(terrain.getRoadY), { color: COLORS.roadEdge, width: 7 });
  strokeLine(context, getPoints(terrain.getRoadY), { color: COLORS.paper, width: 5.2 });
}

export function drawLandscape(context, sheet, terrain) {
  context.fillStyle = COLORS.openGround;
  context.fillRect(0, 0, SHEET_WIDTH, SHEET_HEIGHT);

  drawWoodland(context, sheet, terrain);
  drawTreeSymbols(context, sheet, terrain);
  drawContours(context, sheet, terrain);
  drawStreams(context, sheet, terrain);
  drawRoads(context, sheet, terrain);
}
