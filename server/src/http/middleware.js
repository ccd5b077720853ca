import path from 'node:path';
import compression from 'compression';
import cors from 'cors';
import OpenApiValidator from 'express-openapi-validator';
import { rateLimit } from 'express-rate-limit';
import helmet from 'helmet';
import createHttpError from 'http-errors';
import { pinoHttp } from 'pino-http';

import { SERVER_DIRECTORY } from '../config.js';

export const CONTRACT_PATH = path.join(SERVER_DIRECTORY, 'openapi.yaml');

const RATE_LIMIT_WINDOW_MS = 60_000;

function createRequestLogger(logger) {
  return pinoHttp({
    logger,
    customLogLevel: (request, response) => (response.statusCode >= 500 ? 'error' : 'info'),
    serializers: {
      // The query string, headers and address would reveal where a visitor is and what they search for.
      req: request => ({ method: request.method, path: request.url.split('?')[0] }),
      res: response => ({ status: response.statusCode })
    }
  });
}

function createRateLimiter(limitPerMinute) {
  return rateLimit({
    windowMs: RATE_LIMIT_WINDOW_MS,
    limit: limitPerMinute,
    standardHeaders: 'draft-7',
    legacyHeaders: false,
    skip: request => request.path === '/health',
    handler: (request, response, next) =>
      next(createHttpError(429, `This address sent more than ${limitPerMinute} requests in one minute.`))
  });
}

// A phone's HTTP cache may store a response, but has to revalidate its ETag before each use.
function requireRevalidation(request, response, next) {
  response.set('Cache-Control', 'no-cache');
  next();
}

/**
 * Returns the middleware that precedes every route. The validator rejects whatever openapi.yaml does not describe.
 */
export function createMiddleware({ config, logger }) {
  const isCorsEnabled = config.corsOrigins.length > 0;

  return [
    createRequestLogger(logger),
    helmet({ crossOriginResourcePolicy: { policy: isCorsEnabled ? 'cross-origin' : 'same-origin' } }),
    cors({
      origin: isCorsEnabled && config.corsOrigins,
      methods: ['GET', 'HEAD'],
      exposedHeaders: ['Accept-Ranges', 'Content-Range', 'ETag', 'Retry-After']
    }),
    createRateLimiter(config.rateLimitPerMinute),
    compression(),
    requireRevalidation,
    // A test validates the document itself, which would otherwise slow every start.
    OpenApiValidator.middleware({ apiSpec: CONTRACT_PATH, validateApiSpec: false, fileUploader: false })
  ];
}
