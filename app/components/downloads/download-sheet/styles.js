import { StyleSheet } from 'react-native';

export default theme =>
  StyleSheet.create({
    summary: {
      borderBottomColor: theme.colors.border,
      borderBottomWidth: 1,
      gap: theme.spacing.sm,
      marginBottom: theme.spacing.sm,
      marginHorizontal: theme.spacing.lg,
      paddingBottom: theme.spacing.lg
    }
  });
