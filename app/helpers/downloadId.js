/**
 * @typedef {object} DownloadTarget What a download saves.
 * @property {string} forestId
 * @property {?string} [trailId] The trail whose map is saved alone; null or absent for the whole forest.
 */

const DOWNLOAD_ID_PATTERN = /^forest-([\w-]+)(?:\.trail-([\w-]+))?$/;

/**
 * Returns the key of a download in the store, which is also the name of its directory. The API limits ids to letters,
 * digits, "_" and "-", so they need no escaping.
 *
 * @param {DownloadTarget} target
 */
export function getDownloadId({ forestId, trailId }) {
  return trailId ? `forest-${forestId}.trail-${trailId}` : `forest-${forestId}`;
}

/** @returns {?DownloadTarget} null when downloadId is not a result of getDownloadId. */
export function parseDownloadId(downloadId) {
  const match = DOWNLOAD_ID_PATTERN.exec(downloadId);

  return match && { forestId: match[1], trailId: match[2] ?? null };
}
