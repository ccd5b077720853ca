import { StyleSheet } from 'react-native';

export default theme =>
  StyleSheet.create({
    list: { gap: theme.spacing.sm }
  });
