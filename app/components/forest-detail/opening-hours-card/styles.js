import { StyleSheet } from 'react-native';

export default theme =>
  StyleSheet.create({
    card: { padding: 0 },
    note: { paddingBottom: theme.spacing.md, paddingHorizontal: theme.spacing.lg }
  });
