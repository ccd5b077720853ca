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
      paddingHorizontal: theme.spacing.md,
      paddingVertical: theme.spacing.xs
    },
    icon: { flexShrink: 0 },
    lines: { flexShrink: 1 },
    label: { fontVariant: ['tabular-nums'], lineHeight: 20 },
    progressBar: { height: 4, marginVertical: theme.spacing.xs }
  });
