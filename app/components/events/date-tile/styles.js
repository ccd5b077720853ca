import { StyleSheet } from 'react-native';

export default theme =>
  StyleSheet.create({
    tile: {
      alignItems: 'center',
      backgroundColor: theme.colors.primaryContainer,
      borderRadius: theme.radii.image,
      minWidth: 56,
      padding: theme.spacing.xs
    },
    cancelledTile: { backgroundColor: theme.colors.background },
    day: { marginVertical: -2 }
  });
