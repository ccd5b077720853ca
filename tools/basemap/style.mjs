import { curveBasisClosed } from 'd3-shape';

import { createAreaPath, createLinePath } from './paths.mjs';
import { projectToPixels, TILE_SIZE_PX } from './projection.mjs';
import { GRID_BOUNDS } from './relief.mjs';

// A painter is a function that draws one layer on a canvas context, in world pixels.

export const LAND_COLOR = '#F2F2E5';

const COLORS = {
  water: '#B0D4E2',
  river: '#A6C9D4',
  shore: '#7FADC0',
  urbanArea: 'rgba(203, 187, 170, 0.5)',
  border: '#96799A',
  railway: '#85857E',
  motorway: '#E09A45',
  motorwayCasing: '#FFFAF0',
  primaryRoad: '#F8D878',
  minorRoad: '#FFFFFF',
  roadCasing: '#A8966F'
};

// Copies of a band that are offset towards the south-east. The faint ones add up to a soft shadow.
const BAND_EDGES = [
  ...[5, 3.5, 2, 0.8].map(offsetPx => ({ color: 'rgba(50, 90, 25, 0.048)', offsetPx })),
  { color: 'rgba(255, 255, 240, 0.55)', offsetPx: -0.9 }
];

const MIN_ZOOMS = { motorways: 6, primaryRoads: 7, detailedWater: 7, minorRoads: 8, railways: 8, reliefBands: 9 };
// Natural Earth's rivers would visibly miss OpenStreetMap's estuaries above this zoom.
const MAX_RIVER_ZOOM = 8;
const MOTORWAY_WIDTHS_PX = { 6: 1.4, 7: 2.2, 8: 3.2, 9: 4.6, 10: 6.5 };

/** Each of `strokes` is `{ color, widthPx, dashPx }`. `fillColor` covers their inner half. */
function createPathPainter(path, { strokes = [], fillColor }) {
  return function paintPath(context) {
    for (const { color, widthPx, dashPx = [] } of strokes) {
      Object.assign(context, { strokeStyle: color, lineWidth: widthPx });
      context.setLineDash(dashPx);
      context.stroke(path);
    }

    if (fillColor) {
      context.fillStyle = fillColor;
      context.fill(path, 'evenodd');
    }
  };
}

/** Draws a band as a terrace that is lit from the north-west. */
function createBandPainter({ rings, color }, zoom, edges) {
  const path = createAreaPath(rings, zoom, { minSizePx: 20, curve: curveBasisClosed });
  const scale = 2 ** (zoom - MIN_ZOOMS.reliefBands);

  return function paintBand(context) {
    for (const fill of [...edges, { color, offsetPx: 0 }]) {
      context.save();
      context.translate(fill.offsetPx * scale, fill.offsetPx * scale);
      context.fillStyle = fill.color;
      context.fill(path, 'evenodd');
      context.restore();
    }
  };
}

export function createReliefPainters({ hillshade, bands }, zoom, { hasEdges }) {
  if (zoom >= MIN_ZOOMS.reliefBands) {
    return bands.map(band => createBandPainter(band, zoom, hasEdges ? BAND_EDGES : []));
  }

  const [left, top] = projectToPixels([GRID_BOUNDS.w, GRID_BOUNDS.n], zoom);
  const [right, bottom] = projectToPixels([GRID_BOUNDS.e, GRID_BOUNDS.s], zoom);

  return [context => context.drawImage(hillshade, left, top, right - left, bottom - top)];
}

export function createInfrastructurePainters(layers, zoom) {
  const widthPx = MOTORWAY_WIDTHS_PX[zoom];
  const strokesByLayer = {
    borders: [{ color: COLORS.border, widthPx: 2, dashPx: [9, 7] }],
    railways: [{ color: COLORS.railway, widthPx: 1.1 }],
    minorRoads: [
      { color: COLORS.roadCasing, widthPx: widthPx * 0.65 + 1.6 },
      { color: COLORS.minorRoad, widthPx: widthPx * 0.65 }
    ],
    primaryRoads: [
      { color: COLORS.roadCasing, widthPx: widthPx * 0.8 + 1.4 },
      { color: COLORS.primaryRoad, widthPx: widthPx * 0.8 }
    ],
    motorways: [
      { color: COLORS.motorwayCasing, widthPx: widthPx * 1.5 },
      { color: COLORS.motorway, widthPx }
    ]
  };

  const linePainters = Object.entries(strokesByLayer)
    .filter(([name]) => zoom >= (MIN_ZOOMS[name] ?? 0))
    .map(([name, strokes]) => createPathPainter(createLinePath(layers[name], zoom), { strokes }));
  const urbanPath = createAreaPath(layers.urbanAreas, zoom, { minSizePx: 5, curve: curveBasisClosed });

  return [createPathPainter(urbanPath, { fillColor: COLORS.urbanArea }), ...linePainters];
}

export function createWaterPainters(layers, zoom, { hasEdges }) {
  const strokes = hasEdges ? [{ color: COLORS.shore, widthPx: 2.5 }] : [];
  const isDetailed = zoom >= MIN_ZOOMS.detailedWater;
  const riverPath = createLinePath(zoom <= MAX_RIVER_ZOOM ? layers.rivers : [], zoom);
  const lakePath = createAreaPath(isDetailed ? layers.lakes : [], zoom, { minSizePx: 7 });

  // The sea is the world with the land as holes, so it covers the relief and roads that stray past the coast.
  const seaPath = createAreaPath(isDetailed ? layers.detailedLand : layers.coarseLand, zoom, { minSizePx: 3 });
  seaPath.rect(0, 0, TILE_SIZE_PX * 2 ** zoom, TILE_SIZE_PX * 2 ** zoom);

  return [
    createPathPainter(riverPath, { strokes: [{ color: COLORS.river, widthPx: zoom / 4 }] }),
    // Estuaries are in both layers. Filling the lakes last hides each outline where the other layer has water.
    createPathPainter(lakePath, { strokes }),
    createPathPainter(seaPath, { strokes, fillColor: COLORS.water }),
    createPathPainter(lakePath, { fillColor: COLORS.water })
  ];
}
