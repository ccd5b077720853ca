import path from 'node:path';
import express from 'express';
import createHttpError from 'http-errors';

import { getPublicDirectory } from '../content/mediaStore.js';

function setCacheHeaders(response, filePath) {
  response.set({
    'Cache-Control': 'public, max-age=31536000, immutable',
    // The file's name is its hash. The default ETag has the modification time, which differs between copies.
    ETag: `"${path.parse(filePath).name}"`
  });
}

export function createMediaRoutes({ config }) {
  const router = express.Router();

  router.use(express.static(getPublicDirectory(config.mediaDirectory), { setHeaders: setCacheHeaders }));

  router.get('/:fileName', request => {
    throw createHttpError(404, `No media file is named "${request.params.fileName}".`);
  });

  return router;
}
