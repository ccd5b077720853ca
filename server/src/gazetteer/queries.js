// GeoNames and Ordnance Survey can place the centre of one town a few kilometres apart.
const MAX_DUPLICATE_DISTANCE_KM = 5;

export const STAGED_COLUMNS = ['kind', 'id', 'name', 'county', 'lat', 'lng', 'population', 'name_key', 'county_key'];

export const CREATE_STAGING_TABLE = `
  CREATE TEMPORARY TABLE staged_places (
    row_index integer GENERATED ALWAYS AS IDENTITY,
    kind text NOT NULL,
    id text COLLATE "C" NOT NULL,
    name text,
    county text,
    lat float8,
    lng float8,
    population integer,
    name_key text,
    county_key text
  ) ON COMMIT DROP`;

export const COPY_TO_STAGING_TABLE = `COPY staged_places (${STAGED_COLUMNS}) FROM STDIN (FORMAT csv)`;

// Of several rows with one id, the last wins.
function selectStagedRows(kind) {
  return `(SELECT DISTINCT ON (id) * FROM staged_places WHERE kind = '${kind}' ORDER BY id, row_index DESC) AS staged`;
}

const UPSERT_SETTLEMENTS = `
  INSERT INTO settlements (id, name, county, lat, lng, population, name_key, county_key)
  SELECT id, name, county, lat, lng, population, name_key, COALESCE(county_key, '')
  FROM ${selectStagedRows('settlement')}
  ON CONFLICT (id) DO UPDATE SET
    name = excluded.name, county = excluded.county, lat = excluded.lat, lng = excluded.lng,
    population = excluded.population, name_key = excluded.name_key, county_key = excluded.county_key`;

// The GeoNames row stays because it has the real population.
const DELETE_DUPLICATE_SETTLEMENTS = `
  DELETE FROM settlements AS duplicate
  USING settlements AS original
  WHERE duplicate.id LIKE 'os:%'
    AND original.id LIKE 'geonames:%'
    AND duplicate.name_key = original.name_key
    AND get_distance_km(duplicate.lat, duplicate.lng, original.lat, original.lng) <= ${MAX_DUPLICATE_DISTANCE_KM}`;

const UPSERT_DISTRICTS = `
  INSERT INTO postcode_districts (outcode, town, lat, lng)
  SELECT id, name, lat, lng FROM ${selectStagedRows('district')}
  ON CONFLICT (outcode) DO UPDATE SET town = excluded.town, lat = excluded.lat, lng = excluded.lng`;

const UPSERT_POSTCODES = `
  INSERT INTO postcodes (postcode, lat, lng)
  SELECT id, lat, lng FROM ${selectStagedRows('postcode')}
  ON CONFLICT (postcode) DO UPDATE SET lat = excluded.lat, lng = excluded.lng
  WHERE (postcodes.lat, postcodes.lng) <> (excluded.lat, excluded.lng)`;

// The mean of a district's postcodes replaces its bundled position, which is only approximate.
const CENTRE_DISTRICTS_ON_POSTCODES = `
  INSERT INTO postcode_districts (outcode, lat, lng)
  SELECT split_part(postcode, ' ', 1) AS outcode, round(avg(lat)::numeric, 4), round(avg(lng)::numeric, 4)
  FROM postcodes
  GROUP BY outcode
  ON CONFLICT (outcode) DO UPDATE SET lat = excluded.lat, lng = excluded.lng`;

const INSERT_EXCLUDED_POSTCODES = `
  INSERT INTO excluded_postcodes (postcode)
  SELECT id FROM ${selectStagedRows('excluded_postcode')}
  WHERE split_part(id, ' ', 1) IN (SELECT outcode FROM postcode_districts)
  ON CONFLICT DO NOTHING`;

// These take row locks only, so searches keep reading the previous rows until the transaction commits.
export const MERGE_STATEMENTS = [
  'ANALYZE staged_places',
  UPSERT_SETTLEMENTS,
  'ANALYZE settlements',
  DELETE_DUPLICATE_SETTLEMENTS,
  UPSERT_DISTRICTS,
  UPSERT_POSTCODES,
  CENTRE_DISTRICTS_ON_POSTCODES,
  INSERT_EXCLUDED_POSTCODES,
  'ANALYZE postcodes, postcode_districts, excluded_postcodes'
];

export const COUNT_PLACES = `
  SELECT
    (SELECT count(*) FROM settlements)::integer AS "settlementCount",
    (SELECT count(*) FROM postcode_districts)::integer AS "districtCount",
    (SELECT count(*) FROM postcodes)::integer AS "postcodeCount"`;
