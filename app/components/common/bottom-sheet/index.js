import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import IconButton from 'components/common/icon-button';
import Text from 'components/common/text';
import { useStyles } from 'hooks/useStyles';

import createStyles from './styles';

// A tab's screen has no bottom inset, but the modal covers the tab bar and Android's 48 dp navigation bar.
const MIN_BOTTOM_PADDING = 48;

/** A modal sheet that is open while it is mounted. */
export default function BottomSheet({ title, onClose, children }) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const { t } = useTranslation();

  return (
    <Modal
      transparent
      navigationBarTranslucent
      statusBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.container}>
        <Pressable aria-hidden tabIndex={-1} style={styles.backdrop} onPress={onClose} />
        <View
          style={[styles.sheet, { paddingBottom: Math.max(insets.bottom, MIN_BOTTOM_PADDING) }]}
          onAccessibilityEscape={onClose}
        >
          <View style={styles.header}>
            <Text variant="section" role="heading" style={styles.title}>
              {title}
            </Text>
            <IconButton icon={X} label={t('common.close')} variant="plain" onPress={onClose} />
          </View>
          {children}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}
