import { StyleSheet } from 'react-native';

export default theme =>
  StyleSheet.create({
    list: { gap: theme.spacing.sm },
    row: { gap: theme.spacing.lg, padding: theme.spacing.xs, paddingRight: theme.spacing.md }
  });
