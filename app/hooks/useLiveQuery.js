import { useQuery } from '@tanstack/react-query';

import { useConnectionStatus } from 'hooks/useConnectionStatus';

/** Runs a query whose result is not saved on the phone. `fetchedAt` is an ISO timestamp or null. */
export function useLiveQuery(queryOptions) {
  const query = useQuery(queryOptions);
  const { isOffline, isNotFound } = useConnectionStatus(query);

  return {
    data: query.data,
    fetchedAt: query.data === undefined ? null : new Date(query.dataUpdatedAt).toISOString(),
    isLoading: query.data === undefined && !isOffline && !isNotFound,
    isFetching: query.isFetching,
    isOffline,
    isNotFound,
    refetch: query.refetch
  };
}
