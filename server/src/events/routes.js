import { Router } from 'express';
import createHttpError from 'http-errors';

import { parseSearchArea } from '../http/searchArea.js';
import { selectEvents } from './queries.js';

function parseInstant(name, value) {
  if (value === undefined) {
    return null;
  }

  // The date-time format also admits values that Date cannot represent, such as a leap second.
  if (Number.isNaN(Date.parse(value))) {
    throw createHttpError(400, `Invalid parameter ${name} "${value}": must look like 2027-03-02T09:00:00Z.`);
  }

  return new Date(value);
}

function parsePeriod(query) {
  const from = parseInstant('from', query.from);
  const to = parseInstant('to', query.to);

  if (from && to && to < from) {
    throw createHttpError(400, `Parameter to "${query.to}" is before from "${query.from}".`);
  }

  return { from, to };
}

export function createEventRoutes({ pool, clock }) {
  const router = Router();

  router.get('/', async (request, response) => {
    const { forestId, category, limit, offset } = request.query;
    const { from, to } = parsePeriod(request.query);
    const area = parseSearchArea(request.query);
    const now = new Date(clock.now());

    response.json(await selectEvents(pool, { now, from, to, forestId, category, area, limit, offset }));
  });

  return router;
}
