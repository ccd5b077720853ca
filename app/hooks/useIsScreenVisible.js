import { useSyncExternalStore } from 'react';

import { useComponentId } from 'hooks/useComponentId';
import { useServices } from 'hooks/useServices';

/** Returns true while the enclosing screen is on top and the app is in the foreground. */
export function useIsScreenVisible() {
  const { screenTracker } = useServices();
  const componentId = useComponentId();

  return useSyncExternalStore(screenTracker.subscribe, () => screenTracker.isVisible(componentId));
}
