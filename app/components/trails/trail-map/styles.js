import { StyleSheet } from 'react-native';

export default theme =>
  StyleSheet.create({
    view: { backgroundColor: theme.colors.primaryContainer, flex: 1, overflow: 'hidden' },
    spinner: { inset: 0, position: 'absolute' },
    error: { alignItems: 'center', gap: theme.spacing.md, justifyContent: 'center', paddingTop: theme.spacing.xxl }
  });
