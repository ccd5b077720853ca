import { StyleSheet } from 'react-native';

export default theme =>
  StyleSheet.create({
    answers: { flexDirection: 'row', flexWrap: 'wrap', gap: theme.spacing.sm, justifyContent: 'center' }
  });
