-- Up Migration

-- Haversine distance on the same mean Earth radius as Turf, which the app uses.
CREATE FUNCTION get_distance_km(lat_a float8, lng_a float8, lat_b float8, lng_b float8) RETURNS float8
LANGUAGE sql IMMUTABLE PARALLEL SAFE AS $$
  SELECT 2 * 6371.0088 * asin(sqrt(LEAST(1,
    sin(radians(lat_b - lat_a) / 2) ^ 2
    + cos(radians(lat_a)) * cos(radians(lat_b)) * sin(radians(lng_b - lng_a) / 2) ^ 2
  )))
$$;

-- The format of JavaScript's Date.toISOString(). PostgreSQL's own JSON format depends on the session's time zone.
CREATE FUNCTION format_instant(instant timestamptz) RETURNS text
LANGUAGE sql STABLE PARALLEL SAFE AS $$
  SELECT to_char(instant AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')
$$;

-- Down Migration

DROP FUNCTION get_distance_km, format_instant;
