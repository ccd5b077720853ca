import { getDownloadId } from 'helpers/downloadId';
import { getDownloadDirectory, getMediaFileName } from 'offline/filePaths';
import { mergeManifests } from 'offline/manifest';

/**
 * Creates the in-memory copy of the complete downloads, which screens read synchronously. Each getter returns the same
 * value until that value changes, as useSyncExternalStore requires.
 */
export function createManifestIndex(documentDirectory) {
  const manifestsByDownloadId = new Map();
  const listeners = new Set();
  let storedForestsById = new Map();
  let fileUrisByUrl = new Map();
  let isLoaded = false;

  function listManifests() {
    return [...manifestsByDownloadId.values()];
  }

  function listForestManifests(forestId) {
    return listManifests().filter(manifest => manifest.forestId === forestId);
  }

  function getFileUriEntries(manifest) {
    const directory = getDownloadDirectory(documentDirectory, manifest);

    return manifest.snapshot.files.map(({ url }) => [url, encodeURI(`file://${directory}/${getMediaFileName(url)}`)]);
  }

  function notifyListeners() {
    listeners.forEach(listener => listener());
  }

  function reindexForest(forestId) {
    const manifests = listForestManifests(forestId);

    fileUrisByUrl = new Map(listManifests().flatMap(getFileUriEntries));
    storedForestsById = new Map(storedForestsById);

    if (manifests.length > 0) {
      storedForestsById.set(forestId, mergeManifests(manifests));
    } else {
      storedForestsById.delete(forestId);
    }

    notifyListeners();
  }

  return {
    listForestManifests,
    isLoaded: () => isLoaded,
    getManifest: target => manifestsByDownloadId.get(getDownloadId(target)),
    getStoredForestsById: () => storedForestsById,
    getFileUri: url => fileUrisByUrl.get(url),

    setManifest(manifest) {
      manifestsByDownloadId.set(getDownloadId(manifest), manifest);
      reindexForest(manifest.forestId);
    },

    deleteManifest(target) {
      manifestsByDownloadId.delete(getDownloadId(target));
      reindexForest(target.forestId);
    },

    markLoaded() {
      isLoaded = true;
      notifyListeners();
    },

    subscribe(listener) {
      listeners.add(listener);

      return () => listeners.delete(listener);
    }
  };
}
