import { useMemo } from 'react';

import { getNextEventsQuery, SAVED_EVENT_COUNT } from 'api/queries';
import { createForestSource, createListSource, mergeEventSources } from 'helpers/savedEvents';
import { useForest } from 'hooks/useForest';
import { useManifestIndex } from 'hooks/useManifestIndex';
import { useSavedQuery } from 'hooks/useSavedQuery';
import { useServices } from 'hooks/useServices';

/**
 * Returns the events on the phone by start time, each with its `savedAt`: the next ones of all forests, those of
 * downloaded forests, and those in the saved record of `forestId`, which may be null.
 */
export function useSavedEvents(forestId) {
  const { api } = useServices();
  const { data: nextEvents, savedAt: nextEventsSavedAt } = useSavedQuery(getNextEventsQuery(api));
  const storedForestsById = useManifestIndex(index => index.getStoredForestsById());
  const { forest, savedAt, isWithdrawn } = useForest(forestId);

  return useMemo(() => {
    const sources = [
      nextEvents && createListSource(nextEvents, nextEventsSavedAt, SAVED_EVENT_COUNT),
      ...[...storedForestsById.values()].map(record => createForestSource({ ...record, savedAt: record.fetchedAt })),
      forest && createForestSource({ forest, savedAt, isWithdrawn })
    ];

    return mergeEventSources(sources.filter(Boolean));
  }, [nextEvents, nextEventsSavedAt, storedForestsById, forest, savedAt, isWithdrawn]);
}
