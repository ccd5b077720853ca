import { StyleSheet } from 'react-native';

export default theme =>
  StyleSheet.create({
    card: { backgroundColor: theme.colors.primaryContainer }
  });
