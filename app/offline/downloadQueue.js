import { getDownloadId } from 'helpers/downloadId';
import { createTaskQueue } from 'offline/taskQueue';

/**
 * Runs `runJob(target, signal)` for one download at a time, so that a weak connection completes one forest instead of
 * part of several.
 */
export function createDownloadQueue(runJob) {
  const enqueueTask = createTaskQueue();
  const controllersByDownloadId = new Map();

  return {
    /** Resolves to the result of runJob, or to null when the job was aborted before its turn. */
    addJob(target) {
      const downloadId = getDownloadId(target);
      const controller = controllersByDownloadId.get(downloadId) ?? new AbortController();

      controllersByDownloadId.set(downloadId, controller);

      return enqueueTask(() => (controller.signal.aborted ? null : runJob(target, controller.signal)));
    },

    abortJob(target) {
      const downloadId = getDownloadId(target);

      controllersByDownloadId.get(downloadId)?.abort();
      controllersByDownloadId.delete(downloadId);
    }
  };
}
