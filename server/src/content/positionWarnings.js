import { distance } from '@turf/distance';

import { describeCell } from './problems.js';
import { hasValues } from './tables/rowChecks.js';
import { BOUNDS_COLUMNS } from './tables/trails.js';

// The largest forests are about this wide.
const MAX_DISTANCE_FROM_FOREST_KM = 30;

// A fraction of the image's aspect ratio.
const MAX_ASPECT_RATIO_ERROR = 0.1;

function checkCarPark(row, { warnings }) {
  if (!hasValues(row, ['lat', 'lng', 'car_park_lat', 'car_park_lng'])) {
    return;
  }

  const { lat, lng, car_park_lat: carParkLat, car_park_lng: carParkLng } = row.values;
  const distanceKm = distance([carParkLng, carParkLat], [lng, lat]);

  if (distanceKm > MAX_DISTANCE_FROM_FOREST_KM) {
    const cells = `${describeCell(row, 'car_park_lat')} and ${describeCell(row, 'car_park_lng')}`;
    warnings.add(row, `${cells} are ${Math.round(distanceKm)} km from the forest`);
  }
}

function checkRouteStart(row, { content, warnings }) {
  const [forest] = content.forests.get(row.values.forest_id) ?? [];
  if (!row.values.route || forest?.lat === undefined || forest.lng === undefined) {
    return;
  }

  const distanceKm = distance(row.values.route[0], [forest.lng, forest.lat]);

  if (distanceKm > MAX_DISTANCE_FROM_FOREST_KM) {
    warnings.add(
      row,
      `${describeCell(row, 'gpx_file')} starts ${Math.round(distanceKm)} km from forest "${forest.id}"`
    );
  }
}

function checkMapAspectRatio(row, { stage, warnings }) {
  if (!hasValues(row, ['map_sha256', ...BOUNDS_COLUMNS])) {
    return;
  }

  const { map_north: north, map_south: south, map_east: east, map_west: west } = row.values;
  const { width_px: widthPx, height_px: heightPx } = stage.getMediaFile(row.values.map_sha256);
  const widthKm = distance([west, south], [east, south]);
  const heightKm = distance([west, south], [west, north]);
  const expectedWidthKm = (heightKm * widthPx) / heightPx;

  if (Math.abs(widthKm / expectedWidthKm - 1) > MAX_ASPECT_RATIO_ERROR) {
    warnings.add(
      row,
      `${describeCell(row, 'map_file')} is not the shape of its bounds, which are ${widthKm.toFixed(1)} km wide and ` +
        `${heightKm.toFixed(1)} km high; check ${BOUNDS_COLUMNS.join(', ')}`
    );
  }
}

/** Warns of positions that are in England but probably have a wrong digit or lack a minus sign. */
export function warnOfUnlikelyPositions(row, context) {
  checkCarPark(row, context);
  checkRouteStart(row, context);
  checkMapAspectRatio(row, context);
}
