import { StyleSheet } from 'react-native';

export default theme =>
  StyleSheet.create({
    searchField: { marginBottom: theme.spacing.sm, marginHorizontal: theme.spacing.lg },
    list: { flexShrink: 1, height: 440 },
    noResults: { padding: theme.spacing.lg }
  });
