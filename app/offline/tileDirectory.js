/**
 * Resolves to a directory from which the map can read the bundled tiles. When `tileSource` has none, the tiles are
 * copied once for each `version`. A marker file is written last, so an interrupted copy starts again.
 */
export async function prepareTileDirectory({ tileSource, fileSystem }, version) {
  if (tileSource.directory) {
    return tileSource.directory;
  }

  const directory = `${fileSystem.documentDirectory}/tiles`;
  const markerPath = `${directory}/complete-${version}`;
  if (await fileSystem.exists(markerPath)) {
    return directory;
  }

  await fileSystem.remove(directory);
  await tileSource.copyTo(directory);
  await fileSystem.writeTextFile(markerPath, '');

  return directory;
}
