import { StyleSheet } from 'react-native';

export default theme =>
  StyleSheet.create({
    facts: { flexDirection: 'row', flexWrap: 'wrap', gap: theme.spacing.sm, justifyContent: 'space-between' }
  });
