import uniqBy from 'lodash/uniqBy';

import { getDownloadId } from 'helpers/downloadId';
import { listStoredTargets, openDownloadDirectory } from 'offline/downloadDirectory';
import { FAILURE_REASONS } from 'offline/downloadError';
import { summariseManifest } from 'offline/manifest';
import {
  completeDownload,
  getTarget,
  invalidateDownload,
  isAvailableOffline,
  isFinished,
  selectDownload,
  selectDownloads
} from 'store/downloads';
import { addFavourite } from 'store/favourites';

async function loadManifest({ platform, index }, target) {
  const directory = openDownloadDirectory(platform.fileSystem, target);
  const manifest = await directory.readManifest();

  if (manifest && (await directory.hasFiles(manifest.snapshot.files))) {
    index.setManifest(manifest);
  }
}

/**
 * Adds each complete download on the disk to the index. One whose manifest is unreadable is left out and keeps its
 * files, for a retry or a later launch.
 */
export async function loadManifests(context) {
  const targets = await listStoredTargets(context.platform.fileSystem);

  await Promise.allSettled(targets.map(target => loadManifest(context, target)));
}

async function reconcileDownload({ platform, store, index }, target) {
  const manifest = index.getManifest(target);
  const download = selectDownload(store.getState(), target);

  // The Saved tab lists favourites, and a download that it does not list could not be removed.
  store.dispatch(addFavourite(target.forestId));

  if (!manifest) {
    if (!download || isAvailableOffline(download)) {
      store.dispatch(invalidateDownload({ target, failureReason: FAILURE_REASONS.missingFiles }));
    }

    return;
  }

  const hasUnfinishedUpdate = download?.savedAt === manifest.savedAt && !isFinished(download);

  if (!hasUnfinishedUpdate) {
    store.dispatch(completeDownload(summariseManifest(manifest)));
    await openDownloadDirectory(platform.fileSystem, target).removeUnusedFiles(manifest.snapshot.files);
  }
}

/**
 * Makes the store agree with the index. They differ after the app was killed, after a backup was restored without the
 * files, and when the persisted state was damaged. The disk decides, so the absence of a record never deletes a download.
 */
export async function reconcileDownloads(context) {
  const storedTargets = await listStoredTargets(context.platform.fileSystem);
  const recordedTargets = selectDownloads(context.store.getState()).map(getTarget);
  const targets = uniqBy([...storedTargets, ...recordedTargets], getDownloadId);

  await Promise.all(targets.map(target => reconcileDownload(context, target)));
}
