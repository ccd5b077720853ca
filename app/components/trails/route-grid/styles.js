import { StyleSheet } from 'react-native';

export default () =>
  StyleSheet.create({
    grid: { position: 'absolute' },
    drawing: { position: 'absolute', transformOrigin: 'top left' }
  });
