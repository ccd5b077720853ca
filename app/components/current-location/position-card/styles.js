import { StyleSheet } from 'react-native';

export default theme =>
  StyleSheet.create({
    card: { padding: 0 },
    header: { alignItems: 'center', backgroundColor: theme.colors.primaryContainer, padding: theme.spacing.lg },
    centred: { textAlign: 'center' },
    gridReference: { fontSize: 36, fontVariant: ['tabular-nums'], lineHeight: 44 },
    details: { gap: theme.spacing.sm, padding: theme.spacing.lg },
    detail: { columnGap: theme.spacing.md, flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' }
  });
