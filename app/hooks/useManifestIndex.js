import { useSyncExternalStore } from 'react';

import { useServices } from 'hooks/useServices';

/** Returns `selectValue(index)` for the index of complete downloads, and re-renders only when that value changes. */
export function useManifestIndex(selectValue) {
  const { index } = useServices().downloadManager;

  return useSyncExternalStore(index.subscribe, () => selectValue(index));
}
