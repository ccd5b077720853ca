import { StyleSheet } from 'react-native';

export default theme =>
  StyleSheet.create({
    overview: { gap: theme.spacing.md },
    facilities: { flexDirection: 'row', flexWrap: 'wrap', gap: theme.spacing.sm }
  });
