import { SECOND_MS } from 'config/constants';
import { DownloadError, FAILURE_REASONS } from 'offline/downloadError';
import { addPartialSuffix } from 'offline/filePaths';

const IDLE_TIMEOUT_MS = 20 * SECOND_MS;

const HTTP_OK = 200;
const HTTP_PARTIAL_CONTENT = 206;
const HTTP_RANGE_NOT_SATISFIABLE = 416;
const EXPECTED_STATUSES = [HTTP_OK, HTTP_PARTIAL_CONTENT, HTTP_RANGE_NOT_SATISFIABLE];

/**
 * Writes the response to `path` from offsetBytes on, and returns its HTTP status. The transfer is cancelled after
 * IDLE_TIMEOUT_MS without a new byte, because Android's has no read timeout.
 */
async function transferBytes(fileTransfer, { url, path, offsetBytes, signal, onProgress }) {
  if (signal.aborted) {
    throw new Error(`The transfer of ${url} was cancelled`);
  }

  let idleTimer;
  let previousReceivedBytes = 0;

  const transfer = fileTransfer.startDownload({
    url,
    path,
    headers: offsetBytes > 0 ? { Range: `bytes=${offsetBytes}-` } : {},
    shouldAppend: offsetBytes > 0,
    onProgress(receivedBytes) {
      if (receivedBytes > previousReceivedBytes) {
        previousReceivedBytes = receivedBytes;
        restartIdleTimer();
        onProgress(offsetBytes + receivedBytes);
      }
    }
  });

  function cancelTransfer() {
    transfer.cancel();
  }

  function restartIdleTimer() {
    clearTimeout(idleTimer);
    idleTimer = setTimeout(cancelTransfer, IDLE_TIMEOUT_MS);
  }

  restartIdleTimer();
  signal.addEventListener('abort', cancelTransfer);

  try {
    return (await transfer.response).status;
  } finally {
    clearTimeout(idleTimer);
    signal.removeEventListener('abort', cancelTransfer);
  }
}

async function getStoredBytes(fileSystem, path) {
  return (await fileSystem.exists(path)) ? fileSystem.getFileSize(path) : 0;
}

async function hasExpectedContent(fileSystem, path, { sizeBytes, sha256 }) {
  return (await getStoredBytes(fileSystem, path)) === sizeBytes && (await fileSystem.hashFile(path)) === sha256;
}

/**
 * Transfers the bytes that the partial file at `path` lacks. Returns false, with the file removed, when the result has
 * the wrong size or hash. An interrupted transfer rejects and keeps the file.
 */
async function completePartialFile({ fileSystem, fileTransfer }, { file, path, ...request }) {
  const offsetBytes = await getStoredBytes(fileSystem, path);

  if (offsetBytes < file.sizeBytes) {
    const status = await transferBytes(fileTransfer, { ...request, path, offsetBytes });

    if (!EXPECTED_STATUSES.includes(status)) {
      // react-native-blob-util has written the body of the error response into the file.
      await fileSystem.remove(path);

      throw new DownloadError(FAILURE_REASONS.server, `GET ${request.url} returned HTTP ${status}`);
    }
  }

  const isVerified = await hasExpectedContent(fileSystem, path, file);

  if (!isVerified) {
    await fileSystem.remove(path);
  }

  return isVerified;
}

/**
 * Resolves when `path` holds content with the size and hash of `file`. Stored bytes are not transferred again.
 *
 * @param {{ fileSystem: object, fileTransfer: object }} platform
 * @param {{ file: object, url: string, path: string, signal: AbortSignal, onProgress: (storedBytes: number) => void }} request
 */
export async function downloadFile(platform, request) {
  const { fileSystem } = platform;
  const { file, path } = request;

  if (await hasExpectedContent(fileSystem, path, file)) {
    return;
  }

  const partialRequest = { ...request, path: addPartialSuffix(path) };
  const isResumed = await fileSystem.exists(partialRequest.path);
  let isVerified = await completePartialFile(platform, partialRequest);

  // A 200 or 416 response to a Range request, or a damaged partial file, says nothing about a transfer from offset 0.
  if (!isVerified && isResumed) {
    isVerified = await completePartialFile(platform, partialRequest);
  }

  if (!isVerified) {
    throw new DownloadError(
      FAILURE_REASONS.verification,
      `${request.url} does not match sizeBytes ${file.sizeBytes} and sha256 ${file.sha256}`
    );
  }

  await fileSystem.remove(path);
  await fileSystem.moveFile(partialRequest.path, path);
}
