const TILE_NAMES = ['9', '10', '11'];

/**
 * Returns a tile source that, like Android's, has no directory and copies its tiles one at a time. A copy rejects
 * when `fileSystem` is full, and leaves the tiles that it has written.
 */
export function createFakeTileSource(fileSystem) {
  async function copyTo(path) {
    const columnDirectory = `${path}/roads/5/15`;
    await fileSystem.makeDirectory(columnDirectory);

    for (const name of TILE_NAMES) {
      await fileSystem.writeTextFile(`${columnDirectory}/${name}`, 'tile');
    }
  }

  return { directory: null, copyTo: jest.fn(copyTo) };
}
