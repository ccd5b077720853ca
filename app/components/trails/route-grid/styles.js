import { StyleSheet } from 'react-native';

// react-native-svg rasterises at its layout size, so the drawing is laid out larger and scaled down to survive a zoom.
export const OVERSAMPLING = 2;

export default theme =>
  StyleSheet.create({
    grid: { backgroundColor: theme.colors.primaryContainer },
    drawing: { position: 'absolute', transform: [{ scale: 1 / OVERSAMPLING }], transformOrigin: 'top left' }
  });
