import { StyleSheet } from 'react-native';

export default theme =>
  StyleSheet.create({
    searchField: { marginBottom: theme.spacing.sm, marginHorizontal: theme.spacing.lg },
    initial: { paddingBottom: theme.spacing.sm, paddingLeft: theme.spacing.xs, paddingTop: theme.spacing.xs }
  });
