import assert from 'node:assert/strict';
import { beforeEach, describe, it } from 'node:test';

import { deleteBlock, insertBlock, parseBlockTarget } from '../../src/feeds/blocklist.js';
import { setUpStorage } from '../helpers/api.js';
import { runScript } from '../helpers/commands.js';
import { buildRss, buildRssItem, buildStatus, buildStatuses } from '../helpers/feedProvider.js';
import { REFRESH_INTERVAL_MS, setUpFeeds } from '../helpers/feeds.js';

const REMOTE_ACCOUNT = { acct: 'Robin@example.net', url: 'https://example.net/@Robin' };

const storage = await setUpStorage();
const { pool } = storage;
let api, provider;

beforeEach(async testContext => {
  ({ api, provider } = await setUpFeeds(testContext, storage));
  provider.serveStatuses([buildStatus(3, { account: REMOTE_ACCOUNT }), buildStatus(2), buildStatus(1)]);
  await api.triggerRefresh();
});

describe('a block', () => {
  const CASES = [
    { description: 'a post by its link', text: 'https://example.org/p/2', expectedIds: ['3', '1'] },
    { description: 'a post by a variant of its link', text: 'https://EXAMPLE.org/p/2/#top', expectedIds: ['3', '1'] },
    { description: 'a local handle', text: 'robin', expectedIds: ['3'] },
    { description: 'a local handle given with its domain', text: '@robin@example.org', expectedIds: ['3'] },
    { description: 'a remote handle in any case', text: '@ROBIN@example.net', expectedIds: ['2', '1'] },
    { description: 'an account by its profile link', text: 'https://example.net/@Robin', expectedIds: ['2', '1'] }
  ];

  for (const { description, text, expectedIds } of CASES) {
    it(`hides ${description} with no refresh`, async () => {
      await insertBlock(pool, parseBlockTarget(text));

      assert.deepEqual(await api.getPhotoIds(), expectedIds);
    });
  }

  it('hides a news post', async () => {
    provider.serveXml(buildRss(buildRssItem({ link: 'https://example.org/owls/' })));
    await api.get('/news?feed=a').expect(200, /Owls/);

    await insertBlock(pool, 'https://example.org/owls');

    await api.get('/news?feed=a').expect(200, []);
  });

  it("makes a refresh page past the handle's 100 posts", async () => {
    provider.serveStatuses([...buildStatuses(101, 2, { account: REMOTE_ACCOUNT }), buildStatus(1)]);
    await insertBlock(pool, '@robin@example.net');

    api.advanceClock(REFRESH_INTERVAL_MS);
    await api.triggerRefresh();

    assert.deepEqual(await api.getPhotoIds(), ['1']);
  });

  it('can be removed at once after a refresh', async () => {
    await insertBlock(pool, '@robin');
    api.advanceClock(REFRESH_INTERVAL_MS);
    await api.triggerRefresh();

    await deleteBlock(pool, '@robin');

    assert.deepEqual(await api.getPhotoIds(), ['3', '2', '1']);
  });
});

describe('feeds:blocklist', () => {
  function runBlocklistCommand(...commandArguments) {
    return runScript(storage, 'editBlocklist.js', commandArguments);
  }

  it('adds a block', async () => {
    await runBlocklistCommand('add', '@Robin');

    assert.deepEqual(await api.getPhotoIds(), ['3']);
  });

  it('counts the posts that a new block hides', async () => {
    const { stdout } = await runBlocklistCommand('add', '@Robin');

    assert.equal(stdout, 'Blocked @robin. Cached posts hidden: 2.\n');
  });

  it('warns when a block matches no post', async () => {
    const { stderr } = await runBlocklistCommand('add', '@robbin');

    assert.match(stderr, /no cached post matches/);
  });

  it('removes a block', async () => {
    await insertBlock(pool, '@robin');

    await runBlocklistCommand('remove', 'robin');

    assert.deepEqual(await api.getPhotoIds(), ['3', '2', '1']);
  });

  it('lists blocks with their dates', async () => {
    await pool.query("INSERT INTO feed_blocks (target, created_at) VALUES ('@robin', '2027-03-01T09:00Z')");

    const { stdout } = await runBlocklistCommand('list');

    assert.equal(stdout, '2027-03-01T09:00:00.000Z  @robin\n');
  });

  it('fails to remove a target that is not blocked', async () => {
    await assert.rejects(runBlocklistCommand('remove', '@wren'), { code: 1, stderr: '@wren is not blocked.\n' });
  });

  it('refuses a link with no scheme', async () => {
    await assert.rejects(runBlocklistCommand('add', 'example.org/p/2'), { code: 1, stderr: /is neither a handle/ });
  });

  it('prints its usage when the action is missing', async () => {
    await assert.rejects(runBlocklistCommand('@robin'), { code: 1, stderr: /^Usage:/ });
  });
});
