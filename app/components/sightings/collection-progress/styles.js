import { StyleSheet } from 'react-native';

export default theme =>
  StyleSheet.create({
    card: { gap: theme.spacing.md, padding: theme.spacing.lg },
    summary: { alignItems: 'center', flexDirection: 'row', gap: theme.spacing.md },
    counts: { flex: 1 },
    bar: { height: 10 },
    suggestion: { backgroundColor: theme.colors.background, padding: theme.spacing.sm }
  });
