import isEqual from 'lodash/isEqual';
import sumBy from 'lodash/sumBy';

/**
 * @typedef {import('types/api').components['schemas']['Forest']} Forest
 *
 * @typedef {object} Manifest The record of one complete download. It is written only after every file is verified.
 * @property {string} forestId
 * @property {?string} trailId
 * @property {string} savedAt When the files were completed.
 * @property {Snapshot} snapshot Changes only when the visitor updates the download.
 * @property {Forest} forest The server's latest record, which supplies the hours, notices and events.
 * @property {string} fetchedAt When `forest` was received.
 * @property {boolean} isWithdrawn Whether the server has stopped listing the forest.
 *
 * @typedef {object} Snapshot The files and the fields that describe them, which must change together: a map with the
 * bounds of another version would show the visitor in the wrong position.
 * @property {string} contentVersion
 * @property {Forest['files']} files
 * @property {Forest['trails']} trails
 * @property {?string} [heroImageUrl]
 * @property {?string} [thumbnailUrl]
 */

export function sumFileSizes(files) {
  return sumBy(files, 'sizeBytes');
}

/** @returns {?Snapshot} The whole forest when trailId is null; null when the forest has no such trail. */
export function createSnapshot(forest, trailId) {
  const { contentVersion, files, trails, heroImageUrl, thumbnailUrl } = forest;

  if (!trailId) {
    return { contentVersion, files, trails, heroImageUrl, thumbnailUrl };
  }

  const trail = trails.find(({ id }) => id === trailId);

  return trail ? { contentVersion, files: files.filter(({ url }) => url === trail.mapFileUrl), trails: [trail] } : null;
}

function isManifestStale({ trailId, snapshot, forest, isWithdrawn }) {
  const latestSnapshot = createSnapshot(forest, trailId);

  if (isWithdrawn || !latestSnapshot || latestSnapshot.contentVersion === snapshot.contentVersion) {
    return false;
  }

  // contentVersion covers the whole forest, so it also changes for edits that do not concern a single trail.
  return !trailId || !isEqual(latestSnapshot.trails, snapshot.trails);
}

/** Returns the number of bytes that an update would transfer. */
export function getUpdateSizeBytes({ trailId, snapshot, forest }) {
  const storedUrls = new Set(snapshot.files.map(file => file.url));
  const latestFiles = createSnapshot(forest, trailId)?.files ?? [];

  return sumFileSizes(latestFiles.filter(file => !storedUrls.has(file.url)));
}

/** Returns the payload of the completeDownload action. */
export function summariseManifest(manifest) {
  const { forestId, trailId, snapshot, savedAt } = manifest;

  return {
    target: { forestId, trailId },
    isStale: isManifestStale(manifest),
    bytes: sumFileSizes(snapshot.files),
    contentVersion: snapshot.contentVersion,
    savedAt
  };
}

function replaceTrails(trails, storedTrails) {
  const trailsById = new Map([...trails, ...storedTrails].map(trail => [trail.id, trail]));

  return [...trailsById.values()];
}

/**
 * Combines the manifests of one forest into what the screens show: the latest record with the downloaded trails and
 * images.
 *
 * @param {Manifest[]} manifests At least one.
 * @returns {{ forest: Forest, fetchedAt: string, isWithdrawn: boolean }}
 */
export function mergeManifests(manifests) {
  const forestManifest = manifests.find(manifest => !manifest.trailId);
  const { forest, fetchedAt, isWithdrawn } = forestManifest ?? manifests[0];

  if (forestManifest) {
    return { forest: { ...forest, ...forestManifest.snapshot }, fetchedAt, isWithdrawn };
  }

  const storedTrails = manifests.flatMap(manifest => manifest.snapshot.trails);

  return { forest: { ...forest, trails: replaceTrails(forest.trails, storedTrails) }, fetchedAt, isWithdrawn };
}
