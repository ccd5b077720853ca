import { createChoiceSetCell, normaliseKeyword } from '../cells/keywords.js';
import { latitudeCell, longitudeCell } from '../cells/numbers.js';
import { hashtagCell, idCell, lineCell, paragraphsCell, pathCell, postcodeCell } from '../cells/text.js';
import { heroImageMedia } from '../media/mediaTypes.js';
import { defineTable } from './defineTable.js';
import { checkAllOrNone, checkPosition } from './rowChecks.js';

const FACILITIES = ['parking', 'toilets', 'cafe', 'play_area', 'cycle_hire', 'dog_friendly', 'accessible_paths'];
const CAR_PARK_COLUMNS = ['car_park_lat', 'car_park_lng'];

function createSlug({ id, name = '' }) {
  const words = normaliseKeyword(name)
    .replace(/['’]/g, '')
    .match(/[a-z0-9]+/g);

  return words ? words.join('-') : id;
}

export const forestsTable = defineTable({
  name: 'forests',
  columns: {
    id: idCell,
    name: lineCell,
    lat: latitudeCell,
    lng: longitudeCell,
    car_park_lat: latitudeCell,
    car_park_lng: longitudeCell,
    region: lineCell,
    address: lineCell,
    postcode: postcodeCell,
    summary: paragraphsCell,
    opening_note: paragraphsCell,
    parking_note: paragraphsCell,
    facilities: createChoiceSetCell(FACILITIES),
    hashtag: hashtagCell,
    hero_image: pathCell
  },
  requiredColumns: ['id', 'name', 'lat', 'lng'],
  mediaColumns: { hero_image: heroImageMedia },
  derivedColumns: ['slug'],
  toRecords: values => [{ ...values, slug: createSlug(values) }],

  checkRow(row, errors) {
    checkPosition(row, ['lat', 'lng'], errors);
    checkPosition(row, CAR_PARK_COLUMNS, errors);
    checkAllOrNone(row, CAR_PARK_COLUMNS, errors);
  }
});
