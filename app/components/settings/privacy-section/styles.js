import { StyleSheet } from 'react-native';

export default theme =>
  StyleSheet.create({
    card: { gap: theme.spacing.lg, padding: theme.spacing.lg },
    topic: { gap: theme.spacing.xs }
  });
