import { once } from 'node:events';
import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { after } from 'node:test';
import { pino } from 'pino';

import { createApp } from '../../src/app.js';
import { parseConfig } from '../../src/config.js';
import { createFeedCache } from '../../src/feeds/feedCache.js';
import { sendValidatedGet } from './contract.js';
import { createTestDatabase } from './database.js';

const START_TIME = '2027-03-01T12:00:00Z';

// A slow machine must not turn a feed's first response into a 503.
const FEED_WAIT_TIMEOUT_MS = 60_000;

/**
 * Creates a database and a media directory that last until the end of the test file.
 */
export async function setUpStorage() {
  const { pool, databaseUrl, dropDatabase } = await createTestDatabase();
  const mediaDirectory = await fs.mkdtemp(path.join(os.tmpdir(), 'spinney-media-'));

  after(async () => {
    await dropDatabase();
    await fs.rm(mediaDirectory, { recursive: true });
  });

  return { pool, databaseUrl, mediaDirectory };
}

/**
 * Starts the API for one test, with empty caches and a clock that is stopped at START_TIME. get() is Supertest's, and
 * also checks the response against openapi.yaml.
 */
export async function startApi(
  testContext,
  { pool, databaseUrl, mediaDirectory },
  environment = {},
  feedTimeouts = {}
) {
  let nowMs = Date.parse(START_TIME);
  const logLines = [];
  const logger = pino({}, { write: line => logLines.push(line) });
  const clock = { now: () => nowMs };
  const feedCache = createFeedCache({ pool, logger, clock, waitTimeoutMs: FEED_WAIT_TIMEOUT_MS, ...feedTimeouts });

  const server = createApp({
    pool,
    config: parseConfig({ DATABASE_URL: databaseUrl, MEDIA_DIRECTORY: mediaDirectory, ...environment }),
    logger,
    clock,
    feedCache
  }).listen(0, '127.0.0.1');

  await once(server, 'listening');
  testContext.after(() => server.close());
  testContext.after(feedCache.waitForRefreshes);

  return {
    server,
    logLines,
    get: url => sendValidatedGet(server, url),
    waitForRefreshes: feedCache.waitForRefreshes,
    advanceClock(durationMs) {
      nowMs += durationMs;
    }
  };
}
