import express from 'express';

import { createAccommodationRoutes } from './accommodation/routes.js';
import { createEventRoutes } from './events/routes.js';
import { createFeedCache } from './feeds/feedCache.js';
import { createFeedRoutes } from './feeds/routes.js';
import { createForestRoutes } from './forests/routes.js';
import { createHealthRoutes } from './health/routes.js';
import { createMiddleware } from './http/middleware.js';
import { handleError, rejectUnknownRoute } from './http/problems.js';
import { createResponseCache } from './http/responseCache.js';
import { createMediaRoutes } from './media/routes.js';
import { createPlaceRoutes } from './places/routes.js';

/**
 * Builds the API. clock.now() returns the current time in milliseconds since the epoch.
 */
export function createApp({
  pool,
  config,
  logger,
  clock = Date,
  responseCache = createResponseCache({ pool, clock }),
  feedCache = createFeedCache({ pool, logger, clock })
}) {
  const app = express();

  app.set('trust proxy', config.trustedProxyCount);
  app.use(createMiddleware({ config, logger }));

  app.use(createForestRoutes({ pool, clock, responseCache }));
  app.use(createFeedRoutes({ pool, config, feedCache }));
  app.use('/events', createEventRoutes({ pool, clock, responseCache }));
  app.use('/accommodation', createAccommodationRoutes({ pool, responseCache }));
  app.use('/places', createPlaceRoutes({ pool }));
  app.use('/media', createMediaRoutes({ config }));
  app.use('/health', createHealthRoutes({ pool }));

  app.use(rejectUnknownRoute);
  app.use(handleError);

  return app;
}
