import { useQuery } from '@tanstack/react-query';

import { useLiveQuery } from 'hooks/useLiveQuery';
import { useServices } from 'hooks/useServices';

/**
 * Runs a query and saves each result on the phone. The saved copy is returned until a request succeeds, so it never
 * waits for the network and a failed request never removes it. `savedAt` is an ISO timestamp or null.
 */
export function useSavedQuery({ queryKey, queryFn, ...queryOptions }) {
  const { contentCache } = useServices();

  async function fetchAndSave() {
    const data = await queryFn();
    contentCache.write(queryKey, data);

    return data;
  }

  const savedQuery = useQuery({
    queryKey: ['contentCache', ...queryKey],
    queryFn: () => contentCache.read(queryKey),
    staleTime: Infinity
  });
  const { data, fetchedAt, isLoading, ...status } = useLiveQuery({ ...queryOptions, queryKey, queryFn: fetchAndSave });

  if (data !== undefined) {
    return { ...status, data, savedAt: fetchedAt, isLoading: false };
  }
  if (savedQuery.data) {
    return { ...status, ...savedQuery.data, isLoading: false };
  }

  return { ...status, data: undefined, savedAt: null, isLoading: isLoading || savedQuery.isPending };
}
