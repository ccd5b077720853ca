import min from 'lodash/min';
import { useMemo } from 'react';

import { getAccommodationQuery } from 'api/queries';
import { listSites } from 'helpers/mapSites';
import { useForests } from 'hooks/useForests';
import { useSavedQuery } from 'hooks/useSavedQuery';
import { useServices } from 'hooks/useServices';

function getStatus(queries, siteCount) {
  if (queries.length === 0) {
    return 'noTypes';
  }
  if (queries.some(query => query.isLoading)) {
    return 'loading';
  }
  if (queries.some(query => !query.savedAt)) {
    return 'needsConnection';
  }

  return siteCount === 0 ? 'empty' : 'ready';
}

/**
 * Returns the forests and accommodation of `types` as `sites`, saved on the phone. `status` is 'ready', 'empty',
 * 'noTypes', 'loading' or 'needsConnection'. With the last two, `sites` holds whichever records are known.
 */
export function useSites(types) {
  const { api } = useServices();
  const forestQuery = useForests();
  const accommodationQuery = useSavedQuery({ ...getAccommodationQuery(api), queryKey: ['accommodation', 'all'] });

  const { forests } = forestQuery;
  const { data: accommodation } = accommodationQuery;
  const sites = useMemo(() => listSites(forests, accommodation ?? [], types), [forests, accommodation, types]);
  const queries = types.map(type => (type === 'forest' ? forestQuery : accommodationQuery));

  return {
    sites,
    status: getStatus(queries, sites.length),
    isOffline: queries.some(query => query.isOffline),
    isFetching: queries.some(query => query.isFetching),
    savedAt: min(queries.map(query => query.savedAt)),
    refetch: () => Promise.all([forestQuery.refetch(), accommodationQuery.refetch()])
  };
}
