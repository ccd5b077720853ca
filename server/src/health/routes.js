import { Router } from 'express';

import { selectContentRevision } from '../database/contentRevision.js';

export function createHealthRoutes({ pool }) {
  const router = Router();

  router.get('/', async (request, response) => {
    // Unlike SELECT 1, this also fails on a database that was never migrated.
    await selectContentRevision(pool);

    response.json({ status: 'ok' });
  });

  return router;
}
