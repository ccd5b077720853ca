import { sha256 } from '@noble/hashes/sha2';
import { bytesToHex, concatBytes } from '@noble/hashes/utils';

const DEFAULT_FREE_BYTES = 8_000_000_000;
const NO_BYTES = new Uint8Array(0);

function getParentPath(path) {
  return path.slice(0, path.lastIndexOf('/'));
}

/**
 * Creates a stand-in for app/platform/fileSystem.js that fails where a phone does: on a missing parent directory,
 * a move onto an existing file and a full disk.
 *
 * `files` maps a path relative to documentDirectory to `{ bytes }` or `{ isDirectory, isExcludedFromBackup }`.
 * Its set() and delete() may be asynchronous. Two file systems with one map are two launches on one phone.
 */
export function createFakeFileSystem({
  files = new Map(),
  freeBytes = DEFAULT_FREE_BYTES,
  documentDirectory = '/data/documents'
} = {}) {
  let capacityBytes = getUsedBytes() + freeBytes;

  function getUsedBytes() {
    return [...files.values()].reduce((sum, entry) => sum + (entry.bytes?.length ?? 0), 0);
  }

  function getKey(path) {
    if (!`${path}/`.startsWith(`${documentDirectory}/`)) {
      throw new Error(`EACCES: path "${path}" is outside documentDirectory "${documentDirectory}"`);
    }

    return path.slice(documentDirectory.length);
  }

  function hasEntry(path) {
    return path === documentDirectory || files.has(getKey(path));
  }

  function assertExists(path) {
    if (!hasEntry(path)) {
      throw new Error(`ENOENT: path "${path}" does not exist`);
    }
  }

  function readBytes(path) {
    assertExists(path);

    return files.get(getKey(path)).bytes;
  }

  /** Writes as many of `bytes` as fit on the disk, and returns their count. */
  async function writeBytes(path, bytes, { shouldAppend = false } = {}) {
    assertExists(getParentPath(path));

    const previousBytes = hasEntry(path) ? readBytes(path) : NO_BYTES;
    const keptBytes = shouldAppend ? previousBytes : NO_BYTES;
    const availableByteCount = capacityBytes - getUsedBytes() + previousBytes.length - keptBytes.length;
    const writtenBytes = bytes.subarray(0, availableByteCount);

    await files.set(getKey(path), { bytes: concatBytes(keptBytes, writtenBytes) });

    return writtenBytes.length;
  }

  async function writeTextFile(path, text) {
    const bytes = new TextEncoder().encode(text);

    if ((await writeBytes(path, bytes)) < bytes.length) {
      throw new Error(`ENOSPC: no space left to write "${path}"`);
    }
  }

  async function makeDirectory(path, { isExcludedFromBackup = false } = {}) {
    if (hasEntry(path)) {
      return;
    }

    await makeDirectory(getParentPath(path));
    await files.set(getKey(path), { isDirectory: true, isExcludedFromBackup });
  }

  async function listDirectory(path) {
    assertExists(path);

    return [...files]
      .filter(([key]) => getParentPath(key) === getKey(path))
      .map(([key, { bytes = NO_BYTES, isDirectory = false }]) => ({
        name: key.split('/').pop(),
        isDirectory,
        sizeBytes: bytes.length
      }));
  }

  async function moveFile(sourcePath, destinationPath) {
    const bytes = readBytes(sourcePath);

    assertExists(getParentPath(destinationPath));

    if (hasEntry(destinationPath)) {
      throw new Error(`EEXIST: destinationPath "${destinationPath}" already exists`);
    }

    await Promise.all([files.set(getKey(destinationPath), { bytes }), files.delete(getKey(sourcePath))]);
  }

  async function remove(path) {
    const removedKeys = [...files.keys()].filter(key => `${key}/`.startsWith(`${getKey(path)}/`));

    await Promise.all(removedKeys.map(key => files.delete(key)));
  }

  return {
    documentDirectory,
    getFreeBytes: async () => capacityBytes - getUsedBytes(),
    exists: async path => hasEntry(path),
    getFileSize: async path => readBytes(path).length,
    readTextFile: async path => new TextDecoder().decode(readBytes(path)),
    hashFile: async path => bytesToHex(sha256(readBytes(path))),
    listDirectory,
    makeDirectory,
    moveFile,
    remove,
    writeTextFile,

    // The members below are for other fakes and for tests. The native adapter does not have them.
    readBytes,
    writeBytes,
    setFreeBytes(byteCount) {
      capacityBytes = getUsedBytes() + byteCount;
    }
  };
}
