import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { formatRefusal } from 'helpers/downloadText';
import { useConfirmedRemoval } from 'hooks/useConfirmedRemoval';
import { useDialogs } from 'hooks/useDialogs';
import { useManifestIndex } from 'hooks/useManifestIndex';
import { useServices } from 'hooks/useServices';
import { getUpdateSizeBytes } from 'offline/manifest';
import { selectDownload } from 'store/downloads';

const NO_DOWNLOAD = { status: 'notDownloaded', progress: 0, savedAt: null, failureReason: null };

/**
 * Returns the fields and actions of the download of `forest`, or of the map of `trail` alone. `status` is
 * 'notDownloaded' when there is none. The caller re-renders on each progress event, so keep it small.
 */
export function useDownload(forest, trail) {
  const { downloadManager } = useServices();
  const { showMessage } = useDialogs();
  const { t } = useTranslation();
  const confirmRemoval = useConfirmedRemoval();

  const target = { forestId: forest.id, trailId: trail?.id ?? null };
  const download = useSelector(state => selectDownload(state, target));
  const manifest = useManifestIndex(index => index.getManifest(target));
  const { name } = trail ?? forest;
  const bytes = download?.bytes || (trail ? trail.fileSizeBytes : forest.downloadSizeBytes) || 0;

  async function startDownload() {
    try {
      const refusal = await downloadManager.requestDownload({ ...target, sizeBytes: bytes });

      if (refusal) {
        const { title, message } = formatRefusal(refusal, name);

        showMessage(title, message);
      }
    } catch {
      showMessage(t('downloads.startFailed.title'), t('downloads.startFailed.message'));
    }
  }

  function removeDownload() {
    const question = {
      title: t('downloads.confirmRemoval.title'),
      message: t('downloads.confirmRemoval.message', { name })
    };

    confirmRemoval(question, () => downloadManager.removeDownload(target));
  }

  return {
    ...(download ?? NO_DOWNLOAD),
    ...target,
    name,
    bytes,
    updateBytes: manifest ? getUpdateSizeBytes(manifest) : 0,
    startDownload,
    cancelDownload: () => downloadManager.cancelDownload(target),
    removeDownload
  };
}
