import assert from 'node:assert/strict';
import { beforeEach, describe, it } from 'node:test';

import { createPool } from '../../src/database/pool.js';
import { setUpStorage, startApi } from '../helpers/api.js';
import { startDatabaseProxy } from '../helpers/databaseProxy.js';
import { lockTable, waitForBlockedStatement } from '../helpers/locks.js';
import { insertForest } from '../helpers/records.js';

const STATEMENT_TIMEOUT_MS = 3000;

const DATABASE_ROUTES = [
  '/forests',
  '/forests/dalby',
  '/version/dalby',
  '/events',
  '/accommodation',
  '/places?q=york',
  '/health'
];

const storage = await setUpStorage();
await insertForest(storage.pool);

let proxy;
let api;

async function startProxiedApi(testContext, poolOptions) {
  proxy = await startDatabaseProxy(testContext, storage.databaseUrl);

  const pool = createPool(proxy.databaseUrl, poolOptions);
  testContext.after(() => pool.end());

  api = await startApi(testContext, { ...storage, pool });
}

describe('when the database becomes unreachable', () => {
  beforeEach(testContext => startProxiedApi(testContext));

  for (const url of DATABASE_ROUTES) {
    it(`answers ${url} with 503, although it answered 2 s earlier`, async () => {
      await api.get(url).expect(200);

      proxy.refuseConnections();
      api.advanceClock(2000);

      await api.get(url).expect('Retry-After', '5').expect(503, {
        title: 'Service Unavailable',
        status: 503,
        detail: 'The database is unreachable or did not answer in time.'
      });
    });
  }

  it('recovers as soon as the database is back', async () => {
    proxy.refuseConnections();
    await api.get('/forests').expect(503);

    await proxy.acceptConnections();

    await api.get('/forests').expect(200);
  });
});

describe('a query in progress', () => {
  beforeEach(testContext => startProxiedApi(testContext));

  it('gives 503 when its connection breaks', async testContext => {
    await lockTable(testContext, storage.pool, 'events', 'ACCESS EXCLUSIVE');

    await Promise.all([
      api.get('/events').expect(503),
      waitForBlockedStatement(storage.pool).then(proxy.refuseConnections)
    ]);
  });

  it('gives 503 when PostgreSQL terminates its connection, as it does at shutdown', async testContext => {
    await lockTable(testContext, storage.pool, 'accommodation', 'ACCESS EXCLUSIVE');
    const terminateConnection = processId => storage.pool.query('SELECT pg_terminate_backend($1)', [processId]);

    await Promise.all([
      api.get('/accommodation').expect(503),
      waitForBlockedStatement(storage.pool).then(terminateConnection)
    ]);
  });
});

describe('a slow query', () => {
  beforeEach(testContext => startProxiedApi(testContext, { statementTimeoutMs: STATEMENT_TIMEOUT_MS }));

  it('is cancelled by PostgreSQL at the statement timeout', async testContext => {
    await lockTable(testContext, storage.pool, 'events', 'ACCESS EXCLUSIVE');

    await api.get('/events').expect(503);

    assert.match(api.logLines.join(), /canceling statement due to statement timeout/);
  });

  it('times out on a stalled connection, which the pool replaces', async () => {
    await api.get('/health').expect(200);

    proxy.stallOpenConnections();

    await api.get('/health').expect(503);
    await api.get('/health').expect(200);
  });
});
