import { Router } from 'express';

import { parseSearchArea } from '../http/searchArea.js';
import { parsePeriod } from './period.js';
import { selectEvents } from './queries.js';

export function createEventRoutes({ pool, clock, responseCache }) {
  const router = Router();

  router.get('/', async (request, response) => {
    const { forestId, category, limit, offset } = request.query;
    const { from, to } = parsePeriod(request.query);
    const area = parseSearchArea(request.query);
    const now = new Date(clock.now());

    await responseCache.sendJson(request, response, () =>
      selectEvents(pool, { now, from, to, forestId, category, area, limit, offset })
    );
  });

  return router;
}
