import { StyleSheet } from 'react-native';

export default theme =>
  StyleSheet.create({
    tray: {
      backgroundColor: theme.colors.surface,
      borderTopColor: theme.colors.border,
      borderTopWidth: 1,
      flexDirection: 'row',
      flexWrap: 'wrap',
      gap: theme.spacing.sm,
      paddingHorizontal: theme.spacing.lg,
      paddingTop: theme.spacing.md
    },
    item: { flexGrow: 1, maxWidth: '100%' }
  });
