import BlobUtil from 'react-native-blob-util';

import { describeOn, describeOnBoth } from '../../test/native/operatingSystems';
import { fileTransfer } from './fileTransfer';

jest.mock('react-native-blob-util', () => ({ config: jest.fn().mockReturnThis(), fetch: jest.fn() }));

const REQUEST = { url: 'https://example.org/map.png', path: '/map.part', shouldAppend: false, onProgress: jest.fn() };

function mockTask(responseInfo = { status: 200, headers: {} }) {
  const task = Object.assign(Promise.resolve({ info: () => responseInfo }), { progress: jest.fn(), cancel: jest.fn() });
  BlobUtil.fetch.mockReturnValue(task);

  return task;
}

describeOnBoth('fileTransfer.startDownload', () => {
  it.each([
    [true, false],
    [false, true]
  ])('converts shouldAppend %s to overwrite %s', (shouldAppend, overwrite) => {
    mockTask();

    fileTransfer.startDownload({ ...REQUEST, shouldAppend });

    expect(BlobUtil.config).toHaveBeenCalledWith({ path: '/map.part', overwrite });
  });

  it('sends the request headers', () => {
    mockTask();

    fileTransfer.startDownload({ ...REQUEST, headers: { Range: 'bytes=400-' } });

    expect(BlobUtil.fetch).toHaveBeenCalledWith('GET', 'https://example.org/map.png', { Range: 'bytes=400-' });
  });

  it('resolves with the status and lower-case header names', async () => {
    mockTask({ status: 206, headers: { 'Content-Range': 'bytes 400-999/1000' } });

    const { response } = fileTransfer.startDownload(REQUEST);

    expect(await response).toEqual({ status: 206, headers: { 'content-range': 'bytes 400-999/1000' } });
  });

  it('reports the received bytes', () => {
    mockTask().progress.mockImplementation(emitProgress => emitProgress(250, 600));

    fileTransfer.startDownload(REQUEST);

    expect(REQUEST.onProgress).toHaveBeenCalledWith(250);
  });

  it('cancels the native task', () => {
    const task = mockTask();

    fileTransfer.startDownload(REQUEST).cancel();

    expect(task.cancel).toHaveBeenCalledTimes(1);
  });
});

describeOn('ios', 'fileTransfer.startDownload', () => {
  it('resolves with no headers when completion arrives before the headers event', async () => {
    mockTask({ status: 200 });

    const { response } = fileTransfer.startDownload(REQUEST);

    expect(await response).toEqual({ status: 200, headers: {} });
  });
});
