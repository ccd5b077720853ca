import { StyleSheet } from 'react-native';

export default theme =>
  StyleSheet.create({
    button: {
      ...theme.floatingShadow,
      borderWidth: 0,
      minHeight: theme.sizes.touchTarget,
      paddingHorizontal: theme.spacing.lg
    }
  });
