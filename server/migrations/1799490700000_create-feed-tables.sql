-- Up Migration

-- One row for each hashtag and each news feed that a visitor has requested.
CREATE TABLE feed_sources (
  id text PRIMARY KEY,
  provider_id text NOT NULL, -- A hash of the provider's URL, because the URL can contain a credential.
  fetched_at timestamptz, -- Null until a refresh succeeds.
  -- While is_refreshing, this is when another instance may take over from one that has crashed.
  next_refresh_at timestamptz NOT NULL,
  is_refreshing boolean NOT NULL,
  failure_count integer NOT NULL DEFAULT 0,
  rate_limited_until timestamptz -- Suspends every source with this provider_id.
);

CREATE INDEX feed_sources_rate_limit_index ON feed_sources (provider_id, rate_limited_until);

CREATE TABLE feed_posts (
  source_id text NOT NULL REFERENCES feed_sources ON DELETE CASCADE,
  position integer NOT NULL, -- 0 is the newest post.
  body json NOT NULL, -- A GalleryPhoto or SocialPost of openapi.yaml.
  block_targets text[] NOT NULL, -- The values of feed_blocks.target that hide this post.
  PRIMARY KEY (source_id, position)
);

-- Entered by editors. Unlike the two tables above, it is not a cache.
CREATE TABLE feed_blocks (
  target text PRIMARY KEY CHECK (target ~ '^(@|https?://)'),
  created_at timestamptz NOT NULL DEFAULT now()
);

-- Down Migration

DROP TABLE feed_blocks, feed_posts, feed_sources;
