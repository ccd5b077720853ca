import { useForest } from 'hooks/useForest';

/**
 * Returns as `event` the newer of `listedEvent` and its copy in the record of its forest, so that a cancellation reaches
 * an open screen. `listedEvent` has a `savedAt` unless it came from that record.
 */
export function useEvent(listedEvent) {
  const { forest, savedAt, isOffline } = useForest(listedEvent.forestId);
  const forestEvent = forest?.events.find(({ id }) => id === listedEvent.id);

  if (!forestEvent || listedEvent.savedAt > savedAt) {
    return { event: listedEvent, savedAt: listedEvent.savedAt, isOffline };
  }

  return { event: forestEvent, savedAt, isOffline };
}
