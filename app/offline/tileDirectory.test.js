import { prepareTileDirectory } from 'offline/tileDirectory';

import { createFakeFileSystem } from '../../dev/platform/fileSystem';
import { createFakeTileSource } from '../../test/fakeTileSource';

const LAST_TILE_PATH = '/data/documents/tiles/roads/5/15/11';

function createPlatform(fileSystemOptions) {
  const fileSystem = createFakeFileSystem(fileSystemOptions);

  return { fileSystem, tileSource: createFakeTileSource(fileSystem) };
}

it('uses the directory of a tile source that has one', async () => {
  expect(await prepareTileDirectory({ tileSource: { directory: '/Spinney.app/tiles' } }, 'v1')).toBe(
    '/Spinney.app/tiles'
  );
});

it('copies the tiles of a source without a directory', async () => {
  const platform = createPlatform();

  const directory = await prepareTileDirectory(platform, 'v1');

  expect(await platform.fileSystem.readTextFile(`${directory}/roads/5/15/9`)).toBe('tile');
});

it('copies a version only once', async () => {
  const platform = createPlatform();

  await prepareTileDirectory(platform, 'v1');
  await prepareTileDirectory(platform, 'v1');

  expect(platform.tileSource.copyTo).toHaveBeenCalledTimes(1);
});

it('restarts a copy that was interrupted', async () => {
  const platform = createPlatform({ freeBytes: 6 });
  await expect(prepareTileDirectory(platform, 'v1')).rejects.toThrow('ENOSPC');
  platform.fileSystem.setFreeBytes(1000);

  await prepareTileDirectory(platform, 'v1');

  expect(await platform.fileSystem.readTextFile(LAST_TILE_PATH)).toBe('tile');
});

it('removes the files of the previous version', async () => {
  const platform = createPlatform();
  const directory = await prepareTileDirectory(platform, 'v1');

  await prepareTileDirectory(platform, 'v2');

  const entries = await platform.fileSystem.listDirectory(directory);
  expect(entries.map(entry => entry.name)).toEqual(['roads', 'complete-v2']);
});
