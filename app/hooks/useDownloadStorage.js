import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { shallowEqual, useSelector } from 'react-redux';

import { getDownloadId } from 'helpers/downloadId';
import { useServices } from 'hooks/useServices';
import { isAvailableOffline, selectDownloads } from 'store/downloads';

function selectCounts(state) {
  const downloads = selectDownloads(state);
  const availableDownloads = downloads.filter(isAvailableOffline);

  return {
    downloadCount: downloads.length,
    forestCount: availableDownloads.filter(download => !download.trailId).length,
    trailMapCount: availableDownloads.filter(download => download.trailId).length
  };
}

function selectStatuses(state) {
  return selectDownloads(state).map(download => `${getDownloadId(download)}:${download.status}`);
}

/** Returns the counts of downloads and `usedBytes`, which is undefined until the disk has been measured. */
export function useDownloadStorage() {
  const { downloadManager } = useServices();
  const counts = useSelector(selectCounts, shallowEqual);
  const statuses = useSelector(selectStatuses, shallowEqual);

  // The disk is measured again when a status changes, and not on each progress event.
  const { data: usedBytes } = useQuery({
    queryKey: ['downloads', 'usedBytes', statuses],
    queryFn: downloadManager.measureStoredBytes,
    placeholderData: keepPreviousData,
    gcTime: 0,
    staleTime: 0
  });

  return { ...counts, usedBytes };
}
