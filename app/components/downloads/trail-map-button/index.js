import { useSelector } from 'react-redux';

import DownloadControl from 'components/downloads/download-control';
import { isAvailableOffline, isInProgress, selectDownload } from 'store/downloads';

function selectIsInForestDownload(state, forestId) {
  const download = selectDownload(state, { forestId });

  return isAvailableOffline(download) || isInProgress(download);
}

/** Downloads the map of `trail` alone. When the download of `forest` includes that map, it controls that download. */
export default function TrailMapButton({ forest, trail, isPrimary = true }) {
  const isInForestDownload = useSelector(state => selectIsInForestDownload(state, forest.id));

  return <DownloadControl forest={forest} trail={isInForestDownload ? undefined : trail} isPrimary={isPrimary} />;
}
