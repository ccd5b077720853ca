import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

/** Returns false when the phone reports that it has no connection. */
export function useIsConnected() {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}
