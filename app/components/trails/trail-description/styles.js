import { StyleSheet } from 'react-native';

export default theme =>
  StyleSheet.create({
    chips: { flexDirection: 'row', flexWrap: 'wrap', gap: theme.spacing.sm, marginTop: theme.spacing.xs }
  });
