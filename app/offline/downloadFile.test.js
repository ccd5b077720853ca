import { buildContent, buildMediaFile } from '../../test/downloads/content';
import { ENDINGS, interceptFile } from '../../test/downloads/mediaResponses';
import { advanceTime, startEngine } from '../../test/downloads/startEngine';
import { createProblemResponse } from '../../test/fakeApi';

const MAP = buildMediaFile('map', 1_000_000);

async function downloadMap(interceptor, map = MAP) {
  const engine = await startEngine(buildContent({ maps: [map] }));
  engine.api.setInterceptor(interceptor);
  await engine.requestDownload();

  return engine;
}

function interruptAt400Kb() {
  return downloadMap(interceptFile(MAP, { endBytes: 400_000, ending: ENDINGS.socketError }));
}

describe('an interrupted transfer', () => {
  it('fails when the socket closes after 400 KB of 1 MB', async () => {
    const engine = await interruptAt400Kb();

    expect(engine.getDownload()).toMatchObject({ status: 'failed', failureReason: 'network', progress: 0.4 });
  });

  it('continues from 400 KB on retry', async () => {
    const engine = await interruptAt400Kb();
    engine.api.setInterceptor(interceptFile(MAP));

    await engine.requestDownload();

    expect(engine.getTransfers().map(transfer => transfer.headers)).toEqual([{}, { Range: 'bytes=400000-' }]);
    expect(engine.hashStoredFile(MAP)).toBe(MAP.sha256);
  });

  it.each([
    [200, () => new Response(MAP.bytes)],
    [416, () => createProblemResponse(416)]
  ])('restarts the file when the resume request is answered with %i', async (status, createResponse) => {
    const engine = await interruptAt400Kb();
    engine.api.setInterceptor((url, request) => request.headers.has('Range') && createResponse());

    await engine.requestDownload();

    expect(engine.hashStoredFile(MAP)).toBe(MAP.sha256);
  });

  it('sends no request when every byte had arrived', async () => {
    const engine = await downloadMap(interceptFile(MAP, { ending: ENDINGS.socketError }));

    await engine.requestDownload();

    expect(engine.getTransfers()).toHaveLength(1);
    expect(engine.getDownload().status).toBe('ready');
  });
});

describe('a transfer that reports success', () => {
  it('fails when it wrote 8,192 of 100,000 bytes', async () => {
    const map = buildMediaFile('map', 100_000);

    const engine = await downloadMap(interceptFile(map, { endBytes: 8192 }), map);

    expect(engine.getDownload()).toMatchObject({ status: 'failed', failureReason: 'verification' });
  });

  it('fails when the size matches and the hash does not', async () => {
    const { bytes } = buildMediaFile('other content', MAP.sizeBytes);

    const engine = await downloadMap(interceptFile({ ...MAP, bytes }));

    expect(engine.getDownload()).toMatchObject({ status: 'failed', failureReason: 'verification' });
  });

  it('names the server as the cause of a 503', async () => {
    const engine = await downloadMap(url => url.pathname === MAP.url && createProblemResponse(503));

    expect(engine.getDownload()).toMatchObject({ status: 'failed', failureReason: 'server' });
  });

  it('does not keep the body of an error response', async () => {
    const engine = await downloadMap(url => url.pathname === MAP.url && createProblemResponse(503));

    expect(engine.listFiles()).toEqual([]);
  });
});

describe('the idle timeout', () => {
  it('fails a body that stalls for 20 s', async () => {
    const engine = await downloadMap(interceptFile(MAP, { endBytes: 400_000, ending: ENDINGS.stall }));

    await advanceTime(20_000);

    expect(engine.getDownload()).toMatchObject({ status: 'failed', failureReason: 'network' });
  });

  it('completes a body that arrives steadily over 60 s', async () => {
    const engine = await downloadMap(interceptFile(MAP, { chunkBytes: 100_000, chunkDelayMs: 6000 }));

    await advanceTime(66_000);

    expect(engine.getDownload().status).toBe('ready');
  });
});
