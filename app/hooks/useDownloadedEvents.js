import min from 'lodash/min';
import sortBy from 'lodash/sortBy';
import { useMemo } from 'react';

import { useManifestIndex } from 'hooks/useManifestIndex';

/** Returns the `events` of all downloaded forests by start time, past ones included, and the oldest `savedAt`. */
export function useDownloadedEvents() {
  const storedForestsById = useManifestIndex(index => index.getStoredForestsById());

  return useMemo(() => {
    const storedForests = [...storedForestsById.values()];
    const events = storedForests.flatMap(({ forest }) => forest.events);

    return {
      events: sortBy(events, event => Date.parse(event.startsAt)),
      savedAt: min(storedForests.map(({ fetchedAt }) => fetchedAt)) ?? null
    };
  }, [storedForestsById]);
}
