import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { MINUTE_MS } from 'config/constants';
import { locateVisitor } from 'helpers/locate';
import { useDialogs } from 'hooks/useDialogs';
import { useIsScreenCovered } from 'hooks/useIsScreenCovered';
import { useServices } from 'hooks/useServices';

const POSITION_QUERY_KEY = ['position'];
const INITIAL_RESULT = { status: 'locating', position: null };
const REFRESH_INTERVAL_MS = 2 * MINUTE_MS;

// A result that is younger than this keeps its status during a refresh, so that the screen does not flicker.
const MAX_RESULT_AGE_MS = 10 * MINUTE_MS;

function fetchPosition({ platform, queryClient }) {
  const { data: previousResult, dataUpdatedAt } = queryClient.getQueryState(POSITION_QUERY_KEY);
  const hasRecentPosition = Boolean(previousResult?.position) && Date.now() - dataUpdatedAt < MAX_RESULT_AGE_MS;

  return locateVisitor(platform.location, {
    // A refresh never prompts: closing the prompt foregrounds the app, which starts another refresh.
    shouldRequestPermission: !previousResult,
    previousPosition: previousResult?.position,
    onLastKnownPosition(position) {
      if (!hasRecentPosition) {
        queryClient.setQueryData(POSITION_QUERY_KEY, { status: 'locating', position });
      }
    }
  });
}

/**
 * Returns one position fix that all screens share, held in memory only. `status` is 'locating', 'found', 'lastKnown',
 * 'unavailable' or 'denied'. While it is 'locating', `position` is the last known position or null.
 */
export function usePosition() {
  const services = useServices();
  const { showSettingsPrompt } = useDialogs();
  const { t } = useTranslation();
  const isScreenCovered = useIsScreenCovered();
  const query = useQuery({
    queryKey: POSITION_QUERY_KEY,
    queryFn: () => fetchPosition(services),
    enabled: !isScreenCovered,
    gcTime: Infinity,
    refetchInterval: REFRESH_INTERVAL_MS,
    refetchOnWindowFocus: 'always'
  });

  function refreshPosition() {
    return query.refetch({ cancelRefetch: false });
  }

  /** For a locate button: resolves to a new `{ status, position }`, and offers the settings when denied. */
  async function requestPosition() {
    await services.platform.location.requestPermission();

    const { data: result } = await refreshPosition();
    if (result.status === 'denied') {
      showSettingsPrompt(t('location.deniedTitle'), t('location.deniedMessage'));
    }

    return result;
  }

  return { ...(query.data ?? INITIAL_RESULT), isLocating: query.isFetching, requestPosition, refreshPosition };
}
