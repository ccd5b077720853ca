import { Router } from 'express';
import createHttpError from 'http-errors';

import { createUnknownForestError } from '../forests/routes.js';
import { selectForestHashtag } from './queries.js';
import { getGallerySource, getNewsSource } from './sources.js';

export function createFeedRoutes({ pool, config, feedCache }) {
  const router = Router();

  async function loadPosts(source) {
    // An unconfigured source is not a 503, for which the app would ask the visitor to find a connection.
    const posts = source ? await feedCache.getPosts(source) : [];

    if (!posts) {
      throw createHttpError(503, 'The provider is unavailable and no posts are cached.', { expose: true });
    }

    return posts;
  }

  router.get('/gallery/:forestId', async (request, response) => {
    const { forestId } = request.params;
    const forest = await selectForestHashtag(pool, forestId);

    if (!forest) {
      throw createUnknownForestError(forestId);
    }

    response.json(await loadPosts(getGallerySource(config, forest.hashtag)));
  });

  router.get('/news', async (request, response) => {
    response.json(await loadPosts(getNewsSource(config, request.query.feed)));
  });

  return router;
}
