import orderBy from 'lodash/orderBy.js';
import partition from 'lodash/partition.js';

const MIN_POPULATIONS = { 5: 400_000, 6: 140_000, 7: 60_000, 8: 4000, 9: 1000, 10: 0 };
const MIN_ZOOMS = { nationalParks: 7, londonDistricts: 9, waters: 10 };
const MIN_CITY_POPULATION = 200_000;

// These orient the reader, so they take their space before any more populous neighbour.
const PRIORITY_CITY_NAMES = [
  'London',
  'Birmingham',
  'Manchester',
  'Leeds',
  'Bristol',
  'Newcastle upon Tyne',
  'Southampton',
  'Edinburgh',
  'Glasgow',
  'Cardiff'
];

// GeoNames gives these the population of a whole district.
const DISTRICT_NAMES = ['St Peters', 'Rossendale', 'High Peak', 'Fylde', 'Meikle Earnock', 'Coity'];

// Model-labelled [lng, lat] anchors: the layers have no park boundaries or names of lakes.
const NATIONAL_PARK_POSITIONS = {
  'Lake District': [-3.12, 54.5],
  'Yorkshire Dales': [-2.17, 54.23],
  'North York Moors': [-0.9, 54.38],
  'Peak District': [-1.8, 53.36],
  Northumberland: [-2.22, 55.32],
  Dartmoor: [-3.93, 50.59],
  Exmoor: [-3.68, 51.14],
  'New Forest': [-1.68, 50.845],
  'South Downs': [-0.7, 50.94],
  'The Broads': [1.52, 52.69]
};
const WATER_POSITIONS = {
  Windermere: [-2.95, 54.32],
  Ullswater: [-2.87, 54.58],
  'Coniston Water': [-3.07, 54.335],
  Derwentwater: [-3.15, 54.575],
  'Wast Water': [-3.29, 54.44],
  'Kielder Water': [-2.52, 55.18],
  'The Solent': [-1.39, 50.75]
};

// `marginPx` is the space that a label needs around it, which sets the density of its kind.
const STYLES = {
  city: { font: 'FiraSans-SemiBold', sizePx: 26, color: '#2F3D33', marginPx: 8, hasDot: true },
  town: { font: 'FiraSans-Medium', sizePx: 23, color: '#2F3D33', marginPx: 24, hasDot: true },
  village: { font: 'FiraSans-Regular', sizePx: 21, color: '#4C594E', marginPx: 26, hasDot: true },
  nationalPark: { font: 'FiraSans-Italic', sizePx: 27, color: '#386440', marginPx: 2, hasDot: false },
  water: { font: 'FiraSans-Italic', sizePx: 21, color: '#356679', marginPx: 2, hasDot: false }
};

function isSettlementShown({ name, population, isLondonDistrict }, zoom) {
  if (DISTRICT_NAMES.includes(name) || (isLondonDistrict && zoom < MIN_ZOOMS.londonDistricts)) {
    return false;
  }

  return population >= MIN_POPULATIONS[zoom];
}

function getSettlementStyle({ population, isLondonDistrict }, zoom) {
  const minTownPopulation = zoom >= 10 ? 4000 : 25_000;
  if (isLondonDistrict || population < minTownPopulation) {
    return STYLES.village;
  }

  return population < MIN_CITY_POPULATION ? STYLES.town : STYLES.city;
}

function createAreaLabels(positionsByName, style) {
  return Object.entries(positionsByName).map(([text, position]) => ({ text, position, style }));
}

/** Returns the `{ text, position, style }` of each label that `zoom` may show, most important first. */
export function listLabels(settlements, zoom) {
  const settlementLabels = orderBy(settlements, 'population', 'desc')
    .filter(settlement => isSettlementShown(settlement, zoom))
    .map(settlement => ({
      text: settlement.name,
      position: [settlement.lng, settlement.lat],
      style: getSettlementStyle(settlement, zoom)
    }));
  const [priorityLabels, otherLabels] = partition(
    settlementLabels,
    ({ text, style }) => style === STYLES.city && PRIORITY_CITY_NAMES.includes(text)
  );

  return [
    ...priorityLabels,
    ...(zoom >= MIN_ZOOMS.nationalParks ? createAreaLabels(NATIONAL_PARK_POSITIONS, STYLES.nationalPark) : []),
    ...otherLabels,
    ...(zoom >= MIN_ZOOMS.waters ? createAreaLabels(WATER_POSITIONS, STYLES.water) : [])
  ];
}
