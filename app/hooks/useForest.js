import { useMemo } from 'react';

import { applyForestSummary } from 'helpers/forestSummary';
import { useForests } from 'hooks/useForests';
import { useManifestIndex } from 'hooks/useManifestIndex';
import { useSavedQuery } from 'hooks/useSavedQuery';
import { useServices } from 'hooks/useServices';

function useForestRecord(forestId) {
  const { downloadManager } = useServices();
  const isIndexLoaded = useManifestIndex(index => index.isLoaded());
  const storedForest = useManifestIndex(index => index.getStoredForestsById().get(forestId));
  const { data, savedAt, isLoading, isNotFound, ...status } = useSavedQuery({
    queryKey: ['forest', forestId],
    queryFn: () => downloadManager.fetchForest(forestId),
    enabled: Boolean(forestId)
  });

  if (storedForest) {
    const { forest, fetchedAt, isWithdrawn } = storedForest;

    return { ...status, forest, savedAt: fetchedAt, isLoading: false, isWithdrawn };
  }

  // Until the index is loaded, the cached record could name maps that are newer than the downloaded ones.
  if (!forestId || !isIndexLoaded) {
    return { ...status, forest: undefined, savedAt: null, isLoading: Boolean(forestId), isWithdrawn: false };
  }

  return { ...status, forest: data, savedAt, isLoading, isWithdrawn: isNotFound };
}

/**
 * Returns the full record of a forest. A downloaded forest has the latest hours, notices and events with the trails
 * and images of its download. No request is made while forestId is absent.
 */
export function useForest(forestId) {
  const { forest: record, ...status } = useForestRecord(forestId);
  const forestList = useForests();

  // Offline, a record that was saved weeks ago can lack a closure that yesterday's forest list has.
  const isListNewer = Date.parse(forestList.savedAt) > Date.parse(status.savedAt);
  const summary = isListNewer ? forestList.forests.find(({ id }) => id === forestId) : undefined;
  const forest = useMemo(() => (summary ? applyForestSummary(record, summary) : record), [record, summary]);

  return { ...status, forest };
}
