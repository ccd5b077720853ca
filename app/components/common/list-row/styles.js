import { StyleSheet } from 'react-native';

export default theme =>
  StyleSheet.create({
    row: { alignItems: 'center', flexDirection: 'row', gap: theme.spacing.md, minHeight: 56 },
    content: { flex: 1 }
  });
