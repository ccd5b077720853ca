import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { beforeEach, describe, it } from 'node:test';

import { contract, sendValidatedGet } from '../../server/test/helpers/contract.js';
import { createFakeServer } from './index.mjs';

const REQUIRED_QUERIES = { '/places': '?q=kes', '/news': '?feed=a' };

let server;

beforeEach(async testContext => {
  server = createFakeServer().listen(0, '127.0.0.1');
  testContext.after(() => server.close());
  await once(server, 'listening');
});

function get(url) {
  return sendValidatedGet(server, url);
}

async function getBody(url) {
  return (await get(url).expect(200)).body;
}

function setSwitches(switches) {
  return fetch(`http://127.0.0.1:${server.address().port}/switches`, {
    method: 'PATCH',
    body: JSON.stringify(switches)
  });
}

async function buildExampleUrl(route) {
  if (route.startsWith('/media/')) {
    return (await getBody('/forests/whinlatter')).heroImageUrl;
  }

  return route.replace('{forestId}', 'whinlatter') + (REQUIRED_QUERIES[route] ?? '');
}

describe('the fake server', () => {
  for (const route of Object.keys(contract.paths)) {
    it(`answers ${route} with content that matches openapi.yaml`, async () => {
      assert.notDeepEqual(await getBody(await buildExampleUrl(route)), []);
    });
  }

  it('has a valid detail response for every listed forest', async () => {
    for (const forest of await getBody('/forests')) {
      await get(`/forests/${forest.id}`).expect(200);
    }
  });

  it('lists forests with exactly the fields of a summary', async () => {
    const [forest] = await getBody('/forests');

    assert.deepEqual(new Set(Object.keys(forest)), new Set(contract.components.schemas.ForestSummary.required));
  });

  it('answers 404 for an unknown forest', async () => {
    await get('/forests/unknown').expect(404);
  });

  it("serves each of a forest's files with its listed size and hash", async () => {
    for (const { url, sizeBytes, sha256 } of (await getBody('/forests/whinlatter')).files) {
      const bytes = await getBody(url);

      assert.deepEqual([bytes.length, createHash('sha256').update(bytes).digest('hex')], [sizeBytes, sha256]);
    }
  });

  it('answers a Range request for a trail map', async () => {
    const { trails } = await getBody('/forests/whinlatter');

    await get(trails[0].mapFileUrl).set('Range', 'bytes=1000-').expect(206);
  });

  it('still has events on a Sunday night years later', async testContext => {
    testContext.mock.timers.enable({ apis: ['Date'], now: Date.parse('2035-06-10T23:00:00Z') });

    const events = await getBody('/events?category=nature');

    assert.deepEqual(
      events.map(event => event.startsAt),
      ['2035-06-17T10:30:00.000Z']
    );
  });
});

describe('the switch', () => {
  it('isUnavailable makes a route answer 503', async () => {
    await setSwitches({ isUnavailable: true });

    await get('/forests').expect(503);
  });

  it('isUnavailable can be turned off again', async () => {
    await setSwitches({ isUnavailable: true });
    await setSwitches({ isUnavailable: false });

    await get('/forests').expect(200);
  });

  it('delayMs withholds the response', async () => {
    await setSwitches({ delayMs: 60_000 });

    await assert.rejects(get('/health').timeout(500), { code: 'ECONNABORTED' });
  });

  for (const url of ['/version/whinlatter', '/forests/whinlatter']) {
    it(`contentVersion changes the version in ${url}`, async () => {
      await setSwitches({ contentVersion: '2' });

      assert.equal((await getBody(url)).contentVersion, '2');
    });
  }

  it('is refused with a value of the wrong type', async () => {
    assert.equal((await setSwitches({ contentVersion: 2 })).status, 400);
  });
});
