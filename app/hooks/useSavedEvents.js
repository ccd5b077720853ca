import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';

import { getNextEventsQuery } from 'api/queries';
import { useDownloadedEvents } from 'hooks/useDownloadedEvents';
import { useSavedQuery } from 'hooks/useSavedQuery';
import { useServices } from 'hooks/useServices';

/** Returns the `events` on the phone by start time: the next ones of all forests, and those of downloaded forests. */
export function useSavedEvents() {
  const { api } = useServices();
  const nextEvents = useSavedQuery(getNextEventsQuery(api));
  const downloadedEvents = useDownloadedEvents();

  const sources = [{ events: nextEvents.data, savedAt: nextEvents.savedAt }, downloadedEvents];
  const sourcesNewestFirst = sortBy(
    sources.filter(source => source.savedAt),
    'savedAt'
  ).reverse();
  const events = uniqBy(
    sourcesNewestFirst.flatMap(source => source.events),
    'id'
  );

  return { events: sortBy(events, 'startsAt'), savedAt: sourcesNewestFirst.at(-1)?.savedAt ?? null };
}
