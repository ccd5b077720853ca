import { createStore } from 'store';
import { addFavourite, selectFavourites } from 'store/favourites';

import { createFakeStorage } from '../../dev/platform/storage';

const STORAGE_KEY = 'persist:favourites';
const VERSION_1_STATE = JSON.stringify({
  byForestId: '{"kielder":{"forestId":"kielder","addedAt":"2027-01-01T00:00:00.000Z"}}',
  _persist: '{"version":1,"rehydrated":true}'
});

async function createStorage(storedState = VERSION_1_STATE) {
  const storage = createFakeStorage();
  await storage.setItem(STORAGE_KEY, storedState);

  return storage;
}

/** Creates a store, adds a favourite at once and waits for a minute. Returns the storage failures. */
async function addFavouriteAtLaunch(storage) {
  const failures = [];
  createStore({ storage, onStorageFailure: failure => failures.push(failure) }).dispatch(addFavourite('dalby'));
  await jest.advanceTimersByTimeAsync(60_000);

  return failures;
}

async function readFavouriteIds(storage) {
  const store = createStore({ storage, onStorageFailure: jest.fn() });
  await jest.advanceTimersByTimeAsync(10);

  return selectFavourites(store.getState()).map(favourite => favourite.forestId);
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-12T12:00Z') });
});

it('opens state stored in format version 1', async () => {
  expect(await readFavouriteIds(await createStorage())).toEqual(['kielder']);
});

it('merges a new record with the stored ones after a 30 s read', async () => {
  const storage = await createStorage();
  const getItem = key => new Promise(resolve => setTimeout(resolve, 30_000)).then(() => storage.getItem(key));

  await addFavouriteAtLaunch({ ...storage, getItem });

  expect(await readFavouriteIds(storage)).toEqual(['dalby', 'kielder']);
});

describe('when the read throws', () => {
  const getItem = () => Promise.reject(new Error('Database is locked'));

  it('leaves the stored state unchanged', async () => {
    const storage = await createStorage();

    await addFavouriteAtLaunch({ ...storage, getItem });

    expect(await storage.getItem(STORAGE_KEY)).toBe(VERSION_1_STATE);
  });

  it('reports the failure', async () => {
    const failures = await addFavouriteAtLaunch({ ...(await createStorage()), getItem });

    expect(failures[0].type).toBe('read');
  });
});

it('copies invalid JSON to a backup key before writing', async () => {
  const storage = await createStorage('{"byForestId":"{kiel');

  await addFavouriteAtLaunch(storage);

  expect(await storage.getItem('persist:favourites:corrupt:1799755200000')).toBe('{"byForestId":"{kiel');
});

it('writes the state when a failed write is retried', async () => {
  const storage = await createStorage();
  const setItem = jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('Disk full'));
  const [failure] = await addFavouriteAtLaunch(storage);

  setItem.mockRestore();
  await failure.retry();

  expect(await readFavouriteIds(storage)).toEqual(['dalby', 'kielder']);
});
