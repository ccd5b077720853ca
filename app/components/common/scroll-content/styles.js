import { StyleSheet } from 'react-native';

export default theme =>
  StyleSheet.create({
    content: { flexGrow: 1, gap: theme.spacing.md, padding: theme.spacing.lg }
  });
