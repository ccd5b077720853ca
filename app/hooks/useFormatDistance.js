import { useCallback } from 'react';
import { useSelector } from 'react-redux';

import { formatDistance } from 'helpers/format';
import { selectUnits } from 'store/settings';

/** Returns a function that formats a distance in kilometres in the visitor's units. */
export function useFormatDistance() {
  const units = useSelector(selectUnits);

  return useCallback(distanceKm => formatDistance(distanceKm, units), [units]);
}
