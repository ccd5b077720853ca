import { StyleSheet } from 'react-native';

export default theme =>
  StyleSheet.create({
    badge: { marginTop: theme.spacing.xs, paddingHorizontal: theme.spacing.sm, paddingVertical: 1 }
  });
