import { StyleSheet } from 'react-native';

export default theme =>
  StyleSheet.create({
    header: { gap: theme.spacing.md }
  });
