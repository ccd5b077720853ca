import { StyleSheet } from 'react-native';

export default theme =>
  StyleSheet.create({
    banner: {
      alignItems: 'center',
      backgroundColor: theme.colors.inverseSurface,
      flexDirection: 'row',
      gap: theme.spacing.sm,
      paddingHorizontal: theme.spacing.lg,
      paddingVertical: theme.spacing.sm
    },
    inset: { borderRadius: theme.radii.image, paddingHorizontal: theme.spacing.md },
    text: { flex: 1, fontSize: 13 }
  });
