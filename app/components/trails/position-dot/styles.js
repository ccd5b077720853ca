import { StyleSheet } from 'react-native';

const DIAMETER = 20;

export default theme =>
  StyleSheet.create({
    dot: {
      ...theme.floatingShadow,
      backgroundColor: theme.colors.positionMarker,
      borderColor: theme.colors.onMarker,
      borderRadius: DIAMETER / 2,
      borderWidth: 3,
      height: DIAMETER,
      margin: -DIAMETER / 2,
      position: 'absolute',
      width: DIAMETER
    },
    stale: { backgroundColor: theme.colors.stalePositionMarker }
  });
