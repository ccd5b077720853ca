import { createFakeFileSystem } from './fileSystem';
import { createFakeFileTransfer } from './fileTransfer';

const PATH = '/documents/map.part';

async function appendResponse(response, freeBytes) {
  const fileSystem = createFakeFileSystem({ documentDirectory: '/documents', freeBytes });
  await fileSystem.writeTextFile(PATH, 'abc');
  jest.spyOn(globalThis, 'fetch').mockResolvedValue(response);

  const request = { url: 'http://api.test/map', path: PATH, shouldAppend: true, onProgress: () => {} };
  const { status } = await createFakeFileTransfer({ fileSystem }).startDownload(request).response;

  return { status, text: await fileSystem.readTextFile(PATH) };
}

it('resolves and appends the body of an error response', async () => {
  expect(await appendResponse(new Response('busy', { status: 503 }))).toEqual({ status: 503, text: 'abcbusy' });
});

it('resolves with a short file when the disk fills', async () => {
  expect(await appendResponse(new Response('defgh'), 5)).toEqual({ status: 200, text: 'abcde' });
});
