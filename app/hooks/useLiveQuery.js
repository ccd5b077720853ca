import { useQuery } from '@tanstack/react-query';

import { useConnectionStatus } from 'hooks/useConnectionStatus';
import { useIsScreenCovered } from 'hooks/useIsScreenCovered';

/**
 * Runs a query whose result is not saved on the phone. `fetchedAt` is an ISO timestamp or null. A covered screen sends
 * no request, and refreshes stale data when it reappears.
 */
export function useLiveQuery({ enabled = true, ...queryOptions }) {
  const isScreenCovered = useIsScreenCovered();
  const query = useQuery({ ...queryOptions, enabled: enabled && !isScreenCovered });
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
