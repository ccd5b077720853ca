import range from 'lodash/range';

export const WHINLATTER_CAR_PARK = { lat: 54.60947, lng: -3.22883 };

export function buildOpeningRule(overrides) {
  return {
    dayOfWeek: 0,
    opens: '10:00',
    closes: '16:00',
    validFrom: null,
    validTo: null,
    repeatsYearly: false,
    closed: false,
    ...overrides
  };
}

export function buildDailyHours(opens, closes, overrides) {
  return range(7).map(dayOfWeek => buildOpeningRule({ dayOfWeek, opens, closes, ...overrides }));
}

/** Returns a full forest record, as from `GET /forests/{forestId}`. */
export function buildForest(overrides) {
  return {
    id: 'whinlatter',
    name: 'Whinlatter',
    slug: 'whinlatter',
    lat: 54.6093,
    lng: -3.22859,
    carParkLat: WHINLATTER_CAR_PARK.lat,
    carParkLng: WHINLATTER_CAR_PARK.lng,
    region: 'North West',
    address: 'Braithwaite, Cumbria',
    postcode: 'CA12 5TW',
    summary: null,
    openingNote: null,
    parkingNote: null,
    hashtag: null,
    facilities: [],
    thumbnailUrl: null,
    heroImageUrl: null,
    openingHours: [],
    closures: [],
    trailCount: 0,
    downloadSizeBytes: 0,
    updatedAt: '2027-01-01T00:00:00.000Z',
    contentVersion: 'version-1',
    trails: [],
    events: [],
    notices: [],
    files: [],
    ...overrides
  };
}

/** Returns a forest without a car park at `point`, whose id is its name in lower case. */
export function buildForestAt(name, point, overrides) {
  return buildForest({
    id: name.toLowerCase().replaceAll(' ', '-'),
    name,
    ...point,
    carParkLat: null,
    carParkLng: null,
    ...overrides
  });
}

export function buildTrail(overrides) {
  return {
    id: 'beck-loop',
    forestId: 'whinlatter',
    name: 'Beck Loop',
    lengthKm: 5.4,
    grade: 'moderate',
    durationMin: 105,
    description: null,
    surface: null,
    stepFree: null,
    climbMetres: null,
    route: null,
    mapFileUrl: null,
    mapWidthPx: null,
    mapHeightPx: null,
    mapBounds: null,
    fileSizeBytes: null,
    ...overrides
  };
}

export function buildEvent(overrides) {
  return {
    id: 'den-building',
    forestId: 'whinlatter',
    forestName: 'Whinlatter',
    title: 'Den building',
    category: 'family',
    startsAt: '2027-01-16T10:00:00.000Z',
    endsAt: '2027-01-16T12:00:00.000Z',
    description: null,
    priceNote: 'Free',
    bookingUrl: null,
    cancelled: false,
    ...overrides
  };
}

export function buildNotice(overrides) {
  return {
    id: 'storm-damage',
    forestId: 'whinlatter',
    trailId: null,
    severity: 'closed',
    title: 'Storm damage',
    body: null,
    startsAt: '2027-01-01T00:00:00.000Z',
    endsAt: null,
    ...overrides
  };
}

export function buildAccommodation(overrides) {
  return {
    id: 'larch-cabins',
    type: 'cabin',
    name: 'Larch Cabins',
    forestId: null,
    lat: 54.6,
    lng: -3.2,
    bookingUrl: 'https://example.org/larch-cabins',
    ...overrides
  };
}

export function buildPlace(overrides) {
  return {
    name: 'Keswick',
    county: 'Cumbria',
    lat: 54.6013,
    lng: -3.1347,
    kind: 'settlement',
    isFuzzyMatch: false,
    ...overrides
  };
}
