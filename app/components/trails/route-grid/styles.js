import { StyleSheet } from 'react-native';

export default theme =>
  StyleSheet.create({
    grid: { backgroundColor: theme.colors.primaryContainer, position: 'absolute' },
    drawing: { position: 'absolute', transformOrigin: 'top left' }
  });
