import { MINUTE_MS } from 'config/constants';

const MAX_ACCURATE_RADIUS_METRES = 50;

/** Returns true when `position` is too coarse to tell one path from another. */
export function isPositionApproximate(position) {
  return position.accuracyMetres > MAX_ACCURATE_RADIUS_METRES;
}

export function getPositionAgeMin(position, now) {
  return Math.max(Math.floor((now - position.timestampMs) / MINUTE_MS), 0);
}

export function isPositionStale(position, now) {
  return getPositionAgeMin(position, now) >= 1;
}
