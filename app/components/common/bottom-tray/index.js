import { Children } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useStyles } from 'hooks/useStyles';
import { useTheme } from 'hooks/useTheme';

import createStyles from './styles';

/** A screen's main buttons. They share one row, and wrap when they do not fit. */
export default function BottomTray({ children }) {
  const styles = useStyles(createStyles);
  const { spacing } = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.tray, { paddingBottom: Math.max(insets.bottom, spacing.md) }]}>
      {Children.map(children, child => child && <View style={styles.item}>{child}</View>)}
    </View>
  );
}
