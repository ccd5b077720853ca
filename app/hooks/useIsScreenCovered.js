import { useSyncExternalStore } from 'react';

import { useComponentId } from 'hooks/useComponentId';
import { useServices } from 'hooks/useServices';

/** Returns true while another screen or tab hides the enclosing screen. It is false during the screen's own push. */
export function useIsScreenCovered() {
  const { screenTracker } = useServices();
  const componentId = useComponentId();

  return useSyncExternalStore(screenTracker.subscribe, () => screenTracker.isCovered(componentId));
}
