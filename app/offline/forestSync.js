import { isNotFoundError } from 'api/errors';
import { HOUR_MS } from 'config/constants';
import { openDownloadDirectory } from 'offline/downloadDirectory';
import { summariseManifest } from 'offline/manifest';
import { completeDownload, isFinished, selectDownload } from 'store/downloads';

// The 60-day window of events moves with the clock, while contentVersion stays the same.
const MAX_RECORD_AGE_MS = HOUR_MS;

/**
 * Keeps the hours, notices and events of downloaded forests current, and marks a download stale when the server's
 * version differs. It changes no trail and no file.
 */
export function createForestSync({ platform, store, api, index, runExclusively }) {
  const latestRecordsByForestId = new Map();

  async function saveManifest(manifest) {
    const download = selectDownload(store.getState(), manifest);

    index.setManifest(manifest);

    // A withdrawn forest has no update to retry, so its stored version is final.
    if (isFinished(download) || (manifest.isWithdrawn && download?.status === 'failed')) {
      store.dispatch(completeDownload(summariseManifest(manifest)));
    }

    try {
      await openDownloadDirectory(platform.fileSystem, manifest).writeManifest(manifest);
    } catch (error) {
      // A full disk must not hide a closure that was received. The previous revision is intact.
      console.warn(`Cannot refresh the manifest of forestId "${manifest.forestId}"`, error);
    }
  }

  function updateManifests(forestId, fields) {
    return runExclusively(async () => {
      for (const manifest of index.listForestManifests(forestId)) {
        await saveManifest({ ...manifest, ...fields });
      }
    });
  }

  async function detectWithdrawal(forestId, request) {
    try {
      return await request;
    } catch (error) {
      if (isNotFoundError(error)) {
        await updateManifests(forestId, { isWithdrawn: true });
      }

      throw error;
    }
  }

  async function fetchForest(forestId) {
    const forest = await detectWithdrawal(forestId, api.getForest(forestId));
    const record = { forest, fetchedAt: new Date().toISOString(), isWithdrawn: false };

    latestRecordsByForestId.set(forestId, record);
    await updateManifests(forestId, record);

    return forest;
  }

  async function checkForest(forestId) {
    const [{ forest, fetchedAt, isWithdrawn }] = index.listForestManifests(forestId);
    const { contentVersion } = await detectWithdrawal(forestId, api.getVersion(forestId));
    const isExpired = Math.abs(Date.now() - Date.parse(fetchedAt)) > MAX_RECORD_AGE_MS;

    if (contentVersion !== forest.contentVersion || isExpired || isWithdrawn) {
      await fetchForest(forestId);
    }
  }

  /** Checks every downloaded forest and resolves to their ids. It rejects when the server cannot be reached. */
  async function checkForUpdates() {
    // The lock is held while the manifests are loaded at launch.
    const forestIds = await runExclusively(() => [...index.getStoredForestsById().keys()]);
    const results = await Promise.allSettled(forestIds.map(checkForest));
    const failure = results.find(({ status, reason }) => status === 'rejected' && !isNotFoundError(reason));

    if (failure) {
      throw failure.reason;
    }

    return forestIds;
  }

  return { fetchForest, checkForUpdates, getLatestRecord: forestId => latestRecordsByForestId.get(forestId) };
}
