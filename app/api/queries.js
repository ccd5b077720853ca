import round from 'lodash/round';

// Two decimal places are about 1 km: enough to find what is nearby without sending the exact position.
const SENT_COORDINATE_DECIMALS = 2;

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
