import maxBy from 'lodash/maxBy';

import { isPositionStale } from 'helpers/positionQuality';
import { useLivePosition } from 'hooks/useLivePosition';
import { usePosition } from 'hooks/usePosition';

/** Returns the newer of the live fix and the shared fix as `position`, or null, with `isStale` and `now`. */
export function useLatestPosition() {
  const { position: sharedPosition } = usePosition();
  const { position: livePosition, now } = useLivePosition();
  const position = maxBy([sharedPosition, livePosition], 'timestampMs') ?? null;

  return { position, isStale: position !== null && isPositionStale(position, now), now };
}
