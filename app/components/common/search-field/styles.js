import { StyleSheet } from 'react-native';

export default theme =>
  StyleSheet.create({
    field: {
      alignItems: 'center',
      backgroundColor: theme.colors.surface,
      borderColor: theme.colors.border,
      borderRadius: theme.radii.pill,
      borderWidth: 1,
      flexDirection: 'row',
      paddingLeft: theme.spacing.lg,
      paddingRight: theme.spacing.xs
    },
    focusedField: { borderColor: theme.colors.primary },
    input: {
      color: theme.colors.text,
      flex: 1,
      fontFamily: theme.fonts.regular,
      fontSize: theme.typography.body.fontSize,
      minHeight: 46,
      minWidth: 0,
      outlineStyle: 'solid',
      outlineWidth: 0,
      paddingLeft: theme.spacing.md,
      paddingVertical: 0
    }
  });
