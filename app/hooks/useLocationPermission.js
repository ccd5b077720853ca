import { useQuery } from '@tanstack/react-query';

import { usePlatform } from 'hooks/usePlatform';

/** Returns 'granted', 'denied' or 'unknown'. It is read again on return from the phone's settings. */
export function useLocationPermission() {
  const { location } = usePlatform();
  const query = useQuery({ queryKey: ['locationPermission'], queryFn: () => location.getPermission(), staleTime: 0 });

  return query.data ?? 'unknown';
}
