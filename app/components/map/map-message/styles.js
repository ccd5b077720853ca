import { StyleSheet } from 'react-native';

export default theme =>
  StyleSheet.create({
    message: {
      ...theme.floatingShadow,
      alignItems: 'center',
      alignSelf: 'flex-start',
      backgroundColor: theme.colors.surface,
      borderRadius: theme.radii.image,
      flexDirection: 'row',
      gap: theme.spacing.sm,
      maxWidth: '100%',
      paddingHorizontal: theme.spacing.md,
      paddingVertical: theme.spacing.sm,
      pointerEvents: 'none'
    },
    text: { flexShrink: 1 }
  });
