import { StyleSheet } from 'react-native';

export default theme =>
  StyleSheet.create({
    titleRow: { alignItems: 'center', flexDirection: 'row', gap: theme.spacing.sm, minHeight: theme.sizes.touchTarget },
    title: { flex: 1 }
  });
