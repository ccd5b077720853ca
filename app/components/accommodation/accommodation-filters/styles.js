import { StyleSheet } from 'react-native';

export default theme =>
  StyleSheet.create({
    filters: { gap: theme.spacing.md, paddingBottom: theme.spacing.md }
  });
