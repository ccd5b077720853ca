import { keepPreviousData } from '@tanstack/react-query';

import { getAccommodationQuery } from 'api/queries';
import { sortByDistance } from 'helpers/distance';
import { useLiveQuery } from 'hooks/useLiveQuery';
import { useServices } from 'hooks/useServices';

// The request's point is rounded, which moves it by less than this distance.
const ROUNDING_MARGIN_KM = 1;

/** Returns `sites` with their `distanceKm` from `origin`, nearest first. No request is made while `origin` is null. */
export function useNearestAccommodation(origin, radiusKm) {
  const { api } = useServices();
  const { data, ...status } = useLiveQuery({
    ...getAccommodationQuery(api, origin, radiusKm && radiusKm + ROUNDING_MARGIN_KM),
    enabled: origin !== null,
    // The list stays on screen while the position of a travelling visitor changes the query key.
    placeholderData: keepPreviousData
  });
  const sites = origin && data ? sortByDistance(data, origin) : [];

  return { sites: sites.filter(site => !radiusKm || site.distanceKm <= radiusKm), ...status };
}
