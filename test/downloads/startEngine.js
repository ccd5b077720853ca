import { createHash } from 'node:crypto';
import mapValues from 'lodash/mapValues';

import { createApiClient } from 'api/client';
import { createQueryClient } from 'api/queryClient';
import { createWakeLock } from 'helpers/wakeLock';
import { createDownloadManager } from 'offline/downloadManager';
import { createStore } from 'store';
import { selectDownload } from 'store/downloads';

import { createFakeFileSystem } from '../../dev/platform/fileSystem';
import { createFakeFileTransfer } from '../../dev/platform/fileTransfer';
import { createFakeNetwork } from '../../dev/platform/network';
import { createFakeStorage } from '../../dev/platform/storage';
import { API_URL, createFakeApi } from '../fakeApi';

export const WHINLATTER = { forestId: 'whinlatter' };

const SETTLE_DURATION_MS = 1000;

export function advanceTime(durationMs = SETTLE_DURATION_MS) {
  return jest.advanceTimersByTimeAsync(durationMs);
}

/** Returns `service` with methods that never settle once `lifetime.operationCount` is used up, as in a killed app. */
function limitLifetime(service, lifetime) {
  return mapValues(service, (member, name) => {
    if (typeof member !== 'function') {
      return member;
    }

    return (...args) => (lifetime.operationCount-- > 0 ? service[name](...args) : new Promise(() => {}));
  });
}

function launchManager({ fileSystem, storage, network }) {
  const lifetime = { operationCount: Infinity };
  const limitedFileSystem = limitLifetime(fileSystem, lifetime);
  const fileTransfer = createFakeFileTransfer({ fileSystem: limitedFileSystem });
  const store = createStore({ storage: limitLifetime(storage, lifetime), onStorageFailure: () => {} });
  const manager = createDownloadManager({
    platform: { fileSystem: limitedFileSystem, fileTransfer },
    store,
    api: createApiClient(API_URL),
    queryClient: createQueryClient(network),
    wakeLock: createWakeLock({ activate: jest.fn(), deactivate: jest.fn() })
  });

  jest.spyOn(fileTransfer, 'startDownload');
  manager.start();

  return { lifetime, store, manager, getTransfers: () => fileTransfer.startDownload.mock.calls.flat() };
}

/** Starts the download manager without screens, on the real store and API client. `content` is that of createFakeApi. */
export async function startEngine({ freeBytes, ...content }) {
  jest.useFakeTimers({ now: new Date('2027-01-12T12:00:00Z'), doNotFake: ['nextTick', 'queueMicrotask'] });

  const files = new Map();
  const network = createFakeNetwork();
  const api = createFakeApi(content, network);
  jest.spyOn(globalThis, 'fetch').mockImplementation(api.fetch);

  const engine = {
    api,
    files,
    network,
    storage: createFakeStorage(),
    fileSystem: createFakeFileSystem({ files, freeBytes }),

    getDownload: (target = WHINLATTER) => selectDownload(engine.store.getState(), target),
    getStoredForest: () => engine.manager.index.getStoredForestsById().get(WHINLATTER.forestId),
    publishContent: newContent => Object.assign(api.content, newContent),

    /** Returns the path of each file on the disk. */
    listFiles: () => [...files.keys()].filter(path => files.get(path).bytes).sort(),

    /** Returns the SHA-256 of what a screen would show for a media URL, or null when it is not downloaded. */
    hashStoredFile({ url }) {
      const uri = engine.manager.index.getFileUri(url);
      const bytes = uri && engine.fileSystem.readBytes(decodeURI(new URL(uri).pathname));

      return uri ? createHash('sha256').update(bytes).digest('hex') : null;
    },

    /** Returns the `refusal` if there is one within SETTLE_DURATION_MS. */
    async requestDownload(target = WHINLATTER) {
      const sizeBytes = api.content.forests[0]?.downloadSizeBytes ?? 0;
      const result = {};

      engine.manager.requestDownload({ sizeBytes, ...target }).then(refusal => Object.assign(result, { refusal }));
      await advanceTime();

      return result;
    },

    /** Kills the app and launches it again with the same storage and files. */
    async relaunch() {
      const nowMs = Date.now();

      engine.lifetime.operationCount = 0;
      // clearAllTimers also resets the clock.
      jest.clearAllTimers();
      jest.setSystemTime(nowMs);
      Object.assign(engine, launchManager(engine));
      await advanceTime();
    }
  };

  Object.assign(engine, launchManager(engine));
  await advanceTime();

  return engine;
}
