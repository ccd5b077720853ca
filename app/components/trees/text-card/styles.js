import { StyleSheet } from 'react-native';

export default theme =>
  StyleSheet.create({
    card: { gap: theme.spacing.xs, padding: theme.spacing.lg },
    heading: { alignItems: 'center', flexDirection: 'row', gap: theme.spacing.sm },
    title: { flex: 1 }
  });
