-- Up Migration

-- A column named after a CSV column holds the editor's value. The importer derives the others.

CREATE DOMAIN content_id AS text COLLATE "C" CHECK (VALUE ~ '^[A-Za-z0-9][A-Za-z0-9_-]{0,99}$');
CREATE DOMAIN latitude AS double precision CHECK (VALUE BETWEEN -90 AND 90);
CREATE DOMAIN longitude AS double precision CHECK (VALUE BETWEEN -180 AND 180);
CREATE DOMAIN http_url AS text CHECK (VALUE ~ '^https?://');
CREATE DOMAIN non_empty_text AS text CHECK (VALUE <> '');

-- Incremented in the transaction of every import that changes a record. API instances key their caches on it.
CREATE TABLE content_revision (
  is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
  revision integer NOT NULL DEFAULT 0
);

INSERT INTO content_revision DEFAULT VALUES;

-- The files in MEDIA_DIRECTORY/public. Rows are never deleted, because a download in progress may need the file.
CREATE TABLE media_files (
  sha256 text PRIMARY KEY CHECK (sha256 ~ '^[0-9a-f]{64}$'),
  extension text NOT NULL CHECK (extension IN ('jpg', 'png')),
  size_bytes integer NOT NULL CHECK (size_bytes > 0),
  width_px integer NOT NULL CHECK (width_px > 0),
  height_px integer NOT NULL CHECK (height_px > 0),
  url text NOT NULL GENERATED ALWAYS AS ('/media/' || left(sha256, 32) || '.' || extension) STORED
);

CREATE TABLE forests (
  id content_id PRIMARY KEY,
  name non_empty_text NOT NULL,
  slug non_empty_text NOT NULL,
  lat latitude NOT NULL,
  lng longitude NOT NULL,
  car_park_lat latitude,
  car_park_lng longitude,
  region non_empty_text,
  address non_empty_text,
  postcode non_empty_text,
  summary non_empty_text,
  opening_note non_empty_text,
  parking_note non_empty_text,
  facilities text[] NOT NULL DEFAULT '{}' CHECK (
    facilities <@ '{parking,toilets,cafe,play_area,cycle_hire,dog_friendly,accessible_paths}'
  ),
  hashtag text CHECK (hashtag ~ '^[^#\s]+$'),
  hero_image text, -- File name in MEDIA_DIRECTORY/originals.
  hero_sha256 text REFERENCES media_files,
  thumbnail_sha256 text REFERENCES media_files,
  -- A hash of the forest with its opening rules, trails, events and notices.
  content_version text NOT NULL DEFAULT '0',
  updated_at timestamptz NOT NULL DEFAULT now(),
  CONSTRAINT forests_car_park_complete CHECK (num_nulls(car_park_lat, car_park_lng) IN (0, 2))
);

-- Finds the forests near a point without reading their long text columns.
CREATE INDEX forests_position_index ON forests (lat, lng) INCLUDE (id);

CREATE TABLE opening_rules (
  forest_id content_id NOT NULL REFERENCES forests DEFERRABLE,
  day_of_week smallint NOT NULL CHECK (day_of_week BETWEEN 0 AND 6), -- 0 is Sunday.
  opens text CHECK (opens ~ '^(([01]\d|2[0-3]):[0-5]\d|dawn)$'),
  closes text CHECK (closes ~ '^(([01]\d|2[0-3]):[0-5]\d|24:00|dusk)$'),
  valid_from date,
  valid_to date,
  repeats_yearly boolean NOT NULL DEFAULT false,
  closed boolean NOT NULL DEFAULT false,
  CONSTRAINT opening_rules_times_match_closed CHECK (num_nulls(opens, closes) = CASE WHEN closed THEN 2 ELSE 0 END),
  CONSTRAINT opening_rules_dates_ordered CHECK (valid_from <= valid_to),
  CONSTRAINT opening_rules_yearly_bounded CHECK (NOT repeats_yearly OR num_nulls(valid_from, valid_to) = 0)
);

CREATE UNIQUE INDEX opening_rules_key ON opening_rules (
  forest_id, day_of_week, COALESCE(valid_from, '-infinity'), COALESCE(valid_to, 'infinity'), repeats_yearly
);

CREATE TABLE trails (
  id content_id PRIMARY KEY,
  forest_id content_id NOT NULL REFERENCES forests DEFERRABLE,
  name non_empty_text NOT NULL,
  grade text NOT NULL CHECK (grade IN ('easy', 'moderate', 'strenuous')),
  length_km double precision CHECK (length_km > 0), -- Overrides route_length_km.
  duration_min integer CHECK (duration_min > 0), -- Overrides estimated_duration_min.
  description non_empty_text,
  surface non_empty_text,
  step_free boolean,
  map_file text, -- File name in MEDIA_DIRECTORY/originals.
  map_north latitude,
  map_south latitude,
  map_east longitude,
  map_west longitude,
  gpx_file text, -- File name in MEDIA_DIRECTORY/originals.
  map_sha256 text REFERENCES media_files,
  route jsonb CHECK (jsonb_array_length(route) >= 2), -- [[lng, lat] or [lng, lat, elevation in metres], ...]
  route_length_km double precision CHECK (route_length_km > 0),
  climb_metres integer CHECK (climb_metres >= 0),
  estimated_duration_min integer CHECK (estimated_duration_min > 0),
  UNIQUE (forest_id, id),
  CONSTRAINT trails_length_known CHECK (num_nonnulls(length_km, route_length_km) > 0),
  CONSTRAINT trails_duration_known CHECK (num_nonnulls(duration_min, estimated_duration_min) > 0),
  CONSTRAINT trails_bounds_complete CHECK (num_nulls(map_north, map_south, map_east, map_west) IN (0, 4)),
  CONSTRAINT trails_bounds_ordered CHECK (map_north > map_south AND map_east > map_west)
);

CREATE TABLE events (
  id content_id PRIMARY KEY,
  forest_id content_id NOT NULL REFERENCES forests DEFERRABLE,
  title non_empty_text NOT NULL,
  category text NOT NULL CHECK (category IN ('family', 'walk', 'run', 'cycling', 'music', 'nature', 'other')),
  starts_at timestamptz NOT NULL,
  ends_at timestamptz NOT NULL,
  description non_empty_text,
  price_note non_empty_text,
  booking_url http_url,
  cancelled boolean NOT NULL DEFAULT false,
  CONSTRAINT events_times_ordered CHECK (starts_at < ends_at)
);

CREATE INDEX events_forest_id_starts_at_index ON events (forest_id, starts_at, id);
CREATE INDEX events_starts_at_index ON events (starts_at, id, ends_at);
CREATE INDEX events_ends_at_index ON events (ends_at);

CREATE TABLE accommodation (
  id content_id PRIMARY KEY,
  type text NOT NULL CHECK (type IN ('cabin', 'camping')),
  name non_empty_text NOT NULL,
  lat latitude NOT NULL,
  lng longitude NOT NULL,
  booking_url http_url NOT NULL,
  forest_id content_id REFERENCES forests DEFERRABLE
);

CREATE INDEX accommodation_forest_id_index ON accommodation (forest_id);
CREATE INDEX accommodation_position_index ON accommodation (lat, lng);

CREATE TABLE notices (
  id content_id PRIMARY KEY,
  forest_id content_id NOT NULL REFERENCES forests DEFERRABLE,
  severity text NOT NULL CHECK (severity IN ('info', 'warning', 'closed')),
  title non_empty_text NOT NULL,
  starts_at timestamptz NOT NULL,
  ends_at timestamptz, -- Null means until further notice.
  body non_empty_text,
  trail_id content_id,
  FOREIGN KEY (forest_id, trail_id) REFERENCES trails (forest_id, id) DEFERRABLE,
  CONSTRAINT notices_times_ordered CHECK (starts_at < ends_at)
);

CREATE INDEX notices_forest_id_trail_id_index ON notices (forest_id, trail_id);

CREATE TABLE trees (
  id content_id PRIMARY KEY,
  common_name non_empty_text NOT NULL,
  latin_name non_empty_text NOT NULL,
  leaf_type text NOT NULL CHECK (leaf_type IN ('needle', 'broad')),
  facts non_empty_text NOT NULL,
  -- { trait column: [typical value, ...variants] }
  traits jsonb NOT NULL DEFAULT '{}' CHECK (jsonb_typeof(traits) = 'object'),
  hazard non_empty_text,
  is_native boolean NOT NULL DEFAULT false,
  identification_hint non_empty_text,
  similar_species text[] NOT NULL DEFAULT '{}'
);

-- Down Migration

DROP TABLE trees, notices, accommodation, events, trails, opening_rules, forests, media_files, content_revision;
DROP DOMAIN content_id, latitude, longitude, http_url, non_empty_text;
