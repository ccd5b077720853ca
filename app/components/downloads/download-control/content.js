import i18next from 'i18next';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Download from 'lucide-react-native/icons/download';

import { getPrimaryAction } from 'components/downloads/downloadActions';
import { formatDownloadSize, formatDownloadStatus } from 'helpers/downloadText';

/**
 * Returns what the control shows for a result of useDownload. Without `detail` it shows a progress bar, and without
 * `onPress` it opens the sheet, so that one stray tap never cancels or removes a download.
 */
export function getControlContent(download) {
  const size = formatDownloadSize(download.bytes);
  const statusText = formatDownloadStatus(download);
  const action = getPrimaryAction(download);

  switch (download.status) {
    case 'notDownloaded': {
      const label = i18next.t('downloads.actions.download.label', { context: download.trailId ? 'trail' : undefined });

      return { ...action, tone: 'primary', label, detail: size };
    }
    case 'ready':
      return { icon: CircleCheck, tone: 'primary', label: i18next.t('downloads.readyOffline'), detail: size };
    case 'stale':
      return { ...action, tone: 'warning', label: statusText, detail: formatDownloadSize(download.updateBytes) };
    case 'failed':
      return { ...action, tone: 'error', label: i18next.t('downloads.actions.retry.label'), detail: statusText };
    default:
      return { icon: Download, tone: 'primary', label: statusText };
  }
}
