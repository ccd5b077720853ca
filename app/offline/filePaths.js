import { getDownloadId } from 'helpers/downloadId';

// downloads/<download id>/
//   manifest-<revision>.json   the highest revision describes the stored version
//   <hash>.<extension>         a verified file
//   <name>.part                a file that is being written
//
// No absolute path is stored, because iOS moves documentDirectory when the app is updated.

const MANIFEST_NAME_PATTERN = /^manifest-(\d+)\.json$/;

export function getDownloadsRoot(documentDirectory) {
  return `${documentDirectory}/downloads`;
}

export function getDownloadDirectory(documentDirectory, target) {
  return `${getDownloadsRoot(documentDirectory)}/${getDownloadId(target)}`;
}

/** A media URL ends in the hash of its content, so two versions of a download can share one directory. */
export function getMediaFileName(url) {
  return url.split('/').pop();
}

export function addPartialSuffix(path) {
  return `${path}.part`;
}

export function getManifestFileName(revision) {
  return `manifest-${revision}.json`;
}

export function isManifestFileName(fileName) {
  return MANIFEST_NAME_PATTERN.test(fileName);
}

/** Returns the highest manifest revision among fileNames, or 0 when there is no manifest. */
export function getLatestRevision(fileNames) {
  return Math.max(0, ...fileNames.map(fileName => Number(MANIFEST_NAME_PATTERN.exec(fileName)?.[1] ?? 0)));
}
