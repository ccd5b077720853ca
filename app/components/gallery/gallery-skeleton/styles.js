import { StyleSheet } from 'react-native';

export default theme =>
  StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap', gap: theme.spacing.sm },
    tile: { flexBasis: '40%', flexGrow: 1 }
  });
