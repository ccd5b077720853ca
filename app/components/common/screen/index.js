import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useStatusBarStyle } from 'hooks/useStatusBarStyle';
import { useStyles } from 'hooks/useStyles';

import createStyles from './styles';

/** The root of a screen, inside the safe area. `footer` is a BottomTray, which applies the bottom inset itself. */
export default function Screen({ children, footer, style }) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  useStatusBarStyle();

  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: footer ? 0 : insets.bottom }, style]}>
      <View style={styles.content}>{children}</View>
      {footer}
    </View>
  );
}
