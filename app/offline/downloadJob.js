import { isNotFoundError } from 'api/errors';
import { BYTES_PER_MB } from 'config/constants';
import { openDownloadDirectory } from 'offline/downloadDirectory';
import { DownloadError, FAILURE_REASONS } from 'offline/downloadError';
import { downloadFiles } from 'offline/downloadFiles';
import { createSnapshot, sumFileSizes, summariseManifest } from 'offline/manifest';
import { completeDownload, failDownload, setDownloadProgress } from 'store/downloads';

// Android counts blocks that are reserved for the system as free, so a full disk does not report 0.
const FULL_DISK_FREE_BYTES = 20 * BYTES_PER_MB;
const LOWEST_ERROR_STATUS = 400;

async function getFailureReason(error, fileSystem) {
  if (isNotFoundError(error)) {
    return FAILURE_REASONS.withdrawn;
  }

  if (error.status >= LOWEST_ERROR_STATUS) {
    return FAILURE_REASONS.server;
  }

  if (error instanceof DownloadError && error.reason !== FAILURE_REASONS.verification) {
    return error.reason;
  }

  // A full disk appears as a short file on iOS and as an interrupted transfer on Android.
  const freeBytes = await fileSystem.getFreeBytes().catch(() => Infinity);

  if (freeBytes < FULL_DISK_FREE_BYTES) {
    return FAILURE_REASONS.storage;
  }

  return error instanceof DownloadError ? error.reason : FAILURE_REASONS.network;
}

async function storeLatestVersion(context, target, signal) {
  const { platform, store, index, forestSync, runExclusively } = context;
  const directory = openDownloadDirectory(platform.fileSystem, target);
  const snapshot = createSnapshot(await forestSync.fetchForest(target.forestId), target.trailId);

  if (!snapshot) {
    throw new DownloadError(FAILURE_REASONS.withdrawn, `The server no longer lists trailId "${target.trailId}"`);
  }

  if (signal.aborted) {
    return;
  }

  const { files } = snapshot;
  const storedFiles = index.getManifest(target)?.snapshot.files ?? [];

  function reportProgress(progress) {
    if (!signal.aborted) {
      store.dispatch(setDownloadProgress({ target, progress, bytes: sumFileSizes(files) }));
    }
  }

  await runExclusively(() => directory.removeUnusedFiles([...storedFiles, ...files]));
  await downloadFiles(context, { directory, files, signal, onProgress: reportProgress });
  await runExclusively(() => commitSnapshot(context, { target, directory, snapshot, signal }));
}

async function commitSnapshot({ store, index, forestSync }, { target, directory, snapshot, signal }) {
  if (signal.aborted) {
    return;
  }

  // The latest record is newer than the snapshot when a screen fetched the forest during the transfer.
  const latestRecord = forestSync.getLatestRecord(target.forestId);
  const manifest = { ...target, ...latestRecord, snapshot, savedAt: new Date().toISOString() };

  await directory.writeManifest(manifest);
  index.setManifest(manifest);
  store.dispatch(completeDownload(summariseManifest(manifest)));
  await directory.removeUnusedFiles(snapshot.files);
}

function recordFailure({ store, index }, target, failureReason) {
  const manifest = index.getManifest(target);

  if (manifest && failureReason === FAILURE_REASONS.withdrawn) {
    store.dispatch(completeDownload(summariseManifest(manifest)));
  } else {
    store.dispatch(failDownload({ target, failureReason }));
  }
}

/**
 * Downloads the server's current version of `target` beside the stored one, and replaces that only when every file is
 * verified. The outcome is the download's status, which the caller sets after it aborts `signal`.
 *
 * @returns {Promise<?object>} The result of getRefusal when a limit was exceeded. It never rejects.
 */
export async function runDownloadJob(context, target, signal) {
  try {
    await storeLatestVersion(context, target, signal);
  } catch (error) {
    const failureReason = await getFailureReason(error, context.platform.fileSystem);

    if (!signal.aborted) {
      recordFailure(context, target, failureReason);
    }

    return error.refusal ?? null;
  }

  return null;
}
