import { Router } from 'express';
import createHttpError from 'http-errors';

import { selectContentVersion, selectForest, selectForests } from './queries.js';

export function createUnknownForestError(forestId) {
  return createHttpError(404, `No forest has the id "${forestId}".`);
}

export function createForestRoutes({ pool, clock, responseCache }) {
  const router = Router();

  async function loadForest(forestId) {
    const forest = await selectForest(pool, forestId, new Date(clock.now()));

    if (!forest) {
      throw createUnknownForestError(forestId);
    }

    return forest;
  }

  router.get('/forests', (request, response) =>
    responseCache.sendJson(request, response, () => selectForests(pool, new Date(clock.now())))
  );

  router.get('/forests/:forestId', (request, response) =>
    responseCache.sendJson(request, response, () => loadForest(request.params.forestId))
  );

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
