import { createCanvas } from '@napi-rs/canvas';
import { contours } from 'd3-contour';
import clamp from 'lodash/clamp.js';
import range from 'lodash/range.js';
import sharp from 'sharp';

import { getLatitude, projectToPixels } from './projection.mjs';

export const GRID_BOUNDS = { n: 67.5, s: 45, e: 22.5, w: -22.5 };
const CELLS_PER_DEGREE = 30;

// The grid stores grey levels that rise non-linearly with elevation: 163 is about 700 m.
const SEA_LEVEL = 97;
const COLOR_STOPS = [
  { level: 100, rgb: [242, 242, 229] },
  { level: 116, rgb: [230, 238, 208] },
  { level: 128, rgb: [212, 229, 186] },
  { level: 140, rgb: [190, 215, 163] },
  { level: 150, rgb: [186, 204, 151] },
  { level: 158, rgb: [203, 200, 154] },
  { level: 168, rgb: [210, 192, 156] }
];
const BAND_LEVELS = range(110, 170, 5);

const MAX_SHADE = 0.12;
const SLOPE_SCALE = 1100;
// The relief fades out over this many rows, or the grid would end in a line across France.
const FADE_ROW_COUNT = 45;

function getLevelColor(level) {
  const clampedLevel = clamp(level, COLOR_STOPS[0].level, COLOR_STOPS.at(-1).level);
  const upperIndex = COLOR_STOPS.findIndex((stop, index) => index > 0 && stop.level >= clampedLevel);
  const [lower, upper] = COLOR_STOPS.slice(upperIndex - 1);
  const fraction = (clampedLevel - lower.level) / (upper.level - lower.level);

  return lower.rgb.map((channel, index) => channel + (upper.rgb[index] - channel) * fraction);
}

function getCellLevel({ levels, width, height }, column, row) {
  const level = levels[clamp(row, 0, height - 1) * width + clamp(column, 0, width - 1)];
  const opacity = clamp((height - 1 - row) / FADE_ROW_COUNT, 0, 1);

  return SEA_LEVEL + Math.max(0, level - SEA_LEVEL) * opacity;
}

/** `row` may be fractional. */
function getLevel(grid, column, row) {
  const fraction = row - Math.floor(row);

  return (
    getCellLevel(grid, column, Math.floor(row)) * (1 - fraction) + getCellLevel(grid, column, Math.ceil(row)) * fraction
  );
}

/** Lights the surface from the north-west, more strongly at height, where a level spans more metres. */
function getShadedColor(grid, column, row) {
  const level = getLevel(grid, column, row);
  const eastwardRise = getLevel(grid, column + 1, row) - getLevel(grid, column - 1, row);
  const southwardRise = getLevel(grid, column, row + 0.6) - getLevel(grid, column, row - 0.6);
  const brightness = 1 + MAX_SHADE * Math.tanh(((eastwardRise + southwardRise) * (level - SEA_LEVEL)) / SLOPE_SCALE);

  return getLevelColor(level).map(channel => channel * brightness);
}

/** Returns a canvas that covers GRID_BOUNDS in Web Mercator, with one pixel for each column of the grid. */
function drawHillshade(grid) {
  const [left, top] = projectToPixels([GRID_BOUNDS.w, GRID_BOUNDS.n], 0);
  const [right, bottom] = projectToPixels([GRID_BOUNDS.e, GRID_BOUNDS.s], 0);
  const canvas = createCanvas(grid.width, Math.round((grid.width * (bottom - top)) / (right - left)));
  const context = canvas.getContext('2d');
  const image = context.createImageData(canvas.width, canvas.height);
  const { data: pixels, width, height } = image;

  for (let y = 0; y < height; y++) {
    const lat = getLatitude(top + ((y + 0.5) / height) * (bottom - top), 0);
    const row = (GRID_BOUNDS.n - lat) * CELLS_PER_DEGREE - 0.5;

    for (let x = 0; x < width; x++) {
      pixels.set([...getShadedColor(grid, x, row), 255], (y * width + x) * 4);
    }
  }
  context.putImageData(image, 0, 0);

  return canvas;
}

/** Returns `{ color, rings }` for the ground above each of BAND_LEVELS, lowest first. */
function traceBands({ levels, width, height }) {
  const toPosition = ([x, y]) => [GRID_BOUNDS.w + x / CELLS_PER_DEGREE, GRID_BOUNDS.n - y / CELLS_PER_DEGREE];
  // A threshold between two integer levels never runs along the edge of a plateau.
  const thresholds = BAND_LEVELS.map(level => level - 0.5);
  const traceContours = contours().size([width, height]).thresholds(thresholds);

  return traceContours(levels).map(({ value, coordinates }) => ({
    color: `rgb(${getLevelColor(value + 2).map(Math.round)})`,
    rings: coordinates.flat().map(ring => ring.map(toPosition))
  }));
}

/** Returns the relief in two forms: a `hillshade` image, and elevation `bands` for zooms at which that is a blur. */
export async function createRelief(elevationPng) {
  const { data, info } = await sharp(elevationPng).extractChannel(0).raw().toBuffer({ resolveWithObject: true });
  const grid = { levels: data, width: info.width, height: info.height };

  return { hillshade: drawHillshade(grid), bands: traceBands(grid) };
}
