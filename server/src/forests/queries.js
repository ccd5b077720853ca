import { EVENT_COLUMNS } from '../events/queries.js';

// Each response comes from one statement, and therefore from one snapshot: an import shows whole or not at all.
// In every fragment below, $1 is the current time and "forest" is the row of the outer query.

const EVENT_WINDOW_DAYS = 60;

function buildJsonArray(subquery) {
  return `array_to_json(ARRAY(SELECT item FROM (${subquery}) AS item))`;
}

const OPENING_RULES = `
  SELECT day_of_week AS "dayOfWeek", opens, closes, valid_from AS "validFrom", valid_to AS "validTo",
    repeats_yearly AS "repeatsYearly", closed
  FROM opening_rules
  WHERE forest_id = forest.id
  ORDER BY valid_from NULLS FIRST, valid_to, repeats_yearly, day_of_week`;

const CLOSURES = `
  SELECT title, format_instant(starts_at) AS "startsAt", format_instant(ends_at) AS "endsAt"
  FROM notices
  WHERE forest_id = forest.id AND trail_id IS NULL AND severity = 'closed' AND (ends_at IS NULL OR ends_at > $1)
  ORDER BY starts_at, id`;

const NOTICES = `
  SELECT id, forest_id AS "forestId", trail_id AS "trailId", severity, title, body,
    format_instant(starts_at) AS "startsAt", format_instant(ends_at) AS "endsAt"
  FROM notices
  WHERE forest_id = forest.id AND (ends_at IS NULL OR ends_at > $1)
  ORDER BY starts_at, id`;

const EVENTS = `
  SELECT ${EVENT_COLUMNS}
  FROM events AS event
  WHERE event.forest_id = forest.id
    AND event.ends_at >= $1
    AND event.starts_at < $1::timestamptz + interval '24 hours' * ${EVENT_WINDOW_DAYS}
  ORDER BY event.starts_at, event.id`;

const TRAILS = `
  SELECT id, forest_id AS "forestId", name, grade, description, surface, route,
    COALESCE(length_km, route_length_km) AS "lengthKm",
    COALESCE(duration_min, estimated_duration_min) AS "durationMin",
    step_free AS "stepFree",
    climb_metres AS "climbMetres",
    map.url AS "mapFileUrl",
    map.width_px AS "mapWidthPx",
    map.height_px AS "mapHeightPx",
    map.size_bytes AS "fileSizeBytes",
    CASE WHEN map_north IS NOT NULL
      THEN json_build_object('n', map_north, 's', map_south, 'e', map_east, 'w', map_west)
    END AS "mapBounds"
  FROM trails
  LEFT JOIN media_files AS map ON map.sha256 = map_sha256
  WHERE forest_id = forest.id
  ORDER BY "lengthKm", id`;

const FILES_BY_FOREST = `
  (
    SELECT id AS forest_id, hero_sha256 AS sha256 FROM forests
    UNION SELECT id, thumbnail_sha256 FROM forests
    UNION SELECT forest_id, map_sha256 FROM trails
  ) AS forest_files
  JOIN media_files USING (sha256)`;

const FILES = `
  SELECT url, size_bytes AS "sizeBytes", sha256
  FROM ${FILES_BY_FOREST}
  WHERE forest_id = forest.id
  ORDER BY size_bytes, sha256`;

const SUMMARY_COLUMNS = `
  forest.id, name, slug, lat, lng, car_park_lat AS "carParkLat", car_park_lng AS "carParkLng", region, address,
  thumbnail.url AS "thumbnailUrl",
  hero.url AS "heroImageUrl",
  COALESCE(trail_counts.trail_count, 0)::integer AS "trailCount",
  COALESCE(download_sizes.size_bytes, 0)::integer AS "downloadSizeBytes",
  facilities,
  ${buildJsonArray(OPENING_RULES)} AS "openingHours",
  ${buildJsonArray(CLOSURES)} AS closures`;

const SUMMARY_TABLES = `
  forests AS forest
  LEFT JOIN media_files AS thumbnail ON thumbnail.sha256 = thumbnail_sha256
  LEFT JOIN media_files AS hero ON hero.sha256 = hero_sha256
  LEFT JOIN (
    SELECT forest_id, count(*) AS trail_count FROM trails GROUP BY forest_id
  ) AS trail_counts ON trail_counts.forest_id = forest.id
  LEFT JOIN (
    SELECT forest_id, sum(size_bytes) AS size_bytes FROM ${FILES_BY_FOREST} GROUP BY forest_id
  ) AS download_sizes ON download_sizes.forest_id = forest.id`;

export const FOREST_LIST_QUERY = `SELECT ${SUMMARY_COLUMNS} FROM ${SUMMARY_TABLES} ORDER BY name, forest.id`;

export const FOREST_QUERY = `
  SELECT ${SUMMARY_COLUMNS},
    postcode, summary, opening_note AS "openingNote", parking_note AS "parkingNote", hashtag,
    format_instant(updated_at) AS "updatedAt",
    content_version AS "contentVersion",
    ${buildJsonArray(TRAILS)} AS trails,
    ${buildJsonArray(EVENTS)} AS events,
    ${buildJsonArray(NOTICES)} AS notices,
    ${buildJsonArray(FILES)} AS files
  FROM ${SUMMARY_TABLES}
  WHERE forest.id = $2`;

export async function selectForests(pool, now) {
  const { rows } = await pool.query(FOREST_LIST_QUERY, [now]);

  return rows;
}

export async function selectForest(pool, forestId, now) {
  const { rows } = await pool.query({ name: 'selectForest', text: FOREST_QUERY, values: [now, forestId] });

  return rows[0];
}

export async function selectContentVersion(pool, forestId) {
  const { rows } = await pool.query({
    name: 'selectContentVersion',
    text: 'SELECT content_version FROM forests WHERE id = $1',
    values: [forestId]
  });

  return rows[0]?.content_version;
}
