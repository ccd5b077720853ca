import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { isNotFoundError } from 'api/errors';
import { MINUTE_MS, SECOND_MS } from 'config/constants';

const FAILED_QUERY_REFETCH_MS = 30 * SECOND_MS;

function getRefetchInterval({ state: { error } }) {
  return error && !isNotFoundError(error) ? FAILED_QUERY_REFETCH_MS : false;
}

export function createQueryClient(network) {
  // `isConnected` is null until the phone knows, which counts as online.
  onlineManager.setEventListener(setOnline => network.subscribe(isConnected => setOnline(isConnected !== false)));

  focusManager.setEventListener(setFocused => {
    const subscription = AppState.addEventListener('change', state => setFocused(state === 'active'));

    return () => subscription.remove();
  });

  return new QueryClient({
    defaultOptions: {
      queries: {
        // A request is sent once and may fail, so that no screen waits longer than the request timeout.
        networkMode: 'always',
        retry: false,
        refetchInterval: getRefetchInterval,
        refetchOnReconnect: true,
        staleTime: MINUTE_MS
      }
    }
  });
}
