import { hash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import CheapRuler from 'cheap-ruler';

import { renderMap } from './maps/index.mjs';
import { createRoute } from './maps/route.mjs';
import { createSheet } from './maps/sheet.mjs';
import { createTerrain } from './maps/terrain.mjs';

export const TRAILS_DIRECTORY = 'trails';

/** Returns a function from metres east and north of the forest's car park to coordinates. */
function createGeoreference(forest) {
  const origin = [Number(forest.car_park_lng || forest.lng), Number(forest.car_park_lat || forest.lat)];
  const ruler = new CheapRuler(origin[1], 'meters');

  return (x, y) => {
    const [lng, lat] = ruler.offset(origin, x, y);
    return { lat: lat.toFixed(6), lng: lng.toFixed(6) };
  };
}

function formatGpx(route, terrain, getCoordinates) {
  const trackPoints = route.map(([x, y]) => {
    const { lat, lng } = getCoordinates(x, y);
    return `<trkpt lat="${lat}" lon="${lng}"><ele>${terrain.getElevation(x, y).toFixed(1)}</ele></trkpt>`;
  });

  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<gpx version="1.1" creator="Spinney sample content" xmlns="http://www.topografix.com/GPX/1/1">',
    '<trk><trkseg>',
    ...trackPoints,
    '</trkseg></trk></gpx>'
  ].join('\n');
}

function getBoundsColumns(sheet, getCoordinates) {
  const northWest = getCoordinates(sheet.west, sheet.north);
  const southEast = getCoordinates(sheet.east, sheet.south);

  return { map_north: northWest.lat, map_south: southEast.lat, map_east: southEast.lng, map_west: northWest.lng };
}

async function writeMapOnce(mapPath, map) {
  if (existsSync(mapPath)) {
    return;
  }

  // An interrupted run must not leave a truncated file that the next run would keep.
  await writeFile(`${mapPath}.part`, await renderMap(map));
  await rename(`${mapPath}.part`, mapPath);
}

/** Writes the GPX file and map for a row of data/trails.csv, and returns its row in the content format. */
export async function writeTrailFiles(outputDirectory, template, forest) {
  const { route_shape: shape, relief_metres: reliefMetres, map_kind: mapKind, ...trail } = template;
  const getCoordinates = createGeoreference(forest);
  const terrain = createTerrain({ seedText: forest.id, reliefMetres: Number(reliefMetres) });
  const route = createRoute({ seedText: trail.id, shape, lengthMetres: trail.length_km * 1000 });

  trail.gpx_file = `${TRAILS_DIRECTORY}/${trail.id}.gpx`;
  await writeFile(path.join(outputDirectory, trail.gpx_file), formatGpx(route, terrain, getCoordinates));

  if (mapKind === 'none') {
    return trail;
  }

  // The return leg of an out-and-back route would repeat the line and crowd its kilometre markers.
  const drawnRoute = shape === 'out_and_back' ? route.slice(0, Math.ceil(route.length / 2)) : route;
  const sheet = createSheet(route);
  // The name depends on the drawing's inputs, so a map that no longer matches its route or bounds is not reused.
  const inputHash = hash('sha256', JSON.stringify([route, sheet, reliefMetres])).slice(0, 8);
  trail.map_file = `${TRAILS_DIRECTORY}/${trail.id}-${inputHash}.jpg`;
  await writeMapOnce(path.join(outputDirectory, trail.map_file), { sheet, terrain, route: drawnRoute });

  return mapKind === 'georeferenced' ? { ...trail, ...getBoundsColumns(sheet, getCoordinates) } : trail;
}
