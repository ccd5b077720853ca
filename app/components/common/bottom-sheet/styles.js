import { StyleSheet } from 'react-native';

export default theme =>
  StyleSheet.create({
    container: { backgroundColor: theme.colors.scrim, flex: 1 },
    backdrop: { flexGrow: 1, minHeight: 88 },
    sheet: {
      backgroundColor: theme.colors.surface,
      borderTopLeftRadius: theme.radii.sheet,
      borderTopRightRadius: theme.radii.sheet,
      flexShrink: 1
    },
    header: {
      alignItems: 'center',
      flexDirection: 'row',
      paddingLeft: theme.spacing.lg,
      paddingRight: theme.spacing.xs,
      paddingVertical: theme.spacing.sm
    },
    title: { flex: 1 }
  });
