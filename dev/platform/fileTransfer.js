/**
 * Creates a stand-in for app/platform/fileTransfer.js over the global fetch. As with react-native-blob-util:
 * - the body is written and `response` resolves for every HTTP status;
 * - there is no timeout;
 * - a write to a full disk is dropped without an error (iOS);
 * - onProgress counts only the bytes of this response;
 * - cancel() rejects at once, and a cancelled or interrupted transfer leaves its partial file.
 */
export function createFakeFileTransfer({ fileSystem }) {
  async function writeResponse({ url, path, headers, shouldAppend, onProgress }, signal) {
    const response = await fetch(url, { headers, signal, cache: 'no-store' });
    const reader = response.body.getReader();
    let receivedBytes = 0;

    await fileSystem.writeBytes(path, new Uint8Array(0), { shouldAppend });

    for (let chunk = await reader.read(); !chunk.done && !signal.aborted; chunk = await reader.read()) {
      await fileSystem.writeBytes(path, chunk.value, { shouldAppend: true });
      receivedBytes += chunk.value.length;

      if (!signal.aborted) {
        onProgress(receivedBytes);
      }
    }

    return { status: response.status, headers: Object.fromEntries(response.headers) };
  }

  return {
    startDownload(request) {
      const controller = new AbortController();
      const response = new Promise((resolve, reject) => {
        controller.signal.addEventListener('abort', () => reject(new Error('canceled')));
        writeResponse(request, controller.signal).then(resolve, reject);
      });

      return { response, cancel: () => controller.abort() };
    }
  };
}
