import { createChoiceCell } from '../cells/keywords.js';
import { latitudeCell, longitudeCell } from '../cells/numbers.js';
import { idCell, lineCell, urlCell } from '../cells/text.js';
import { defineTable } from './defineTable.js';
import { checkPosition } from './rowChecks.js';

export const accommodationTable = defineTable({
  name: 'accommodation',
  columns: {
    id: idCell,
    type: createChoiceCell(['cabin', 'camping']),
    name: lineCell,
    lat: latitudeCell,
    lng: longitudeCell,
    booking_url: urlCell,
    forest_id: idCell
  },
  requiredColumns: ['id', 'type', 'name', 'lat', 'lng', 'booking_url'],
  checkRow: (row, errors) => checkPosition(row, ['lat', 'lng'], errors)
});
