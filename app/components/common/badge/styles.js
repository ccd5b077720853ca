import { StyleSheet } from 'react-native';

export default theme =>
  StyleSheet.create({
    badge: {
      alignItems: 'center',
      alignSelf: 'flex-start',
      borderRadius: theme.radii.card,
      flexDirection: 'row',
      gap: theme.spacing.xs,
      maxWidth: '100%',
      paddingHorizontal: theme.spacing.md,
      paddingVertical: theme.spacing.xs
    },
    label: { flexShrink: 1 }
  });
