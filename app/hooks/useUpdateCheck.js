import { useIsScreenVisible } from 'hooks/useIsScreenVisible';
import { useLiveQuery } from 'hooks/useLiveQuery';
import { useServices } from 'hooks/useServices';

/** Checks the content version of each download whenever the enclosing screen becomes visible. */
export function useUpdateCheck() {
  const { downloadManager } = useServices();
  const isScreenVisible = useIsScreenVisible();

  return useLiveQuery({ ...downloadManager.updateCheckQuery, enabled: isScreenVisible, staleTime: 0 });
}
