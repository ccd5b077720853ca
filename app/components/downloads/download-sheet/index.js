import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import BottomSheet from 'components/common/bottom-sheet';
import OptionRow from 'components/common/option-row';
import Text from 'components/common/text';
import DownloadStatus from 'components/downloads/download-status';
import { getPrimaryAction } from 'components/downloads/downloadActions';
import { describeDownload } from 'helpers/downloadText';
import { useNow } from 'hooks/useNow';
import { useStyles } from 'hooks/useStyles';
import { isAvailableOffline } from 'store/downloads';

import createStyles from './styles';

const REMOVABLE_STATUSES = ['ready', 'stale', 'failed'];

/** Explains a result of useDownload and lists its actions, followed by `extraOptions`, which are props of OptionRow. */
export default function DownloadSheet({ download, isWithdrawn = false, extraOptions = [], onClose }) {
  const styles = useStyles(createStyles);
  const { t } = useTranslation();
  const now = useNow();
  const primaryAction = isWithdrawn ? null : getPrimaryAction(download);
  const options = [];

  if (primaryAction) {
    options.push({
      label: t(`downloads.actions.${primaryAction.name}.label`),
      icon: primaryAction.icon,
      onPress: primaryAction.onPress
    });
  }

  if (download.status === 'failed' && isAvailableOffline(download)) {
    options.push({ label: t('downloads.actions.cancelUpdate.label'), icon: X, onPress: download.cancelDownload });
  }

  if (REMOVABLE_STATUSES.includes(download.status)) {
    options.push({
      label: t('downloads.actions.remove.label'),
      icon: Trash,
      isDestructive: true,
      onPress: download.removeDownload
    });
  }

  function selectOption(option) {
    onClose();
    option.onPress();
  }

  return (
    <BottomSheet title={download.name} onClose={onClose}>
      <ScrollView>
        <View style={styles.summary}>
          {!isWithdrawn && <DownloadStatus download={download} />}
          <Text>{isWithdrawn ? t('downloads.descriptions.withdrawn') : describeDownload(download, now)}</Text>
        </View>
        {[...options, ...extraOptions].map(option => (
          <OptionRow key={option.label} {...option} onPress={() => selectOption(option)} />
        ))}
      </ScrollView>
    </BottomSheet>
  );
}
