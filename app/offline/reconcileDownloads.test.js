import { selectIsFavourite } from 'store/favourites';

import { createFakeFileSystem } from '../../dev/platform/fileSystem';
import { buildContent, buildMediaFile } from '../../test/downloads/content';
import { ENDINGS, interceptFile } from '../../test/downloads/mediaResponses';
import { startEngine } from '../../test/downloads/startEngine';

const MAP = buildMediaFile('map');
const DIRECTORY = '/downloads/forest-whinlatter';
const MAP_PATH = `${DIRECTORY}/${MAP.sha256}.jpg`;

async function downloadAndDisconnect(interceptor) {
  const engine = await startEngine(buildContent({ maps: [MAP] }));
  engine.api.setInterceptor(interceptor);
  await engine.requestDownload();
  engine.network.setIsConnected(false);

  return engine;
}

describe('after the app was killed at 40%', () => {
  const stallAt40Percent = interceptFile(MAP, { endBytes: 40_000, ending: ENDINGS.stall });

  it('resumes from 40% when online', async () => {
    const engine = await downloadAndDisconnect(stallAt40Percent);
    engine.network.setIsConnected(true);
    engine.api.setInterceptor(interceptFile(MAP));

    await engine.relaunch();

    expect(engine.getTransfers()).toMatchObject([{ headers: { Range: 'bytes=40000-' } }]);
    expect(engine.getDownload().status).toBe('ready');
  });

  it('is failed when offline', async () => {
    const engine = await downloadAndDisconnect(stallAt40Percent);

    await engine.relaunch();

    expect(engine.getDownload()).toMatchObject({ status: 'failed', failureReason: 'network' });
  });
});

describe('when the files differ from the stored state', () => {
  it('finds the files under a new documents directory', async () => {
    const engine = await downloadAndDisconnect();
    engine.fileSystem = createFakeFileSystem({ files: engine.files, documentDirectory: '/New Container/Documents' });

    await engine.relaunch();

    expect(engine.hashStoredFile(MAP)).toBe(MAP.sha256);
  });

  it.each([
    ['a backup was restored without the files', files => files.clear()],
    ['a file is missing', files => files.delete(MAP_PATH)],
    ['a file is truncated', files => files.set(MAP_PATH, { bytes: MAP.bytes.slice(0, 10) })]
  ])('fails the download when %s', async (title, damageFiles) => {
    const engine = await downloadAndDisconnect();
    damageFiles(engine.files);

    await engine.relaunch();

    expect(engine.getDownload()).toMatchObject({ status: 'failed', failureReason: 'missingFiles', savedAt: null });
  });

  it('removes a file that the manifest does not list', async () => {
    const engine = await downloadAndDisconnect();
    engine.files.set(`${DIRECTORY}/superseded.jpg`, { bytes: MAP.bytes });

    await engine.relaunch();

    expect(engine.listFiles()).toEqual([MAP_PATH, `${DIRECTORY}/manifest-1.json`]);
  });

  it('reuses the files of a damaged manifest on retry', async () => {
    const engine = await downloadAndDisconnect();
    engine.files.set(`${DIRECTORY}/manifest-1.json`, { bytes: new Uint8Array(3) });
    engine.network.setIsConnected(true);
    await engine.relaunch();

    await engine.requestDownload();

    expect(engine.getTransfers()).toEqual([]);
    expect(engine.getDownload().status).toBe('ready');
  });

  it('is ready again at the launch after a failed read of the manifest', async () => {
    const engine = await downloadAndDisconnect();
    jest.spyOn(engine.fileSystem, 'readTextFile').mockRejectedValueOnce(new Error('EIO'));
    await engine.relaunch();

    await engine.relaunch();

    expect(engine.getDownload().status).toBe('ready');
  });
});

describe('when the stored state is unreadable', () => {
  it('restores the download from its files', async () => {
    const engine = await downloadAndDisconnect();
    await engine.storage.setItem('persist:downloads', '{"byId": "{');

    await engine.relaunch();

    expect(engine.getDownload()).toMatchObject({ status: 'ready', bytes: 100_000, contentVersion: 'version-1' });
  });

  it('restores the favourite of a downloaded forest', async () => {
    const engine = await downloadAndDisconnect();
    await engine.storage.setItem('persist:favourites', 'not JSON');

    await engine.relaunch();

    expect(selectIsFavourite(engine.store.getState(), 'whinlatter')).toBe(true);
  });

  it('opens the download while every read throws', async () => {
    const engine = await downloadAndDisconnect();
    jest.spyOn(engine.storage, 'getItem').mockRejectedValue(new Error('SQLITE_IOERR'));

    await engine.relaunch();

    expect(engine.hashStoredFile(MAP)).toBe(MAP.sha256);
  });
});
