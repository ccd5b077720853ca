import sortBy from 'lodash/sortBy';
import unionBy from 'lodash/unionBy';

import { DAY_MS } from 'config/constants';

const FOREST_EVENT_WINDOW_MS = 60 * DAY_MS;

/**
 * @typedef {object} EventSource A saved response.
 * @property {object[]} events
 * @property {string} savedAt
 * @property {(event: object) => boolean} isInScope Whether the response would have had `event` if it still existed.
 */

/** @returns {EventSource} for the first `limit` events of all forests. */
export function createListSource(events, savedAt, limit) {
  const endMs = events.length < limit ? Infinity : Date.parse(events.at(-1).startsAt);

  return { events, savedAt, isInScope: event => Date.parse(event.startsAt) < endMs };
}

/** @returns {EventSource} for the full record of a forest. */
export function createForestSource({ forest, savedAt, isWithdrawn }) {
  const endMs = Date.parse(savedAt) + FOREST_EVENT_WINDOW_MS;

  return {
    events: isWithdrawn ? [] : forest.events,
    savedAt,
    isInScope: event => event.forestId === forest.id && Date.parse(event.startsAt) < endMs
  };
}

/**
 * Returns the newest copy of each event in `sources` with its `savedAt`, by start time. An event that a newer source
 * omits from its scope has been deleted, and is left out.
 */
export function mergeEventSources(sources) {
  let events = [];

  for (const { events: sourceEvents, savedAt, isInScope } of sortBy(sources, 'savedAt')) {
    const newerEvents = sourceEvents.map(event => ({ ...event, savedAt }));
    const olderEvents = events.filter(event => !isInScope(event));

    events = unionBy(newerEvents, olderEvents, 'id');
  }

  return sortBy(events, [event => Date.parse(event.startsAt), 'id']);
}
