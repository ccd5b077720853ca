import { buildAllWordsQuery, buildAnyWordQuery } from './searchKey.js';

const MAX_RESULT_COUNT = 10;

// Enough for two swapped letters. Shared trigrams alone would offer Cardington for Cardiff.
const MAX_EDIT_DISTANCE = 2;

const SETTLEMENT_COLUMNS = `name, county, lat, lng, 'settlement' AS kind`;
const DISTRICT_COLUMNS = `outcode AS name, town AS county, lat, lng, 'district' AS kind, false AS "isFuzzyMatch"`;

/**
 * Returns exact names, then names that start with searchKey or have it as whole words ("hull"), then other matches.
 */
export async function selectSettlements(pool, searchKey) {
  const { rows } = await pool.query(
    `SELECT ${SETTLEMENT_COLUMNS}, false AS "isFuzzyMatch"
     FROM settlements
     WHERE search_vector @@ $2::tsquery
     ORDER BY
       name_key = $1 DESC,
       starts_with(name_key, $1) OR strpos(' ' || name_key || ' ', ' ' || $1 || ' ') > 0 DESC,
       population DESC, name, id
     LIMIT ${MAX_RESULT_COUNT}`,
    [searchKey, buildAllWordsQuery(searchKey)]
  );

  return rows;
}

/**
 * Returns settlements whose name, or whose leading words ("newcastel"), are a likely correction of searchKey.
 */
export async function selectSimilarSettlements(pool, searchKey) {
  const { rows } = await pool.query(
    `SELECT ${SETTLEMENT_COLUMNS}, true AS "isFuzzyMatch"
     FROM find_similar_settlements($1),
       array_to_string((string_to_array(name_key, ' '))[1:$2], ' ') AS leading_words,
       LEAST(levenshtein(name_key, $1), levenshtein(leading_words, $1)) AS edit_distance
     WHERE edit_distance <= ${MAX_EDIT_DISTANCE}
     ORDER BY edit_distance, population DESC, name, id
     LIMIT ${MAX_RESULT_COUNT}`,
    [searchKey, searchKey.split(' ').length]
  );

  return rows;
}

/**
 * Returns settlements whose whole name is some of the words of searchKey ("reading berkshire", "central london").
 */
export async function selectSettlementsInText(pool, searchKey) {
  const { rows } = await pool.query(
    `SELECT ${SETTLEMENT_COLUMNS}, true AS "isFuzzyMatch"
     FROM settlements, strpos(' ' || $1 || ' ', ' ' || name_key || ' ') AS name_position
     WHERE search_vector @@ $2::tsquery AND name_position > 0
     ORDER BY name_position, length(name_key) DESC, population DESC, id
     LIMIT ${MAX_RESULT_COUNT}`,
    [searchKey, buildAnyWordQuery(searchKey)]
  );

  return rows;
}

export async function selectPostcode(pool, postcode) {
  const { rows } = await pool.query(
    `SELECT postcode AS name, town AS county, postcodes.lat, postcodes.lng, 'postcode' AS kind, false AS "isFuzzyMatch"
     FROM postcodes
     LEFT JOIN postcode_districts ON outcode = split_part(postcode, ' ', 1)
     WHERE postcode = $1`,
    [postcode]
  );

  return rows;
}

export async function isPostcodeExcluded(pool, postcode) {
  const { rowCount } = await pool.query('SELECT FROM excluded_postcodes WHERE postcode = $1', [postcode]);

  return rowCount > 0;
}

/**
 * Returns the most specific of outcodes that is known, as an array of at most one place.
 */
export async function selectDistrict(pool, outcodes) {
  const { rows } = await pool.query(
    `SELECT ${DISTRICT_COLUMNS} FROM postcode_districts WHERE outcode = ANY ($1) ORDER BY length(outcode) DESC LIMIT 1`,
    [outcodes]
  );

  return rows;
}

export async function selectDistrictsByPrefix(pool, outcodePrefix) {
  const { rows } = await pool.query(
    `SELECT ${DISTRICT_COLUMNS}
     FROM postcode_districts
     WHERE outcode LIKE $1 || '%'
     ORDER BY outcode
     LIMIT ${MAX_RESULT_COUNT}`,
    [outcodePrefix]
  );

  return rows;
}
