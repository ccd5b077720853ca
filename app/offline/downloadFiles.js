import { DownloadError } from 'offline/downloadError';
import { downloadFile } from 'offline/downloadFile';
import { getRefusal } from 'offline/downloadLimits';
import { sumFileSizes } from 'offline/manifest';

async function assertWithinLimits(fileSystem, directory, files) {
  const sizeBytes = sumFileSizes(files);
  const missingBytes = await directory.getMissingBytes(files);
  const freeBytes = await fileSystem.getFreeBytes();
  const refusal = getRefusal({ sizeBytes, missingBytes, freeBytes });

  if (refusal) {
    throw new DownloadError(
      refusal.reason,
      `Download refused with sizeBytes ${sizeBytes}, missingBytes ${missingBytes} and freeBytes ${freeBytes}`,
      refusal
    );
  }
}

/** Reports only a rise of a whole percent, because each report is rendered and persisted. */
function createProgressReporter(totalBytes, onProgress) {
  let reportedPercent = -1;

  return function reportStoredBytes(storedBytes) {
    const percent = storedBytes >= totalBytes ? 100 : Math.floor((storedBytes * 100) / totalBytes);

    if (percent > reportedPercent) {
      reportedPercent = percent;
      onProgress(percent / 100);
    }
  };
}

/** Stores and verifies each of `files` in `directory`, one at a time. onProgress receives a fraction from 0 to 1. */
export async function downloadFiles({ platform, api }, { directory, files, signal, onProgress }) {
  const totalBytes = sumFileSizes(files);
  const reportStoredBytes = createProgressReporter(totalBytes, onProgress);

  await assertWithinLimits(platform.fileSystem, directory, files);
  await directory.create();
  reportStoredBytes(totalBytes - (await directory.getMissingBytes(files)));

  for (const file of files) {
    const otherFiles = files.filter(otherFile => otherFile !== file);
    const otherStoredBytes = sumFileSizes(otherFiles) - (await directory.getMissingBytes(otherFiles));

    await downloadFile(platform, {
      file,
      url: api.getMediaUrl(file.url),
      path: directory.getFilePath(file),
      signal,
      onProgress: storedBytes => reportStoredBytes(otherStoredBytes + storedBytes)
    });
  }
}
