import { parseDownloadId } from 'helpers/downloadId';
import {
  addPartialSuffix,
  getDownloadDirectory,
  getDownloadsRoot,
  getLatestRevision,
  getManifestFileName,
  getMediaFileName,
  isManifestFileName
} from 'offline/filePaths';
import { sumFileSizes } from 'offline/manifest';

const MANIFEST_FORMAT_VERSION = 1;

/** Returns the target of each download that has a directory, complete or not. */
export async function listStoredTargets(fileSystem) {
  const root = getDownloadsRoot(fileSystem.documentDirectory);
  const entries = await listEntries(fileSystem, root);

  return entries.map(entry => parseDownloadId(entry.name)).filter(Boolean);
}

async function listEntries(fileSystem, path) {
  return (await fileSystem.exists(path)) ? fileSystem.listDirectory(path) : [];
}

/** Counts verified and partial files. Manifests are left out, so that the total equals the sum of the listed sizes. */
export async function measureMediaBytes(fileSystem) {
  let totalBytes = 0;

  for (const target of await listStoredTargets(fileSystem)) {
    const entries = await listEntries(fileSystem, getDownloadDirectory(fileSystem.documentDirectory, target));

    totalBytes += sumFileSizes(entries.filter(entry => !isManifestFileName(entry.name)));
  }

  return totalBytes;
}

/** Returns the operations on the directory of one download. They know nothing of its status or of the network. */
export function openDownloadDirectory(fileSystem, target) {
  const path = getDownloadDirectory(fileSystem.documentDirectory, target);

  async function listFileNames() {
    return (await listEntries(fileSystem, path)).map(entry => entry.name);
  }

  async function getSizesByFileName() {
    return new Map((await listEntries(fileSystem, path)).map(entry => [entry.name, entry.sizeBytes]));
  }

  return {
    getFilePath: file => `${path}/${getMediaFileName(file.url)}`,

    async create() {
      await fileSystem.makeDirectory(getDownloadsRoot(fileSystem.documentDirectory), { isExcludedFromBackup: true });
      await fileSystem.makeDirectory(path, { isExcludedFromBackup: true });
    },

    remove: () => fileSystem.remove(path),

    /** Compares sizes only. Each hash was verified before its file got its name, and hashing would delay the launch. */
    async hasFiles(files) {
      const sizes = await getSizesByFileName();

      return files.every(file => sizes.get(getMediaFileName(file.url)) === file.sizeBytes);
    },

    /** Returns the number of bytes of `files` that are in neither a verified nor a partial file. */
    async getMissingBytes(files) {
      const sizes = await getSizesByFileName();
      let missingBytes = 0;

      for (const file of files) {
        const fileName = getMediaFileName(file.url);
        const storedBytes = sizes.get(fileName) ?? sizes.get(addPartialSuffix(fileName)) ?? 0;

        missingBytes += Math.max(0, file.sizeBytes - storedBytes);
      }

      return missingBytes;
    },

    /** Returns null when no version was completed, and rejects when the manifest cannot be read. */
    async readManifest() {
      const revision = getLatestRevision(await listFileNames());

      if (revision === 0) {
        return null;
      }

      const manifestPath = `${path}/${getManifestFileName(revision)}`;
      const { formatVersion, manifest } = JSON.parse(await fileSystem.readTextFile(manifestPath));

      if (formatVersion !== MANIFEST_FORMAT_VERSION) {
        throw new Error(`${manifestPath} has formatVersion ${formatVersion}, expected ${MANIFEST_FORMAT_VERSION}`);
      }

      return manifest;
    },

    /** The rename makes the change atomic. Each revision has a new name, since iOS does not move onto a file. */
    async writeManifest(manifest) {
      const revision = getLatestRevision(await listFileNames());
      const manifestPath = `${path}/${getManifestFileName(revision + 1)}`;
      const text = JSON.stringify({ formatVersion: MANIFEST_FORMAT_VERSION, manifest });

      await fileSystem.remove(addPartialSuffix(manifestPath));
      await fileSystem.writeTextFile(addPartialSuffix(manifestPath), text);
      await fileSystem.moveFile(addPartialSuffix(manifestPath), manifestPath);
      await fileSystem.remove(`${path}/${getManifestFileName(revision)}`);
    },

    /** Removes everything except the latest manifest and the verified or partial copies of keptFiles. */
    async removeUnusedFiles(keptFiles) {
      const fileNames = await listFileNames();
      const mediaFileNames = keptFiles.map(file => getMediaFileName(file.url));
      const keptFileNames = new Set([
        getManifestFileName(getLatestRevision(fileNames)),
        ...mediaFileNames,
        ...mediaFileNames.map(addPartialSuffix)
      ]);

      for (const fileName of fileNames.filter(name => !keptFileNames.has(name))) {
        await fileSystem.remove(`${path}/${fileName}`);
      }
    }
  };
}
