import { StyleSheet } from 'react-native';

export default theme =>
  StyleSheet.create({
    list: { flexGrow: 0, flexShrink: 0, marginHorizontal: -theme.spacing.lg },
    content: { gap: theme.spacing.sm, paddingHorizontal: theme.spacing.lg }
  });
