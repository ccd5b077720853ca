import { StyleSheet } from 'react-native';

export default theme =>
  StyleSheet.create({
    button: {
      alignItems: 'center',
      borderRadius: theme.sizes.button / 2,
      flexDirection: 'row',
      gap: theme.spacing.sm,
      justifyContent: 'center',
      maxWidth: '100%',
      minHeight: theme.sizes.button,
      paddingHorizontal: theme.spacing.lg,
      paddingVertical: theme.spacing.xs
    },
    primary: { backgroundColor: theme.colors.primary },
    secondary: { backgroundColor: theme.colors.primaryContainer },
    destructive: { backgroundColor: theme.colors.errorContainer },
    text: { minHeight: theme.sizes.touchTarget },
    icon: { flexShrink: 0 },
    label: { flexShrink: 1, textAlign: 'center' }
  });
