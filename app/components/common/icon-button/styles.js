import { StyleSheet } from 'react-native';

export default theme =>
  StyleSheet.create({
    button: {
      alignItems: 'center',
      borderRadius: theme.radii.pill,
      height: theme.sizes.touchTarget,
      justifyContent: 'center',
      width: theme.sizes.touchTarget
    },
    surface: { backgroundColor: theme.colors.surface },
    floating: { backgroundColor: theme.colors.surface, ...theme.floatingShadow },
    primary: { backgroundColor: theme.colors.primary },
    secondary: { backgroundColor: theme.colors.primaryContainer }
  });
