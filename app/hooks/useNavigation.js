import { useMemo } from 'react';

import { useComponentId } from 'hooks/useComponentId';
import { usePlatform } from 'hooks/usePlatform';
import { createScreenCommands } from 'navigation/commands';

export function useNavigation() {
  const { navigation } = usePlatform();
  const componentId = useComponentId();

  return useMemo(() => createScreenCommands(navigation, componentId), [navigation, componentId]);
}
