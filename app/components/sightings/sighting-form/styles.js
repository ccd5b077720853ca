import { StyleSheet } from 'react-native';

export default theme =>
  StyleSheet.create({
    content: { gap: theme.spacing.lg, padding: theme.spacing.lg }
  });
