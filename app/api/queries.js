import round from 'lodash/round';

import { MINUTE_MS } from 'config/constants';

// Two decimal places are about 1 km: enough to find what is nearby without sending the exact position.
const SENT_COORDINATE_DECIMALS = 2;

const EVENT_PAGE_SIZE = 50;
export const SAVED_EVENT_COUNT = 200;
const SAVED_EVENTS_STALE_MS = 10 * MINUTE_MS;

export function roundPoint({ lat, lng }) {
  return { lat: round(lat, SENT_COORDINATE_DECIMALS), lng: round(lng, SENT_COORDINATE_DECIMALS) };
}

export function getForestsQuery(api) {
  return { queryKey: ['forests'], queryFn: () => api.getForests() };
}

export function getPlacesQuery(api, searchText) {
  return { queryKey: ['places', searchText], queryFn: () => api.getPlaces(searchText) };
}

/** Without `origin`, the query returns all sites. */
export function getAccommodationQuery(api, origin, radiusKm) {
  const parameters = origin ? { ...roundPoint(origin), radiusKm } : {};

  return { queryKey: ['accommodation', parameters], queryFn: () => api.getAccommodation(parameters) };
}

/** Options for useInfiniteQuery. `parameters` are those of `GET /events`, without paging. */
export function getEventsQuery(api, parameters) {
  return {
    queryKey: ['events', parameters],
    queryFn: ({ pageParam: offset }) => api.getEvents({ ...parameters, limit: EVENT_PAGE_SIZE, offset }),
    initialPageParam: 0,
    getNextPageParam: (page, pages, offset) => (page.length < EVENT_PAGE_SIZE ? null : offset + EVENT_PAGE_SIZE)
  };
}

/** The first events of all forests, which are saved for use offline. */
export function getNextEventsQuery(api) {
  return {
    queryKey: ['nextEvents'],
    queryFn: () => api.getEvents({ limit: SAVED_EVENT_COUNT }),
    staleTime: SAVED_EVENTS_STALE_MS
  };
}

export function getGalleryQuery(api, forestId) {
  return { queryKey: ['gallery', forestId], queryFn: () => api.getGallery(forestId) };
}

export function getNewsQuery(api, feed) {
  return { queryKey: ['news', feed], queryFn: () => api.getNews(feed) };
}
