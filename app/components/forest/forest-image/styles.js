import { StyleSheet } from 'react-native';

export default theme =>
  StyleSheet.create({
    frame: { backgroundColor: theme.colors.primaryContainer, overflow: 'hidden' }
  });
