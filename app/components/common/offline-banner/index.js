import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Text from 'components/common/text';
import { formatDate } from 'helpers/format';
import { useNow } from 'hooks/useNow';
import { useStyles } from 'hooks/useStyles';
import { useTheme } from 'hooks/useTheme';

import createStyles from './styles';

/** Renders only when `isOffline` and something is saved. `isInset` rounds it for use inside a screen's margins. */
export default function OfflineBanner({ isOffline, savedAt, isInset = false }) {
  const styles = useStyles(createStyles);
  const { colors, sizes } = useTheme();
  const { t } = useTranslation();
  const now = useNow();

  if (!isOffline || !savedAt) {
    return null;
  }

  return (
    <View role="status" aria-live="polite" style={[styles.banner, isInset && styles.inset]}>
      <CloudOff color={colors.onInverseSurface} size={sizes.smallIcon} />
      <Text variant="secondary" color="onInverseSurface" style={styles.text}>
        {t('common.offlineBanner', { date: formatDate(savedAt, now) })}
      </Text>
    </View>
  );
}
