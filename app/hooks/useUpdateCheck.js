import { useLiveQuery } from 'hooks/useLiveQuery';
import { useServices } from 'hooks/useServices';

/** Checks the content version of each download whenever the enclosing screen appears. */
export function useUpdateCheck() {
  const { downloadManager } = useServices();

  return useLiveQuery({ ...downloadManager.updateCheckQuery, staleTime: 0 });
}
