import { getForestsQuery } from 'api/queries';
import { useSavedQuery } from 'hooks/useSavedQuery';
import { useServices } from 'hooks/useServices';

const NO_FORESTS = [];

/** Returns `forests`, the summaries of all forests or an empty array, with the status fields of useSavedQuery. */
export function useForests() {
  const { api } = useServices();
  const { data, ...status } = useSavedQuery(getForestsQuery(api));

  return { forests: data ?? NO_FORESTS, ...status };
}
