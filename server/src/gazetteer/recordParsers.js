import OsGridRef from 'geodesy/osgridref.js';
import { toNormalised as normalisePostcode } from 'postcode';

import { getSearchKey } from '../places/searchKey.js';

// Each parser turns the fields of one CSV row into a row of staged_places, or null for a row that is not needed.

const CODE_POINT_COLUMN_COUNT = 10;
const OPEN_NAMES_COLUMN_COUNT = 34;
const OPEN_NAMES_COLUMN_INDEXES = { district: 21, county: 24, country: 29 };

// The data files have no header, but each download includes its column names as a separate CSV file.
const HEADER_FIRST_FIELD_PATTERN = /^(pc|postcode|id)$/i;

const ENGLAND_IDENTIFIERS = new Set(['E92000001', 'England']);
const OTHER_COUNTRY_IDENTIFIERS = new Set(['S92000003', 'Scotland', 'W92000004', 'Wales']);

// About 1 m. The datum conversion itself is accurate to about 5 m.
const COORDINATE_DECIMALS = 5;

// OS Open Names has no populations, and GeoNames has 0 where it is unknown. These values only order search results.
const DEFAULT_POPULATION = 300;
const NOMINAL_POPULATIONS = new Map([
  ['City', 50_000],
  ['Town', 5000],
  ['Hamlet', 50],
  ['Other Settlement', 50]
]);

function isEngland(country) {
  if (!ENGLAND_IDENTIFIERS.has(country) && !OTHER_COUNTRY_IDENTIFIERS.has(country)) {
    const identifiers = [...ENGLAND_IDENTIFIERS, ...OTHER_COUNTRY_IDENTIFIERS];

    throw new Error(`country "${country}" is not one of ${identifiers.join(', ')}`);
  }

  return ENGLAND_IDENTIFIERS.has(country);
}

/**
 * Converts National Grid metres to WGS84. Returns null for 0,0, by which Ordnance Survey means "no position".
 */
function parseGridPosition(easting, northing) {
  if (![easting, northing].every(metres => /^\d+(\.\d{1,2})?$/.test(metres))) {
    throw new Error(`easting "${easting}" and northing "${northing}" must be in metres, such as 337621`);
  }

  if (Number(easting) === 0 && Number(northing) === 0) {
    return null;
  }

  const { lat, lon } = new OsGridRef(easting, northing).toLatLon();

  return { lat: lat.toFixed(COORDINATE_DECIMALS), lng: lon.toFixed(COORDINATE_DECIMALS) };
}

function buildSettlement({ id, name, county, position, population }) {
  if (`${name}${county}`.includes('\uFFFD')) {
    throw new Error(`"${name}, ${county}" is not UTF-8 text`);
  }

  return {
    kind: 'settlement',
    id,
    name,
    county,
    ...position,
    population: population || DEFAULT_POPULATION,
    name_key: getSearchKey(name),
    county_key: getSearchKey(county)
  };
}

function buildPostcode({ text, easting, northing, country }) {
  const position = parseGridPosition(easting, northing);

  if (!position || !country) {
    return null;
  }

  const postcode = normalisePostcode(text);

  if (!postcode) {
    throw new Error(`"${text}" is not a postcode`);
  }

  return { kind: isEngland(country) ? 'postcode' : 'excluded_postcode', id: postcode, ...position };
}

function parseCodePointRecord([text, , easting, northing, country]) {
  return buildPostcode({ text, easting, northing, country });
}

function parseOpenNamesRecord(fields) {
  const [id, , name, , , , type, localType, easting, northing] = fields;
  const country = fields[OPEN_NAMES_COLUMN_INDEXES.country];

  if (localType === 'Postcode') {
    return buildPostcode({ text: name, easting, northing, country });
  }

  if (type !== 'populatedPlace' || !country || !isEngland(country)) {
    return null;
  }

  if (!id || !getSearchKey(name)) {
    throw new Error(`ID "${id}" and NAME1 "${name}" must both have letters or digits`);
  }

  const position = parseGridPosition(easting, northing);
  // A metropolitan district belongs to no county.
  const county = fields[OPEN_NAMES_COLUMN_INDEXES.county] || fields[OPEN_NAMES_COLUMN_INDEXES.district];
  const population = NOMINAL_POPULATIONS.get(localType);

  return position && buildSettlement({ id: `os:${id}`, name, county, position, population });
}

export function parseOrdnanceSurveyRecord(fields) {
  if (fields.length !== CODE_POINT_COLUMN_COUNT && fields.length !== OPEN_NAMES_COLUMN_COUNT) {
    throw new Error(
      `expected ${CODE_POINT_COLUMN_COUNT} comma-separated columns (Code-Point Open) or ` +
        `${OPEN_NAMES_COLUMN_COUNT} (OS Open Names), found ${fields.length}; use the file as downloaded`
    );
  }

  if (HEADER_FIRST_FIELD_PATTERN.test(fields[0])) {
    return null;
  }

  return fields.length === CODE_POINT_COLUMN_COUNT ? parseCodePointRecord(fields) : parseOpenNamesRecord(fields);
}

export function parseBundledSettlement([geonameId, name, county, lat, lng, population]) {
  const id = `geonames:${geonameId}`;

  return buildSettlement({ id, name, county, position: { lat, lng }, population: Number(population) });
}

export function parseBundledDistrict([outcode, lat, lng, town]) {
  return { kind: 'district', id: outcode, name: town, lat, lng };
}
