import assert from 'node:assert/strict';
import { beforeEach, describe, it } from 'node:test';
import express from 'express';
import OpenApiValidator from 'express-openapi-validator';
import supertest from 'supertest';

import { CONTRACT_PATH } from '../../src/http/middleware.js';
import { setUpStorage, startApi } from '../helpers/api.js';

const storage = await setUpStorage();
let api;

beforeEach(async testContext => {
  api = await startApi(testContext, storage);
});

function failQueries(testContext) {
  testContext.mock.method(storage.pool, 'query', () => Promise.reject(new Error('internal message')));
}

describe('errors', () => {
  it('answers an unknown path with 404 problem details', async () => {
    await supertest(api.server)
      .get('/woods')
      .expect('Content-Type', 'application/problem+json; charset=utf-8')
      .expect(404, { title: 'Not Found', status: 404, detail: 'not found' });
  });

  it('answers a write with 405', async () => {
    await supertest(api.server).post('/forests').expect(405).expect('Allow', 'GET');
  });

  it('names an unknown query parameter', async () => {
    await api.get('/events?forest=dalby').expect(400, /Unknown query parameter 'forest'/);
  });

  it('does not reveal the message of an unexpected error', async testContext => {
    failQueries(testContext);

    await api
      .get('/events')
      .expect(500, { title: 'Internal Server Error', status: 500, detail: 'The request failed unexpectedly.' });
  });
});

describe('the request log', () => {
  it('has the method and path, but no query string, header or address', async () => {
    await api.get('/accommodation?lat=54.28&lng=-0.69');

    assert.deepEqual(JSON.parse(api.logLines[0]).req, { method: 'GET', path: '/accommodation' });
  });

  it('omits the value of a rejected parameter', async () => {
    await api.get('/places?q=IP270AF&q=IP270AF').expect(400);

    assert.doesNotMatch(api.logLines[0], /IP270AF/);
  });

  it('has the message of an unexpected error', async testContext => {
    failQueries(testContext);

    await api.get('/events');

    assert.equal(JSON.parse(api.logLines[0]).err.message, 'internal message');
  });
});

describe('openapi.yaml', () => {
  it('is a valid OpenAPI document', async () => {
    const app = express()
      .use(OpenApiValidator.middleware({ apiSpec: CONTRACT_PATH, validateApiSpec: true }))
      .use((request, response) => response.end());

    await supertest(app).get('/health').expect(200);
  });
});
