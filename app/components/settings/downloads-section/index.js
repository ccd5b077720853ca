import HardDrive from 'lucide-react-native/icons/hard-drive';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import Button from 'components/common/button';
import IconDisc from 'components/common/icon-disc';
import ListRow from 'components/common/list-row';
import Section from 'components/common/section';
import { formatDownloadSize } from 'helpers/downloadText';
import { formatMegabytes, joinDetails } from 'helpers/format';
import { useConfirmedRemoval } from 'hooks/useConfirmedRemoval';
import { useDownloadStorage } from 'hooks/useDownloadStorage';
import { useServices } from 'hooks/useServices';

function formatStorage({ usedBytes, downloadCount, forestCount, trailMapCount }, t) {
  if (downloadCount === 0) {
    return joinDetails([formatMegabytes(0), t('settings.noDownloads')]);
  }

  return joinDetails([
    usedBytes !== undefined && formatDownloadSize(usedBytes),
    forestCount > 0 && t('settings.forestCount', { count: forestCount }),
    trailMapCount > 0 && t('settings.trailMapCount', { count: trailMapCount })
  ]);
}

export default function DownloadsSection() {
  const { t } = useTranslation();
  const { downloadManager } = useServices();
  const confirmRemoval = useConfirmedRemoval();
  const storage = useDownloadStorage();

  function clearDownloads() {
    const question = {
      title: t('settings.confirmClear.title'),
      message: t('settings.confirmClear.message'),
      confirmLabel: t('settings.confirmClear.confirm')
    };

    confirmRemoval(question, downloadManager.removeAllDownloads);
  }

  return (
    <Section title={t('settings.downloadsTitle')}>
      <ListRow
        leading={<IconDisc icon={HardDrive} />}
        title={t('settings.storageUsed')}
        subtitle={formatStorage(storage, t)}
      />
      <Button
        icon={Trash}
        label={t('settings.clearDownloads')}
        variant="destructive"
        disabled={storage.downloadCount === 0}
        onPress={clearDownloads}
      />
    </Section>
  );
}
