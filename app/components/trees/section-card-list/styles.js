import { StyleSheet } from 'react-native';

export default theme =>
  StyleSheet.create({
    content: { paddingBottom: theme.spacing.lg, paddingHorizontal: theme.spacing.lg },
    header: { marginBottom: theme.spacing.sm }
  });
