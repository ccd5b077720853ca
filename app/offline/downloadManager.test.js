import { selectIsFavourite } from 'store/favourites';

import { buildContent, buildMediaFile } from '../../test/downloads/content';
import { ENDINGS, interceptFile } from '../../test/downloads/mediaResponses';
import { advanceTime, startEngine, WHINLATTER } from '../../test/downloads/startEngine';
import { buildForest } from '../../test/factories';

const MAP = buildMediaFile('map');
const KIELDER = { forestId: 'kielder' };

async function startStalledDownload() {
  const engine = await startEngine(buildContent({ maps: [MAP] }));
  engine.api.content.forests.push(buildForest({ id: 'kielder' }));
  engine.api.setInterceptor(interceptFile(MAP, { endBytes: 40_000, ending: ENDINGS.stall }));
  await engine.requestDownload();

  return engine;
}

describe('requestDownload', () => {
  it('moves the status from queued through downloading to ready', async () => {
    const engine = await startEngine(buildContent());
    const statuses = new Set();
    engine.store.subscribe(() => statuses.add(engine.getDownload()?.status));

    await engine.requestDownload();

    expect([...statuses].filter(Boolean)).toEqual(['queued', 'downloading', 'ready']);
  });

  it('favourites the forest', async () => {
    const engine = await startEngine(buildContent());

    await engine.requestDownload();

    expect(selectIsFavourite(engine.store.getState(), 'whinlatter')).toBe(true);
  });

  it('excludes the downloads from the backup', async () => {
    const engine = await startEngine(buildContent());

    await engine.requestDownload();

    expect(engine.files.get('/downloads').isExcludedFromBackup).toBe(true);
  });

  it('completes a forest that has no files', async () => {
    const engine = await startEngine(buildContent({ maps: [] }));

    await engine.requestDownload();

    expect(engine.getDownload()).toMatchObject({ status: 'ready', progress: 1, bytes: 0 });
  });

  it('starts one transfer for two quick requests', async () => {
    const engine = await startEngine(buildContent());

    engine.manager.requestDownload({ ...WHINLATTER, sizeBytes: 100_000 });
    await engine.requestDownload();

    expect(engine.api.requestedUrls).toEqual(['/forests/whinlatter', MAP.url]);
  });

  it('fails without a connection', async () => {
    const engine = await startEngine(buildContent());
    engine.network.setIsConnected(false);

    await engine.requestDownload();

    expect(engine.getDownload()).toMatchObject({ status: 'failed', failureReason: 'network' });
  });

  it('refuses a forest that has grown past 150 MB since it was listed', async () => {
    const engine = await startEngine(
      buildContent({ maps: [{ ...MAP, sizeBytes: 151_000_000 }], downloadSizeBytes: 1 })
    );

    const { refusal } = await engine.requestDownload();

    expect(refusal.reason).toBe('sizeLimit');
  });
});

describe('the queue', () => {
  it('keeps a second download queued while the first runs', async () => {
    const engine = await startStalledDownload();

    await engine.requestDownload(KIELDER);

    expect(engine.getDownload(KIELDER).status).toBe('queued');
  });

  it('starts the next download when the first fails', async () => {
    const engine = await startStalledDownload();
    await engine.requestDownload(KIELDER);

    await advanceTime(20_000);

    expect(engine.getDownload(KIELDER).status).toBe('ready');
  });

  it('checks the free storage again when a download gets its turn', async () => {
    const engine = await startStalledDownload();
    await engine.requestDownload(KIELDER);
    engine.fileSystem.setFreeBytes(49_000_000);

    await advanceTime(20_000);

    expect(engine.getDownload(KIELDER)).toMatchObject({ status: 'failed', failureReason: 'storage' });
  });
});

describe('cancelDownload', () => {
  it('leaves no record and no file of a running download', async () => {
    const engine = await startStalledDownload();

    await engine.manager.cancelDownload(WHINLATTER);
    await advanceTime();

    expect(engine.getDownload()).toBeUndefined();
    expect([...engine.files.keys()]).toEqual(['/downloads']);
  });

  it('keeps a queued download from starting', async () => {
    const engine = await startStalledDownload();
    await engine.requestDownload(KIELDER);

    await engine.manager.cancelDownload(KIELDER);
    await advanceTime(20_000);

    expect(engine.api.requestedUrls).not.toContain('/forests/kielder');
  });

  it('allows the download to be requested again at once', async () => {
    const engine = await startStalledDownload();
    engine.api.setInterceptor(null);

    engine.manager.cancelDownload(WHINLATTER);
    await engine.requestDownload();

    expect(engine.hashStoredFile(MAP)).toBe(MAP.sha256);
  });
});

describe('storage', () => {
  it('counts a partial file as used', async () => {
    const engine = await startStalledDownload();

    expect(await engine.manager.measureStoredBytes()).toBe(40_000);
  });

  it('keeps a file when another forest that uses it is removed', async () => {
    const engine = await startEngine(buildContent({ maps: [MAP] }));
    engine.api.content.forests.push(...buildContent({ id: 'kielder', maps: [MAP] }).forests);
    await engine.requestDownload(WHINLATTER);
    await engine.requestDownload(KIELDER);

    await engine.manager.removeDownload(KIELDER);

    expect(engine.hashStoredFile(MAP)).toBe(MAP.sha256);
  });

  it('stops running and queued downloads when all are removed', async () => {
    const engine = await startStalledDownload();
    await engine.requestDownload(KIELDER);

    await engine.manager.removeAllDownloads();
    await advanceTime(30_000);

    expect(engine.store.getState().downloads.byId).toEqual({});
    expect(engine.listFiles()).toEqual([]);
  });
});
