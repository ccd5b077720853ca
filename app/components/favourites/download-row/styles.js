import { StyleSheet } from 'react-native';

export default theme =>
  StyleSheet.create({
    row: { alignItems: 'center', flexDirection: 'row' },
    summary: { flex: 1, paddingRight: theme.spacing.sm },
    buttonRow: { flexDirection: 'row' },
    buttonColumn: { marginRight: theme.spacing.sm, marginVertical: theme.spacing.sm }
  });
