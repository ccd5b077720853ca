import { once } from 'node:events';
import { createServer } from 'node:http';
import { pino } from 'pino';

import { createApp } from './app.js';
import { loadConfig } from './config.js';
import { createPool } from './database/pool.js';
import { createFeedCache } from './feeds/feedCache.js';
import { drainServer } from './http/drainServer.js';

// Their sum stays below the app's request timeout of 10 s.
const CONNECTION_TIMEOUT_MS = 3000;
const STATEMENT_TIMEOUT_MS = 5000;

// Longer than the usual 60 s of a load balancer, which otherwise reuses a connection that is being closed.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;

async function runServer() {
  const config = loadConfig();
  const logger = pino();
  const pool = createPool(config.databaseUrl, {
    connectionTimeoutMs: CONNECTION_TIMEOUT_MS,
    statementTimeoutMs: STATEMENT_TIMEOUT_MS,
    logger
  });
  const feedCache = createFeedCache({ pool, logger });
  const app = createApp({ pool, config, logger, feedCache });
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, app);
  const stopSignal = Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);

  await once(server.listen(config.port), 'listening');
  logger.info({ port: server.address().port }, 'Listening');

  await stopSignal;
  logger.info('Draining');

  await drainServer(server);
  await feedCache.waitForRefreshes();
  await pool.end();
}

try {
  await runServer();
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
