import { once } from 'node:events';
import cors from 'cors';
import express from 'express';

import { createNewsRoutes } from './news.mjs';
import { createPhotoRoutes } from './photos.mjs';
import { ACCESS_TOKEN, createTimelineRoutes } from './timeline.mjs';

/**
 * Starts a provider of invented posts: a Mastodon hashtag timeline, an RSS feed and an Atom feed. `env` holds the
 * variables that connect the server to it. Port 0 takes a free port.
 */
export async function startFakeFeedProvider({ port }) {
  const app = express().use(cors(), createTimelineRoutes(), createNewsRoutes(), createPhotoRoutes());
  const server = app.listen(port);

  await once(server, 'listening');

  const url = `http://localhost:${server.address().port}`;
  app.locals.url = url;

  const env = {
    GALLERY_API_URL: url,
    GALLERY_ACCESS_TOKEN: ACCESS_TOKEN,
    NEWS_FEED_A_URL: `${url}/forest-news.rss`,
    NEWS_FEED_B_URL: `${url}/wildlife.atom`
  };

  async function stop() {
    const closed = once(server.close(), 'close');

    server.closeAllConnections();
    await closed;
  }

  return { url, env, stop };
}
