import { StyleSheet } from 'react-native';

export default theme =>
  StyleSheet.create({
    frame: {
      flex: 1,
      gap: theme.spacing.sm,
      paddingHorizontal: theme.spacing.lg,
      paddingTop: theme.spacing.sm,
      pointerEvents: 'box-none'
    },
    messages: { flexGrow: 1, gap: theme.spacing.sm, pointerEvents: 'box-none' }
  });
