import { booleanCell, createChoiceCell } from '../cells/keywords.js';
import { durationMinCell, latitudeCell, lengthKmCell, longitudeCell } from '../cells/numbers.js';
import { idCell, lineCell, paragraphsCell, pathCell } from '../cells/text.js';
import { gpxMedia, mapImageMedia } from '../media/mediaTypes.js';
import { describeCell } from '../problems.js';
import { defineTable } from './defineTable.js';
import { checkAllOrNone, checkPosition, hasValues, isInsideBounds } from './rowChecks.js';

export const BOUNDS_COLUMNS = ['map_north', 'map_south', 'map_east', 'map_west'];

// Naismith's rule, slowed from 5 km/h to a family's 4 km/h.
const MINUTES_PER_KM = 15;
const MINUTES_PER_CLIMB_METRE = 0.1;
const DURATION_STEP_MIN = 5;

function estimateDurationMin(values) {
  const lengthKm = values.length_km ?? values.route_length_km;
  const durationMin = lengthKm * MINUTES_PER_KM + (values.climb_metres ?? 0) * MINUTES_PER_CLIMB_METRE;

  return Math.ceil(durationMin / DURATION_STEP_MIN) * DURATION_STEP_MIN;
}

function checkBounds(row, errors) {
  const { map_north: north, map_south: south, map_east: east, map_west: west, route } = row.values;

  checkPosition(row, ['map_north', 'map_east'], errors);
  checkPosition(row, ['map_south', 'map_west'], errors);
  if (row.values.map_file === null) {
    errors.add(row, 'map_file is blank, but the row has map bounds');
  }
  if (north <= south) {
    errors.add(row, `${describeCell(row, 'map_north')} is not north of ${describeCell(row, 'map_south')}`);
  }
  if (east <= west) {
    errors.add(row, `${describeCell(row, 'map_east')} is not east of ${describeCell(row, 'map_west')}`);
  }

  const outsidePoint = route?.find(([lng, lat]) => !isInsideBounds(lat, lng, { north, south, east, west }));
  if (outsidePoint && north > south && east > west) {
    errors.add(
      row,
      `${describeCell(row, 'gpx_file')} leaves the map's bounds at lat ${outsidePoint[1]}, lng ${outsidePoint[0]}`
    );
  }
}

export const trailsTable = defineTable({
  name: 'trails',
  columns: {
    id: idCell,
    forest_id: idCell,
    name: lineCell,
    grade: createChoiceCell(['easy', 'moderate', 'strenuous']),
    length_km: lengthKmCell,
    duration_min: durationMinCell,
    description: paragraphsCell,
    surface: lineCell,
    step_free: booleanCell,
    map_file: pathCell,
    map_north: latitudeCell,
    map_south: latitudeCell,
    map_east: longitudeCell,
    map_west: longitudeCell,
    gpx_file: pathCell
  },
  requiredColumns: ['id', 'forest_id', 'name', 'grade'],
  mediaColumns: { map_file: mapImageMedia, gpx_file: gpxMedia },
  derivedColumns: ['estimated_duration_min'],
  toRecords: values => [{ ...values, estimated_duration_min: estimateDurationMin(values) }],

  checkRow(row, errors) {
    if (row.values.length_km === null && row.values.gpx_file === null) {
      errors.add(row, 'length_km is blank; give a length or a gpx_file');
    }

    checkAllOrNone(row, BOUNDS_COLUMNS, errors);
    if (hasValues(row, BOUNDS_COLUMNS)) {
      checkBounds(row, errors);
    }
  }
});
