import { StyleSheet } from 'react-native';

export default theme =>
  StyleSheet.create({
    card: { alignItems: 'center', gap: 2, paddingHorizontal: theme.spacing.sm, paddingTop: theme.spacing.sm },
    name: { textAlign: 'center' },
    goal: { flexGrow: 1, textAlign: 'center' }
  });
