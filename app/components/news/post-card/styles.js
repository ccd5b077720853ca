import { StyleSheet } from 'react-native';

export default theme =>
  StyleSheet.create({
    card: { padding: 0 },
    image: { aspectRatio: 1.9, width: '100%' },
    body: { gap: theme.spacing.sm, padding: theme.spacing.lg },
    footer: { alignItems: 'center', flexDirection: 'row', gap: theme.spacing.xs },
    date: { flex: 1 }
  });
