import isPlainObject from 'lodash/isPlainObject';

import { MINUTE_MS } from 'config/constants';

const FIRST_RETRY_DELAY_MS = 250;
const MAX_RETRY_DELAY_MS = MINUTE_MS;
const SILENT_RETRY_COUNT = 2;

function waitForDelay(delayMs) {
  return new Promise(resolve => setTimeout(resolve, delayMs));
}

/** redux-persist stores a JSON object whose values are JSON strings. */
function isValidState(serializedState) {
  try {
    const fields = JSON.parse(serializedState);
    Object.values(fields).forEach(field => JSON.parse(field));

    return isPlainObject(fields);
  } catch {
    return false;
  }
}

/**
 * Wraps `storage` for redux-persist, which treats a failed read as empty state and then overwrites what was stored.
 * Here a read never fails: it is retried until it succeeds, and redux-persist writes nothing before that.
 *
 * `onFailure` receives `{ type: 'read' | 'corrupt' | 'write', error }`, and `retry` for a write.
 */
export function createGuardedStorage(storage, onFailure) {
  const unwrittenValues = new Map();

  async function readValidState(key) {
    const serializedState = await storage.getItem(key);
    if (serializedState === null || isValidState(serializedState)) {
      return serializedState;
    }

    const backupKey = `${key}:corrupt:${Date.now()}`;
    await storage.setItem(backupKey, serializedState);
    onFailure({ type: 'corrupt', error: new Error(`"${key}" is not valid JSON and was copied to "${backupKey}"`) });

    return null;
  }

  async function getItem(key) {
    for (let retryCount = 0; ; retryCount++) {
      try {
        return await readValidState(key);
      } catch (error) {
        if (retryCount === SILENT_RETRY_COUNT) {
          onFailure({ type: 'read', error });
        }
        await waitForDelay(Math.min(FIRST_RETRY_DELAY_MS * 2 ** retryCount, MAX_RETRY_DELAY_MS));
      }
    }
  }

  async function setItem(key, value) {
    try {
      await storage.setItem(key, value);
      unwrittenValues.delete(key);
    } catch (error) {
      unwrittenValues.set(key, value);
      onFailure({ type: 'write', error, retry: retryWrites });
    }
  }

  function retryWrites() {
    return Promise.all([...unwrittenValues].map(([key, value]) => setItem(key, value)));
  }

  return { getItem, setItem, removeItem: key => storage.removeItem(key) };
}
