import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import Text from 'components/common/text';
import { useStyles } from 'hooks/useStyles';
import { useTheme } from 'hooks/useTheme';
import { isAvailableOffline, selectDownload } from 'store/downloads';

import createStyles from './styles';

/** Renders only when the whole forest opens without a connection. */
export default function DownloadBadge({ forestId }) {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const { t } = useTranslation();
  const isDownloaded = useSelector(state => isAvailableOffline(selectDownload(state, { forestId })));

  if (!isDownloaded) {
    return null;
  }

  return (
    <View style={styles.badge}>
      <CircleCheck color={colors.primary} size={14} />
      <Text variant="caption" color="textSecondary" font="regular">
        {t('downloads.badge')}
      </Text>
    </View>
  );
}
