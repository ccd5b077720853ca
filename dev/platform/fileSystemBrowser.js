import { openDB } from 'idb';

const DATABASE_NAME = 'spinney-file-system';
const STORE_NAME = 'files';
const FILE_SCHEME = 'file://';

/** Returns a `files` map for createFakeFileSystem whose changes are kept in IndexedDB, so they survive a reload. */
export async function loadPersistentFiles() {
  const database = await openDB(DATABASE_NAME, 1, {
    upgrade: newDatabase => newDatabase.createObjectStore(STORE_NAME, { keyPath: 'path' })
  });
  const rows = await database.getAll(STORE_NAME);
  const files = new Map(rows.map(({ path, entry }) => [path, entry]));

  return Object.assign(files, {
    set(path, entry) {
      Map.prototype.set.call(files, path, entry);

      return database.put(STORE_NAME, { path, entry });
    },
    delete(path) {
      Map.prototype.delete.call(files, path);

      return database.delete(STORE_NAME, path);
    }
  });
}

/** Returns a function that converts a file:// URI of fileSystem to a blob: URL, and returns any other URI unchanged. */
export function createUriResolver(fileSystem) {
  const objectUrlsByBytes = new WeakMap();

  function getObjectUrl(bytes) {
    if (!objectUrlsByBytes.has(bytes)) {
      objectUrlsByBytes.set(bytes, URL.createObjectURL(new Blob([bytes])));
    }

    return objectUrlsByBytes.get(bytes);
  }

  return function resolveUri(uri) {
    if (!uri?.startsWith(FILE_SCHEME)) {
      return uri;
    }

    try {
      return getObjectUrl(fileSystem.readBytes(decodeURI(uri.slice(FILE_SCHEME.length))));
    } catch {
      // A missing file is a load error of the image, as on a phone, and not an exception during rendering.
      return uri;
    }
  };
}
