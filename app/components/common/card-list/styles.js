import { StyleSheet } from 'react-native';

export default theme =>
  StyleSheet.create({
    content: { padding: theme.spacing.lg },
    separator: { height: theme.spacing.sm }
  });
