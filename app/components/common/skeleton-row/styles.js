import { StyleSheet } from 'react-native';

export default theme =>
  StyleSheet.create({
    row: { alignItems: 'center', flexDirection: 'row', gap: theme.spacing.md },
    lines: { flex: 1, gap: theme.spacing.sm }
  });
