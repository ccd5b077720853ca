import { StyleSheet } from 'react-native';

export default theme =>
  StyleSheet.create({
    table: {
      borderTopColor: theme.colors.border,
      borderTopWidth: 1,
      gap: theme.spacing.sm,
      marginHorizontal: theme.spacing.lg,
      paddingVertical: theme.spacing.md
    },
    row: { columnGap: theme.spacing.lg, flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
    hours: { flexShrink: 1 }
  });
