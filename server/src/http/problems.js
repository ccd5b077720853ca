import { STATUS_CODES } from 'node:http';
import OpenApiValidator from 'express-openapi-validator';
import createHttpError from 'http-errors';

import { isDatabaseUnavailableError } from '../database/errors.js';

const VALIDATOR_ERROR_TYPES = Object.values(OpenApiValidator.error);
const RETRY_AFTER_SECONDS = 5;

function describeInvalidParameter(error, request) {
  const [{ path, message }] = error.errors;
  const [, location, name] = path.split('/');
  const value = location === 'query' ? request.query[name] : request.openapi?.pathParams[name];

  return value === undefined ? error.message : `Invalid parameter ${name} ${JSON.stringify(value)}: ${message}.`;
}

function getProblem(error, request) {
  if (error instanceof OpenApiValidator.error.BadRequest) {
    return { status: 400, detail: describeInvalidParameter(error, request) };
  }

  // http-errors sets expose on errors whose message is meant for the client.
  if (error.expose || VALIDATOR_ERROR_TYPES.some(errorType => error instanceof errorType)) {
    return { status: error.status, detail: error.message };
  }

  if (isDatabaseUnavailableError(error)) {
    return { status: 503, detail: 'The database is unreachable or did not answer in time.' };
  }

  return { status: 500, detail: 'The request failed unexpectedly.' };
}

export function rejectUnknownRoute() {
  throw createHttpError(404);
}

/**
 * Express error handler that answers with RFC 9457 problem details.
 */
export function handleError(error, request, response, next) {
  if (response.headersSent) {
    return next(error);
  }

  const { status, detail } = getProblem(error, request);

  if (status >= 500) {
    // pino-http logs this property with the request.
    response.err = error;
  }

  if (status === 503) {
    response.set('Retry-After', RETRY_AFTER_SECONDS);
  }

  // A failed media request already carries the file's headers, under which a cache would keep the error for a year.
  response.removeHeader('ETag');
  response.removeHeader('Last-Modified');
  response.set({ ...error.headers, 'Cache-Control': 'no-store' });

  response.status(status).type('application/problem+json').json({ title: STATUS_CODES[status], status, detail });
}
