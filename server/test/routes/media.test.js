import assert from 'node:assert/strict';
import fs from 'node:fs/promises';
import path from 'node:path';
import { beforeEach, describe, it } from 'node:test';
import supertest from 'supertest';

import { getPublicDirectory } from '../../src/content/mediaStore.js';
import { setUpStorage, startApi } from '../helpers/api.js';

const CONTENT_HASH = 'a'.repeat(32);
const MAP_URL = `/media/${CONTENT_HASH}.png`;

const storage = await setUpStorage();
await fs.mkdir(getPublicDirectory(storage.mediaDirectory));
await fs.writeFile(path.join(getPublicDirectory(storage.mediaDirectory), `${CONTENT_HASH}.png`), '0123456789');
await fs.writeFile(path.join(storage.mediaDirectory, 'private.png'), 'private');

describe('GET /media/:fileName', () => {
  let api;

  beforeEach(async testContext => {
    api = await startApi(testContext, storage, { CORS_ORIGIN: 'https://one.example.org, https://two.example.org' });
  });

  it('sends the whole file', async () => {
    await api.get(MAP_URL).expect('Content-Type', 'image/png').expect(200, Buffer.from('0123456789'));
  });

  it('marks the file as immutable', async () => {
    await api.get(MAP_URL).expect('Cache-Control', 'public, max-age=31536000, immutable');
  });

  it('resumes from the offset in Range', async () => {
    await api
      .get(MAP_URL)
      .set('Range', 'bytes=4-')
      .expect('Content-Range', 'bytes 4-9/10')
      .expect(206, Buffer.from('456789'));
  });

  it('accepts the content hash in If-Range', async () => {
    await api
      .get(MAP_URL)
      .set({ Range: 'bytes=4-', 'If-Range': `"${CONTENT_HASH}"` })
      .expect(206);
  });

  it('answers 416 with the size when Range starts at the end of the file', async () => {
    await api.get(MAP_URL).set('Range', 'bytes=10-').expect(416).expect('Content-Range', 'bytes */10');
  });

  it('does not let a cache keep a 416', async () => {
    await api.get(MAP_URL).set('Range', 'bytes=10-').expect('Cache-Control', 'no-store');
  });

  it('answers HEAD with the size', async () => {
    await supertest(api.server).head(MAP_URL).expect(200).expect('Content-Length', '10');
  });

  it('answers 404 for an unknown file', async () => {
    await api.get(`/media/${'b'.repeat(32)}.png`).expect(404);
  });

  it('refuses a path outside the public directory', async () => {
    await api.get('/media/..%2Fprivate.png').expect(400);
  });

  it('lets a page at CORS_ORIGIN read Content-Range', async () => {
    await api
      .get(MAP_URL)
      .set({ Origin: 'https://two.example.org', Range: 'bytes=4-' })
      .expect('Access-Control-Allow-Origin', 'https://two.example.org')
      .expect('Access-Control-Expose-Headers', /Content-Range/);
  });

  it('lets a page embed the image when CORS_ORIGIN is set', async () => {
    await api.get(MAP_URL).expect('Cross-Origin-Resource-Policy', 'cross-origin');
  });

  it('does not let a page at another origin read the file', async () => {
    const { headers } = await api.get(MAP_URL).set('Origin', 'https://three.example.org');

    assert.equal(headers['access-control-allow-origin'], undefined);
  });
});
