import { StyleSheet } from 'react-native';

export default theme =>
  StyleSheet.create({
    layer: { inset: 0, overflow: 'hidden', pointerEvents: 'none', position: 'absolute' },
    circle: { backgroundColor: theme.colors.positionMarker, opacity: 0.22, position: 'absolute' },
    staleCircle: { backgroundColor: theme.colors.stalePositionMarker }
  });
