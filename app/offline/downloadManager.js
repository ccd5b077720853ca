import { QueryObserver } from '@tanstack/react-query';
import noop from 'lodash/noop';

import { measureMediaBytes, openDownloadDirectory } from 'offline/downloadDirectory';
import { runDownloadJob } from 'offline/downloadJob';
import { getRefusal } from 'offline/downloadLimits';
import { createDownloadQueue } from 'offline/downloadQueue';
import { createForestSync } from 'offline/forestSync';
import { summariseManifest } from 'offline/manifest';
import { createManifestIndex } from 'offline/manifestIndex';
import { loadManifests, reconcileDownloads } from 'offline/reconcileDownloads';
import { createTaskQueue } from 'offline/taskQueue';
import { waitForRehydration } from 'store';
import {
  completeDownload,
  deleteDownload,
  getTarget,
  isInProgress,
  queueDownload,
  selectDownload,
  selectDownloads,
  selectForestDownloads
} from 'store/downloads';
import { addFavourite } from 'store/favourites';

/**
 * Creates the service that saves forests and single trail maps on the phone. The store holds each download's status,
 * the disk holds its content, and `index` lets screens read that content.
 */
export function createDownloadManager({ platform, store, api, queryClient, wakeLock }) {
  const { fileSystem } = platform;
  const index = createManifestIndex(fileSystem.documentDirectory);

  // Manifest writes and removals hold this lock. Transfers do not, so nothing waits for the network to get it.
  const runExclusively = createTaskQueue();
  const context = { platform, store, api, index, runExclusively };
  const forestSync = createForestSync(context);
  const queue = createDownloadQueue(runJob);
  const updateCheckQuery = { queryKey: ['downloads', 'updateCheck'], queryFn: forestSync.checkForUpdates };

  async function runJob(target, signal) {
    // iOS suspends the app when the screen locks, which would interrupt every slow transfer.
    const releaseWakeLock = wakeLock.acquire();
    const refusal = await runDownloadJob({ ...context, forestSync }, target, signal).finally(releaseWakeLock);

    if (signal.aborted) {
      // The job may have written to its directory between the abort and its next check of `signal`.
      await runExclusively(() => removeUnfinishedFiles(target));
    } else if (index.getManifest({ forestId: target.forestId })) {
      await removeTrailMaps(target.forestId);
    }

    return refusal;
  }

  function removeUnfinishedFiles(target) {
    const directory = openDownloadDirectory(fileSystem, target);
    const manifest = index.getManifest(target);

    return manifest ? directory.removeUnusedFiles(manifest.snapshot.files) : directory.remove();
  }

  function enqueueDownload(target, bytes) {
    store.dispatch(queueDownload({ target, bytes }));

    return queue.addJob(target);
  }

  /**
   * Starts, retries or updates a download, and resolves when it has ended: to the result of getRefusal when it exceeds
   * a limit, and otherwise to null. A new download is checked by sizeBytes first, so that its refusal changes nothing.
   */
  async function requestDownload({ sizeBytes, ...request }) {
    const target = getTarget(request);
    const freeBytes = await runExclusively(() => fileSystem.getFreeBytes());
    const download = selectDownload(store.getState(), target);
    const refusal = download ? null : getRefusal({ sizeBytes, freeBytes });

    if (refusal || isInProgress(download)) {
      return refusal;
    }

    store.dispatch(addFavourite(target.forestId));

    return enqueueDownload(target, sizeBytes);
  }

  /** Discards an unfinished download. An update returns to the stored version. */
  function cancelDownload(target) {
    queue.abortJob(target);

    return runExclusively(async () => {
      const manifest = index.getManifest(target);

      store.dispatch(manifest ? completeDownload(summariseManifest(manifest)) : deleteDownload(target));
      await removeUnfinishedFiles(target);
    });
  }

  function removeDownload(target) {
    queue.abortJob(target);

    return runExclusively(async () => {
      index.deleteManifest(target);
      store.dispatch(deleteDownload(target));
      await openDownloadDirectory(fileSystem, target).remove();
    });
  }

  function removeDownloads(downloads) {
    return Promise.all(downloads.map(getTarget).map(removeDownload));
  }

  /** The download of a whole forest has every map, so single trail maps would be duplicates. */
  function removeTrailMaps(forestId) {
    return removeDownloads(selectForestDownloads(store.getState(), forestId).filter(download => download.trailId));
  }

  function runLaunchStep(step) {
    return runExclusively(() => step(context)).catch(error => console.warn('Cannot read the downloads', error));
  }

  /** Call once, at launch. Resolves when the downloads that the last exit interrupted have been resumed and ended. */
  async function start() {
    // Downloaded forests open from the disk alone, also while the persisted state is slow or unreadable.
    await runLaunchStep(loadManifests);
    index.markLoaded();

    await waitForRehydration(store, ['downloads', 'favourites']);
    await runLaunchStep(reconcileDownloads);

    // An observed query runs now, and again when the app returns to the foreground or the phone reconnects.
    new QueryObserver(queryClient, { ...updateCheckQuery, refetchInterval: false }).subscribe(noop);

    const interruptedDownloads = selectDownloads(store.getState()).filter(isInProgress);

    await Promise.all(interruptedDownloads.map(download => enqueueDownload(getTarget(download), download.bytes)));
  }

  return {
    index,
    updateCheckQuery,
    start,
    requestDownload,
    cancelDownload,
    removeDownload,
    removeForestDownloads: forestId => removeDownloads(selectForestDownloads(store.getState(), forestId)),
    removeAllDownloads: () => removeDownloads(selectDownloads(store.getState())),
    fetchForest: forestSync.fetchForest,
    measureStoredBytes: () => runExclusively(() => measureMediaBytes(fileSystem))
  };
}
