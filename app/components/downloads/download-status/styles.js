import { StyleSheet } from 'react-native';

export default theme =>
  StyleSheet.create({
    status: { gap: theme.spacing.xs }
  });
