import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import ProgressBar from 'components/common/progress-bar';
import Text from 'components/common/text';
import { formatDownloadSize, formatDownloadStatus } from 'helpers/downloadText';
import { useStyles } from 'hooks/useStyles';
import { isInProgress } from 'store/downloads';

import createStyles from './styles';

const STATUS_COLORS = { ready: 'primary', stale: 'warning', failed: 'error' };

/** The status and size of a result of useDownload, with a bar while it is in progress. */
export default function DownloadStatus({ download }) {
  const styles = useStyles(createStyles);
  const { t } = useTranslation();
  const color = STATUS_COLORS[download.status];

  return (
    <View style={styles.status}>
      <Text variant="secondary">
        <Text variant="secondary" color={color} font={color && 'semiBold'}>
          {formatDownloadStatus(download)}
        </Text>
        {` · ${formatDownloadSize(download.bytes)}`}
      </Text>
      {isInProgress(download) && (
        <ProgressBar progress={download.progress} label={t('downloads.progressLabel', { name: download.name })} />
      )}
    </View>
  );
}
