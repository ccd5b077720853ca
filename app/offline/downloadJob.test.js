import { buildContent, buildMediaFile } from '../../test/downloads/content';
import { ENDINGS, interceptFile } from '../../test/downloads/mediaResponses';
import { advanceTime, startEngine, WHINLATTER } from '../../test/downloads/startEngine';
import { buildNotice } from '../../test/factories';

const HERO = buildMediaFile('hero');
const OLD_MAPS = [buildMediaFile('old 1'), buildMediaFile('old 2')];
const NEW_MAPS = [buildMediaFile('new 1'), buildMediaFile('new 2')];

async function startWithUpdate() {
  const engine = await startEngine(buildContent({ hero: HERO, maps: OLD_MAPS }));
  await engine.requestDownload();
  engine.publishContent(buildContent({ hero: HERO, maps: NEW_MAPS, contentVersion: 'version-2' }));
  await engine.relaunch();

  return engine;
}

function hashShownMaps(engine) {
  return engine.getStoredForest().forest.trails.map(trail => engine.hashStoredFile({ url: trail.mapFileUrl }));
}

describe('an update', () => {
  it('transfers only the changed files', async () => {
    const engine = await startWithUpdate();

    await engine.requestDownload();

    expect(engine.getTransfers().map(({ url }) => new URL(url).pathname)).toEqual([NEW_MAPS[0].url, NEW_MAPS[1].url]);
  });

  it('replaces the trails and their maps together', async () => {
    const engine = await startWithUpdate();

    await engine.requestDownload();

    expect(hashShownMaps(engine)).toEqual([NEW_MAPS[0].sha256, NEW_MAPS[1].sha256]);
  });

  it('leaves only the hero, two maps and one manifest on the disk', async () => {
    const engine = await startWithUpdate();

    await engine.requestDownload();

    expect(engine.listFiles()).toHaveLength(4);
  });

  it('returns to the previous files and status when it is cancelled', async () => {
    const engine = await startWithUpdate();
    engine.api.setInterceptor(interceptFile(NEW_MAPS[1], { endBytes: 500, ending: ENDINGS.stall }));
    await engine.requestDownload();

    await engine.manager.cancelDownload(WHINLATTER);

    expect(engine.getDownload()).toMatchObject({ status: 'stale', contentVersion: 'version-1' });
    expect(await engine.manager.measureStoredBytes()).toBe(300_000);
  });

  it('ends as ready when the forest has been withdrawn', async () => {
    const engine = await startWithUpdate();
    engine.publishContent({ forests: [] });

    await engine.requestDownload();

    expect(engine.getDownload()).toMatchObject({ status: 'ready', contentVersion: 'version-1' });
  });

  it('keeps a closure that was received during the transfer', async () => {
    const engine = await startWithUpdate();
    engine.api.setInterceptor(interceptFile(NEW_MAPS[0], { chunkDelayMs: 5000 }));
    await engine.requestDownload();

    engine.publishContent(buildContent({ maps: NEW_MAPS, contentVersion: 'version-3', notices: [buildNotice()] }));
    await engine.manager.fetchForest('whinlatter');
    await advanceTime(10_000);

    expect(engine.getStoredForest().forest).toMatchObject({
      contentVersion: 'version-2',
      notices: [{ title: 'Storm damage' }]
    });
  });
});

describe.each([
  ['the connection drops', 'network', () => interceptFile(NEW_MAPS[1], { endBytes: 500, ending: ENDINGS.socketError })],
  [
    'the disk fills',
    'storage',
    engine => url => url.pathname === NEW_MAPS[1].url && engine.fileSystem.setFreeBytes(500)
  ]
])('when %s on the second file of an update', (title, expectedReason, createInterceptor) => {
  async function failUpdate() {
    const engine = await startWithUpdate();
    engine.api.setInterceptor(createInterceptor(engine));
    await engine.requestDownload();

    return engine;
  }

  it('names the cause', async () => {
    const engine = await failUpdate();

    expect(engine.getDownload()).toMatchObject({ status: 'failed', failureReason: expectedReason });
  });

  it('opens the previous version after a launch offline', async () => {
    const engine = await failUpdate();

    engine.network.setIsConnected(false);
    await engine.relaunch();

    expect(hashShownMaps(engine)).toEqual([OLD_MAPS[0].sha256, OLD_MAPS[1].sha256]);
  });
});
