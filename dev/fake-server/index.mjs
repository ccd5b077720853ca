import { STATUS_CODES } from 'node:http';
import cors from 'cors';
import express from 'express';

import { listAccommodation, listEvents, listForests, listPlaces, summariseForest } from './content.mjs';
import { findMediaFile, readFixture } from './fixtures.mjs';

const DEFAULT_SWITCHES = { delayMs: 0, isUnavailable: false, contentVersion: '1' };

function sendProblem(response, status, detail) {
  response.status(status).type('application/problem+json').json({ title: STATUS_CODES[status], status, detail });
}

function createSwitchRoutes(switches) {
  const router = express.Router();

  router.get('/switches', (request, response) => response.json(switches));

  router.patch('/switches', express.json({ type: '*/*' }), (request, response) => {
    for (const [name, value] of Object.entries(request.body ?? {})) {
      if (typeof value !== typeof DEFAULT_SWITCHES[name]) {
        const example = JSON.stringify(DEFAULT_SWITCHES);

        return sendProblem(response, 400, `Invalid switch ${name} ${JSON.stringify(value)}. Example: ${example}`);
      }
    }

    response.json(Object.assign(switches, request.body));
  });

  router.use((request, response, next) => setTimeout(next, switches.delayMs).unref());

  router.use((request, response, next) =>
    switches.isUnavailable ? sendProblem(response, 503, 'The switch isUnavailable is true.') : next()
  );

  return router;
}

// The real feeds' images are at their provider, so the contract makes these URLs absolute.
function resolveImageUrl(record, request) {
  return { ...record, imageUrl: record.imageUrl && `${request.protocol}://${request.host}${record.imageUrl}` };
}

function createContentRoutes(switches) {
  const router = express.Router();

  router.param('forestId', (request, response, next, forestId) => {
    response.locals.forest = listForests(switches.contentVersion).find(forest => forest.id === forestId);

    return response.locals.forest ? next() : sendProblem(response, 404, `No forest has the id "${forestId}".`);
  });

  router.get('/forests', (request, response) => response.json(listForests().map(summariseForest)));
  router.get('/forests/:forestId', (request, response) => response.json(response.locals.forest));
  router.get('/version/:forestId', (request, response) => response.json({ contentVersion: switches.contentVersion }));
  router.get('/events', (request, response) => response.json(listEvents(request.query)));
  router.get('/accommodation', (request, response) => response.json(listAccommodation(request.query)));
  router.get('/health', (request, response) => response.json({ status: 'ok' }));

  router.get('/places', (request, response) => {
    const searchText = String(request.query.q ?? '');

    if (searchText.length < 2) {
      return sendProblem(response, 400, `Invalid parameter q "${searchText}": must have at least 2 characters.`);
    }

    response.json(listPlaces(searchText));
  });

  router.get('/gallery/:forestId', (request, response) => {
    const photos = readFixture('gallery').filter(photo => photo.forestId === request.params.forestId);

    response.json(photos.map(({ forestId, ...photo }) => resolveImageUrl(photo, request)));
  });

  router.get('/news', (request, response) => {
    const posts = readFixture('news').filter(post => post.feed === request.query.feed);

    if (posts.length === 0) {
      return sendProblem(response, 400, `Invalid parameter feed "${request.query.feed}": must be a or b.`);
    }

    response.json(posts.map(({ feed, ...post }) => resolveImageUrl(post, request)));
  });

  router.get('/media/:fileName', (request, response) => {
    const file = findMediaFile(request.path);

    if (!file) {
      return sendProblem(response, 404, `No media file is named "${request.params.fileName}".`);
    }

    response.sendFile(file.fileName, { root: file.directory });
  });

  return router;
}

/**
 * Creates an Express app that serves every route of server/openapi.yaml from fixtures/. See README.md for its switches.
 */
export function createFakeServer() {
  const switches = { ...DEFAULT_SWITCHES };

  return express()
    .use(cors({ exposedHeaders: ['Content-Range'] }))
    .use(createSwitchRoutes(switches))
    .use(createContentRoutes(switches));
}
