import BlobUtil from 'react-native-blob-util';

function convertResponse(response) {
  const { status, headers = {} } = response.info();
  const headerEntries = Object.entries(headers).map(([name, value]) => [name.toLowerCase(), value]);

  return { status, headers: Object.fromEntries(headerEntries) };
}

/**
 * Writes the body to path and resolves for every HTTP status. receivedBytes counts only this response.
 */
function startDownload({ url, path, headers, shouldAppend, onProgress }) {
  const task = BlobUtil.config({ path, overwrite: !shouldAppend }).fetch('GET', url, headers);

  task.progress(receivedBytes => onProgress(receivedBytes));

  return { response: task.then(convertResponse), cancel: () => task.cancel() };
}

export const fileTransfer = { startDownload };
