import { StyleSheet } from 'react-native';

export default theme =>
  StyleSheet.create({
    chip: {
      alignItems: 'center',
      backgroundColor: theme.colors.surface,
      borderColor: theme.colors.border,
      borderRadius: theme.radii.sheet,
      borderWidth: 1,
      flexDirection: 'row',
      gap: 6,
      maxWidth: '100%',
      minHeight: 36,
      paddingHorizontal: theme.spacing.md
    },
    selected: { backgroundColor: theme.colors.primary, borderColor: theme.colors.primary },
    label: { flexShrink: 1 }
  });
