import { Router } from 'express';

import { parseSearchArea } from '../http/searchArea.js';
import { selectAccommodation, selectAccommodationInArea } from './queries.js';

export function createAccommodationRoutes({ pool }) {
  const router = Router();

  router.get('/', async (request, response) => {
    const area = parseSearchArea(request.query);

    response.json(area ? await selectAccommodationInArea(pool, area) : await selectAccommodation(pool));
  });

  return router;
}
