import { Router } from 'express';
import createHttpError from 'http-errors';

import { selectContentVersion, selectForest, selectForests } from './queries.js';
import { createResponseCache, sendBody } from './responseCache.js';

export function createUnknownForestError(forestId) {
  return createHttpError(404, `No forest has the id "${forestId}".`);
}

export function createForestRoutes({ pool, clock }) {
  const router = Router();
  const cache = createResponseCache({ pool, clock });

  async function loadForest(forestId) {
    const forest = await selectForest(pool, forestId, new Date(clock.now()));

    if (!forest) {
      throw createUnknownForestError(forestId);
    }

    return forest;
  }

  router.get('/forests', async (request, response) => {
    const body = await cache.getBody('forests', () => selectForests(pool, new Date(clock.now())));

    sendBody(request, response, body);
  });

  router.get('/forests/:forestId', async (request, response) => {
    const { forestId } = request.params;
    const body = await cache.getBody(`forests/${forestId}`, () => loadForest(forestId));

    sendBody(request, response, body);
  });

  router.get('/version/:forestId', async (request, response) => {
    const { forestId } = request.params;
    const contentVersion = await selectContentVersion(pool, forestId);

    if (!contentVersion) {
      throw createUnknownForestError(forestId);
    }

    response.json({ contentVersion });
  });

  return router;
}
