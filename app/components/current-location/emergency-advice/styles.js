import { StyleSheet } from 'react-native';

export default theme =>
  StyleSheet.create({
    card: { gap: theme.spacing.md, padding: theme.spacing.lg },
    step: { flexDirection: 'row', gap: theme.spacing.md },
    number: { justifyContent: 'center', minWidth: 28, paddingHorizontal: theme.spacing.sm },
    text: { flex: 1 }
  });
