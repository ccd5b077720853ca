import assert from 'node:assert/strict';
import fs from 'node:fs';
import Ajv from 'ajv';
import addFormats from 'ajv-formats';
import { load as parseYaml } from 'js-yaml';
import supertest from 'supertest';

import { CONTRACT_PATH } from '../../src/http/middleware.js';

// The validator middleware sees only objects passed to response.json(), so this checks the bytes that were sent.

export const contract = parseYaml(fs.readFileSync(CONTRACT_PATH, 'utf8'));

const ajv = addFormats(new Ajv({ strict: false })).addSchema(contract, 'contract');

function escapePointerSegment(segment) {
  return encodeURIComponent(segment.replaceAll('/', '~1'));
}

function findRoute(pathname) {
  return Object.keys(contract.paths).find(route => new RegExp(`^${route.replace(/{\w+}/, '[^/]+')}$`).test(pathname));
}

function assertMatchesContract(response) {
  const route = findRoute(response.req.path.split('?')[0]);
  assert.ok(route, `openapi.yaml has no route for ${response.req.path}`);

  const { responses } = contract.paths[route].get;
  const statusKey = response.status >= 400 && !responses[response.status] ? 'default' : response.status;
  assert.ok(responses[statusKey], `openapi.yaml has no status ${response.status} for ${route}`);

  if (response.status === 304 || (response.ok && response.type.startsWith('image/'))) {
    return;
  }

  const pointer = responses[statusKey].$ref ?? `#/paths/${escapePointerSegment(route)}/get/responses/${statusKey}`;
  const validate = ajv.getSchema(`contract${pointer}/content/${escapePointerSegment(response.type)}/schema`);

  assert.ok(validate, `openapi.yaml has no ${response.type} body for status ${response.status} of ${route}`);
  assert.ok(validate(response.body), ajv.errorsText(validate.errors, { dataVar: response.req.path }));
}

/**
 * Returns a Supertest request that also asserts that openapi.yaml describes the response's status, type and body.
 */
export function sendValidatedGet(server, url) {
  return supertest(server).get(url).expect(assertMatchesContract);
}
