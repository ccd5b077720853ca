import { useInfiniteQuery } from '@tanstack/react-query';
import uniqBy from 'lodash/uniqBy';

import { getEventsQuery, roundPoint } from 'api/queries';
import { getDistanceKm } from 'helpers/distance';
import { getEventPeriod, getUpcomingEvents, matchesEventFilters } from 'helpers/events';
import { useConnectionStatus } from 'hooks/useConnectionStatus';
import { useForests } from 'hooks/useForests';
import { useSavedEvents } from 'hooks/useSavedEvents';
import { useServices } from 'hooks/useServices';

export const NEAR_ME_RADIUS_KM = 50;

function findForestIdsNear(origin, forests) {
  return new Set(forests.filter(forest => getDistanceKm(origin, forest) <= NEAR_ME_RADIUS_KM).map(({ id }) => id));
}

/** Returns upcoming events from the API a page at a time, or the saved ones offline. Each filter may be null. */
export function useEvents({ dateRange, forestId, category, origin }, now) {
  const { api } = useServices();
  const { forests } = useForests();
  const savedEvents = useSavedEvents();

  const parameters = { forestId, category, ...getEventPeriod(dateRange, now) };
  const area = origin && { ...roundPoint(origin), radiusKm: NEAR_ME_RADIUS_KM };
  const query = useInfiniteQuery(getEventsQuery(api, { ...parameters, ...area }));
  const { isOffline } = useConnectionStatus(query);

  function getLoadedEvents() {
    if (query.data) {
      // An import between two page requests can move an event across the page boundary.
      return { events: uniqBy(query.data.pages.flat(), 'id'), savedAt: query.dataUpdatedAt };
    }

    const forestIds = origin && findForestIdsNear(origin, forests);
    const events = savedEvents.events.filter(event => matchesEventFilters(event, { ...parameters, forestIds }));

    return { events, savedAt: savedEvents.savedAt };
  }

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetching) {
      query.fetchNextPage();
    }
  }

  const { events, savedAt } = getLoadedEvents();

  return {
    events: getUpcomingEvents(events, now),
    savedAt,
    isOffline,
    isLoading: !query.data && !isOffline,
    isLoadingNextPage: query.isFetchingNextPage,
    loadNextPage,
    refetch: query.refetch
  };
}
