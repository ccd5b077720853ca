const FORMAT_VERSION = 1;

function getStorageKey(queryKey) {
  return ['content', `v${FORMAT_VERSION}`, ...queryKey].join(':');
}

/**
 * Stores the last API response for each query key as `{ data, savedAt }`, without expiry. The server has the same
 * data, so a storage failure is logged and treated as a cache miss.
 */
export function createContentCache(storage) {
  async function read(queryKey) {
    try {
      return JSON.parse(await storage.getItem(getStorageKey(queryKey)));
    } catch (error) {
      console.warn(`Cannot read "${getStorageKey(queryKey)}" from the content cache`, error);

      return null;
    }
  }

  async function write(queryKey, data) {
    try {
      await storage.setItem(getStorageKey(queryKey), JSON.stringify({ data, savedAt: new Date().toISOString() }));
    } catch (error) {
      console.warn(`Cannot write "${getStorageKey(queryKey)}" to the content cache`, error);
    }
  }

  return { read, write };
}
