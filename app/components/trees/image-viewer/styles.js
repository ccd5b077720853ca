import { StyleSheet } from 'react-native';

export default theme =>
  StyleSheet.create({
    header: {
      alignItems: 'center',
      flexDirection: 'row',
      gap: theme.spacing.md,
      paddingHorizontal: theme.spacing.lg,
      paddingVertical: theme.spacing.sm
    },
    titles: { flex: 1 },
    gallery: { backgroundColor: theme.colors.illustrationBackground, flex: 1, overflow: 'hidden' },
    illustration: { borderRadius: 0 },
    tabs: { padding: theme.spacing.lg }
  });
