import { StyleSheet } from 'react-native';

export default theme =>
  StyleSheet.create({
    screen: { flex: 1 },
    sheet: {
      backgroundColor: theme.colors.surface,
      borderTopLeftRadius: theme.radii.sheet,
      borderTopRightRadius: theme.radii.sheet,
      gap: theme.spacing.md,
      marginTop: -theme.radii.sheet,
      padding: theme.spacing.lg
    }
  });
