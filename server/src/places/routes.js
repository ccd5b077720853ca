import { Router } from 'express';

import { searchPlaces } from './searchPlaces.js';

export function createPlaceRoutes({ pool }) {
  const router = Router();

  router.get('/', async (request, response) => {
    response.json(await searchPlaces(pool, request.query.q));
  });

  return router;
}
