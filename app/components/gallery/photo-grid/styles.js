import { StyleSheet } from 'react-native';

export default theme =>
  StyleSheet.create({
    content: { padding: theme.spacing.md },
    footer: { margin: theme.spacing.xs }
  });
