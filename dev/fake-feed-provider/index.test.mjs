import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import sharp from 'sharp';

import { parseConfig } from '../../server/src/config.js';
import { getGallerySource, getNewsSource } from '../../server/src/feeds/sources.js';
import { startFakeFeedProvider } from './index.mjs';

const provider = await startFakeFeedProvider({ port: 0 });
const config = parseConfig({ DATABASE_URL: 'postgres://localhost/unused', ...provider.env });

async function fetchPosts(source) {
  const posts = await source.fetchPosts({ signal: new AbortController().signal, isBlocked: () => false });

  return posts.map(post => post.body);
}

describe("the fake feed provider, read by the server's clients", () => {
  after(provider.stop);

  it('has 60 different images for #WhinlatterForest', async () => {
    const photos = await fetchPosts(getGallerySource(config, 'WhinlatterForest'));

    assert.equal(new Set(photos.slice(0, 60).map(photo => photo.imageUrl)).size, 60);
  });

  it('has no photos for #SavernakeForest', async () => {
    assert.deepEqual(await fetchPosts(getGallerySource(config, 'SavernakeForest')), []);
  });

  it('serves previews 480 px wide', async () => {
    const [photo] = await fetchPosts(getGallerySource(config, 'DalbyForest'));
    const response = await fetch(photo.imageUrl);

    const { width } = await sharp(await response.arrayBuffer()).metadata();

    assert.equal(width, 480);
  });

  it('refuses another access token', async () => {
    const source = getGallerySource({ ...config, galleryAccessToken: 'other' }, 'DalbyForest');

    await assert.rejects(fetchPosts(source), { message: 'HTTP 401' });
  });

  it('has 8 posts in its RSS feed', async () => {
    assert.equal((await fetchPosts(getNewsSource(config, 'a'))).length, 8);
  });

  it('has 7 posts in its Atom feed', async () => {
    assert.equal((await fetchPosts(getNewsSource(config, 'b'))).length, 7);
  });
});
