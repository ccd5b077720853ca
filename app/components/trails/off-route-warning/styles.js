import { StyleSheet } from 'react-native';

export default theme =>
  StyleSheet.create({
    warning: {
      ...theme.floatingShadow,
      gap: theme.spacing.sm,
      left: 0,
      marginHorizontal: theme.sizes.touchTarget + theme.spacing.xl,
      marginTop: theme.spacing.sm,
      position: 'absolute',
      right: 0
    }
  });
