import { StyleSheet } from 'react-native';

export default theme =>
  StyleSheet.create({
    group: { gap: theme.spacing.sm },
    cancelledTitle: { textDecorationLine: 'line-through' }
  });
