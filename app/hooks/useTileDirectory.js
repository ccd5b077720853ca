import { useQuery } from '@tanstack/react-query';

import tileManifest from 'assets/tileManifest.json';
import { usePlatform } from 'hooks/usePlatform';
import { prepareTileDirectory } from 'offline/tileDirectory';

/** Returns `tileDirectory`, which is undefined until the bundled tiles are readable, and `hasFailed` and `retry`. */
export function useTileDirectory() {
  const platform = usePlatform();
  const { data, isError, refetch } = useQuery({
    queryKey: ['tileDirectory'],
    queryFn: () => prepareTileDirectory(platform, tileManifest.version),
    gcTime: Infinity,
    refetchInterval: false,
    staleTime: Infinity
  });

  return { tileDirectory: data, hasFailed: isError, retry: refetch };
}
