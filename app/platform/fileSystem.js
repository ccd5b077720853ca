import * as fs from '@dr.pogodin/react-native-fs';

async function getFreeBytes() {
  const { freeSpace } = await fs.getFSInfo();

  return freeSpace;
}

async function getFileSize(path) {
  const { size } = await fs.stat(path);

  return size;
}

async function listDirectory(path) {
  const entries = await fs.readDir(path);

  return entries.map(entry => ({ name: entry.name, isDirectory: entry.isDirectory(), sizeBytes: entry.size }));
}

// Android ignores the option. Its backup rules exclude every file.
function makeDirectory(path, { isExcludedFromBackup = false } = {}) {
  return fs.mkdir(path, isExcludedFromBackup ? { NSURLIsExcludedFromBackupKey: true } : {});
}

// unlink is recursive, but rejects when path does not exist.
async function remove(path) {
  if (await fs.exists(path)) {
    await fs.unlink(path);
  }
}

/**
 * Reading a missing path rejects. On iOS, moveFile also rejects when the destination exists.
 */
export const fileSystem = {
  documentDirectory: fs.DocumentDirectoryPath,
  getFreeBytes,
  getFileSize,
  listDirectory,
  makeDirectory,
  remove,
  exists: fs.exists,
  moveFile: fs.moveFile,
  readTextFile: path => fs.readFile(path, 'utf8'),
  writeTextFile: (path, text) => fs.writeFile(path, text, 'utf8'),
  hashFile: path => fs.hash(path, 'sha256')
};
