import { useInfiniteQuery } from '@tanstack/react-query';
import min from 'lodash/min';
import uniqBy from 'lodash/uniqBy';

import { getEventsQuery, roundPoint } from 'api/queries';
import { getDistanceKm } from 'helpers/distance';
import { getEventPeriod, getUpcomingEvents, matchesEventFilters } from 'helpers/events';
import { useConnectionStatus } from 'hooks/useConnectionStatus';
import { useForests } from 'hooks/useForests';
import { useIsScreenCovered } from 'hooks/useIsScreenCovered';
import { useSavedEvents } from 'hooks/useSavedEvents';
import { useServices } from 'hooks/useServices';

export const NEAR_ME_RADIUS_KM = 50;

function findForestIdsNear(origin, forests) {
  return new Set(forests.filter(forest => getDistanceKm(origin, forest) <= NEAR_ME_RADIUS_KM).map(({ id }) => id));
}

/**
 * Returns upcoming `events` from the API a page at a time, or the saved ones until a page has loaded. Each filter may
 * be null. Each event has a `savedAt`, and the list's is the oldest of them.
 */
export function useEvents({ dateRange, forestId, category, origin }, now) {
  const { api } = useServices();
  const { forests } = useForests();
  const savedEvents = getUpcomingEvents(useSavedEvents(forestId), now);
  const isScreenCovered = useIsScreenCovered();

  const parameters = { forestId, category, ...getEventPeriod(dateRange, now) };
  const area = origin && { ...roundPoint(origin), radiusKm: NEAR_ME_RADIUS_KM };
  const query = useInfiniteQuery({ ...getEventsQuery(api, { ...parameters, ...area }), enabled: !isScreenCovered });
  const { isOffline } = useConnectionStatus(query);

  function getLoadedEvents() {
    if (query.data) {
      const savedAt = new Date(query.dataUpdatedAt).toISOString();

      // An import between two page requests can move an event across the page boundary.
      return getUpcomingEvents(uniqBy(query.data.pages.flat(), 'id'), now).map(event => ({ ...event, savedAt }));
    }

    const forestIds = origin && findForestIdsNear(origin, forests);

    return savedEvents.filter(event => matchesEventFilters(event, { ...parameters, forestIds }));
  }

  // FlashList reports its end again after each render, so loading on it after a failure would retry without a pause.
  function loadNextPage() {
    if (query.hasNextPage && !query.isFetching && !isOffline) {
      query.fetchNextPage();
    }
  }

  const events = getLoadedEvents();

  return {
    events,
    savedAt: min(events.map(event => event.savedAt)),
    isOffline,
    isLoading: !query.data && !isOffline,
    isFetching: query.isFetching,
    hasNextPage: query.hasNextPage,
    hasSavedEvents: savedEvents.length > 0,
    loadNextPage,
    refetch: query.refetch
  };
}
