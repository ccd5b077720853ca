import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { locateVisitor } from 'helpers/locate';
import { useDialogs } from 'hooks/useDialogs';
import { useServices } from 'hooks/useServices';

const POSITION_QUERY_KEY = ['position'];
const INITIAL_RESULT = { status: 'locating', position: null };

function getPositionQuery({ platform, queryClient }, { isRequestedByVisitor }) {
  function queryFn() {
    const previousResult = queryClient.getQueryData(POSITION_QUERY_KEY);

    // A background refresh never prompts: closing the prompt foregrounds the app, which starts another refresh.
    return locateVisitor(platform.location, {
      shouldRequestPermission: isRequestedByVisitor || !previousResult,
      previousPosition: previousResult?.position
    });
  }

  return { queryKey: POSITION_QUERY_KEY, queryFn, gcTime: Infinity, refetchOnWindowFocus: 'always' };
}

/**
 * Returns one position fix that all screens share, held in memory only.
 * `status` is 'locating', 'found', 'lastKnown', 'unavailable' or 'denied'.
 */
export function usePosition() {
  const services = useServices();
  const { showSettingsPrompt } = useDialogs();
  const { t } = useTranslation();
  const query = useQuery(getPositionQuery(services, { isRequestedByVisitor: false }));

  /** For a locate button: resolves to a new `{ status, position }`, and offers the settings when denied. */
  async function requestPosition() {
    const result = await services.queryClient.fetchQuery({
      ...getPositionQuery(services, { isRequestedByVisitor: true }),
      staleTime: 0
    });
    if (result.status === 'denied') {
      showSettingsPrompt(t('location.deniedTitle'), t('location.deniedMessage'));
    }

    return result;
  }

  return {
    ...(query.data ?? INITIAL_RESULT),
    isLocating: query.isFetching,
    requestPosition,
    refreshPosition: query.refetch
  };
}
