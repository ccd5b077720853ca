import { useState } from 'react';

import { isNotFoundError } from 'api/errors';
import { useIsConnected } from 'hooks/useIsConnected';

/** Returns `{ isOffline, isNotFound }` for a React Query result. Offline is no connection or any failure but a 404. */
export function useConnectionStatus(query) {
  const isConnected = useIsConnected();

  // React Query clears `error` while it refetches a query without data, which would hide the banner on each retry.
  const [settledError, setSettledError] = useState(query.error);
  if (!query.isFetching && query.error !== settledError) {
    setSettledError(query.error);
  }

  const isNotFound = isNotFoundError(settledError);

  return { isOffline: !isConnected || (settledError !== null && !isNotFound), isNotFound };
}
