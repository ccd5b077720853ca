import { StyleSheet } from 'react-native';

export default theme =>
  StyleSheet.create({
    grid: { gap: theme.spacing.sm },
    row: { flexDirection: 'row', gap: theme.spacing.sm },
    cell: { flex: 1, flexDirection: 'row' }
  });
