import { StyleSheet } from 'react-native';

export default theme =>
  StyleSheet.create({
    touchTarget: {
      alignSelf: 'flex-end',
      justifyContent: 'center',
      marginBottom: -theme.spacing.xs,
      marginTop: -theme.spacing.md,
      minHeight: theme.sizes.touchTarget,
      paddingVertical: theme.spacing.md
    },
    text: {
      backgroundColor: theme.colors.surface,
      borderRadius: theme.spacing.sm,
      fontSize: 11,
      opacity: 0.85,
      overflow: 'hidden',
      paddingHorizontal: 6
    }
  });
