import { Router } from 'express';

import { parseSearchArea } from '../http/searchArea.js';
import { selectAccommodation, selectAccommodationInArea } from './queries.js';

export function createAccommodationRoutes({ pool, responseCache }) {
  const router = Router();

  router.get('/', async (request, response) => {
    const area = parseSearchArea(request.query);

    await responseCache.sendJson(request, response, () =>
      area ? selectAccommodationInArea(pool, area) : selectAccommodation(pool)
    );
  });

  return router;
}
