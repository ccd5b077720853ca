import { StyleSheet } from 'react-native';

export default theme =>
  StyleSheet.create({
    badge: { alignItems: 'center', flexDirection: 'row', gap: theme.spacing.xs }
  });
