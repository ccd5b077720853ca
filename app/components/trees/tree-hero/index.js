import ZoomIn from 'lucide-react-native/icons/zoom-in';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import IconDisc from 'components/common/icon-disc';
import Pressable from 'components/common/pressable';
import Illustration from 'components/trees/illustration';
import { useStyles } from 'hooks/useStyles';
import { useTheme } from 'hooks/useTheme';

import createStyles from './styles';

export default function TreeHero({ imageUrl, onPress }) {
  const styles = useStyles(createStyles);
  const { spacing } = useTheme();
  const insets = useSafeAreaInsets();
  const { t } = useTranslation();

  return (
    <Pressable
      aria-label={t('trees.zoom')}
      style={[styles.hero, { paddingTop: insets.top + spacing.sm }]}
      onPress={onPress}
    >
      <Illustration imageUrl={imageUrl} style={styles.illustration} />
      <View style={styles.zoomIcon}>
        <IconDisc icon={ZoomIn} tone="surface" />
      </View>
    </Pressable>
  );
}
