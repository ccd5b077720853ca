import { useSelector } from 'react-redux';

import { SECOND_MS } from 'config/constants';
import { useNow } from 'hooks/useNow';
import { selectLivePosition } from 'store/tracking';

const AGE_REFRESH_INTERVAL_MS = 10 * SECOND_MS;

/** Returns the last fix from usePositionWatch, or null, and a `now` that advances so that the fix can age. */
export function useLivePosition() {
  return { position: useSelector(selectLivePosition), now: useNow(AGE_REFRESH_INTERVAL_MS) };
}
