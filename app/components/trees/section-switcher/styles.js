import { StyleSheet } from 'react-native';

export default theme =>
  StyleSheet.create({
    header: {
      gap: theme.spacing.xs,
      paddingBottom: theme.spacing.md,
      paddingHorizontal: theme.spacing.lg,
      paddingTop: theme.spacing.sm
    }
  });
