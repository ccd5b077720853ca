import fc from 'fast-check';

import { isAvailableOffline, isInProgress } from 'store/downloads';

import { buildContent, buildMediaFile } from '../../test/downloads/content';
import { createMediaResponse, ENDINGS } from '../../test/downloads/mediaResponses';
import { advanceTime, startEngine, WHINLATTER } from '../../test/downloads/startEngine';
import { createProblemResponse } from '../../test/fakeApi';

const FILE_BYTES = 2000;
const FREE_BYTES = 1_000_000_000;
const TIMEOUT_DURATION_MS = 30_000;
const MEDIA_FILES = ['a', 'b', 'c', 'd', 'e', 'f', 'g', 'h'].map(seed => buildMediaFile(seed, FILE_BYTES));

// Each returns the options of createMediaResponse, or a Response, for the request that it interrupts.
const TRANSFER_FAULTS = {
  socketError: ({ offsetBytes }) => ({ endBytes: offsetBytes, ending: ENDINGS.socketError }),
  stall: ({ offsetBytes }) => ({ endBytes: offsetBytes, ending: ENDINGS.stall }),
  shortBody: ({ offsetBytes }) => ({ endBytes: offsetBytes }),
  wrongContent: () => new Response(new Uint8Array(FILE_BYTES)),
  serverError: () => createProblemResponse(503),
  fullDisk: ({ offsetBytes }, engine) => engine.fileSystem.setFreeBytes(offsetBytes),
  cancellation: ({ offsetBytes }, engine) => ({
    endBytes: offsetBytes,
    ending: () => engine.manager.cancelDownload(WHINLATTER)
  })
};

const stepArbitrary = fc.record({
  // null retries the current version.
  maps: fc.option(fc.shuffledSubarray(MEDIA_FILES, { minLength: 1, maxLength: 4 }), { freq: 3 }),
  fault: fc.oneof(
    fc.record({ type: fc.constant('kill'), operationCount: fc.noBias(fc.nat(100)) }),
    fc.record({
      type: fc.constantFrom(...Object.keys(TRANSFER_FAULTS)),
      requestIndex: fc.nat(1),
      offsetBytes: fc.nat(FILE_BYTES)
    })
  )
});

function injectFault(engine, fault) {
  let requestIndex = 0;

  engine.lifetime.operationCount = fault.operationCount ?? Infinity;
  engine.api.setInterceptor((url, request) => {
    const file = MEDIA_FILES.find(candidate => candidate.url === url.pathname);
    const outcome = file && requestIndex++ === fault.requestIndex ? TRANSFER_FAULTS[fault.type](fault, engine) : {};

    return outcome instanceof Response
      ? outcome
      : file && createMediaResponse(file, request, { chunkBytes: 1000, ...outcome });
  });
}

function expectCompleteVersion(engine, mapsByVersion) {
  const expectedMaps = mapsByVersion[engine.getDownload().contentVersion];
  const { trails } = engine.getStoredForest().forest;

  expect(trails.map(trail => engine.hashStoredFile({ url: trail.mapFileUrl }))).toEqual(
    expectedMaps.map(map => map.sha256)
  );
}

async function interruptDownload(engine, fault) {
  injectFault(engine, fault);
  await engine.requestDownload();
  await advanceTime(TIMEOUT_DURATION_MS);

  engine.fileSystem.setFreeBytes(FREE_BYTES);
  engine.network.setIsConnected(false);
  await engine.relaunch();
  engine.network.setIsConnected(true);
}

async function runSteps(steps) {
  const mapsByVersion = { 'version-1': MEDIA_FILES.slice(0, 3) };
  const engine = await startEngine(buildContent({ maps: mapsByVersion['version-1'] }));

  for (const [index, { maps, fault }] of steps.entries()) {
    const wasAvailableOffline = isAvailableOffline(engine.getDownload());

    if (maps) {
      mapsByVersion[`edit-${index}`] = maps;
      engine.publishContent(buildContent({ maps, contentVersion: `edit-${index}` }));
    }
    await interruptDownload(engine, fault);

    const download = engine.getDownload();
    expect(isInProgress(download)).toBe(false);
    if (wasAvailableOffline || (download && download.status !== 'failed')) {
      expectCompleteVersion(engine, mapsByVersion);
    }
  }

  injectFault(engine, {});
  await engine.requestDownload();

  const [{ contentVersion, files }] = engine.api.content.forests;
  expect(engine.getDownload()).toMatchObject({ status: 'ready', contentVersion });
  expectCompleteVersion(engine, mapsByVersion);
  expect(engine.listFiles()).toHaveLength(files.length + 1);
}

it('never leaves a ready forest incomplete, wherever its downloads and updates are interrupted', async () => {
  const stepsArbitrary = fc.array(stepArbitrary, { minLength: 2, maxLength: 5 });

  await fc.assert(fc.asyncProperty(stepsArbitrary, runSteps), { numRuns: 200, seed: 20270112 });
});
