import { StyleSheet } from 'react-native';

export default theme =>
  StyleSheet.create({
    screen: { backgroundColor: theme.colors.background, flex: 1 },
    scrollContent: { flexGrow: 1 },
    sheet: {
      backgroundColor: theme.colors.background,
      borderTopLeftRadius: theme.radii.sheet,
      borderTopRightRadius: theme.radii.sheet,
      flexGrow: 1,
      gap: theme.spacing.lg,
      marginTop: -theme.radii.sheet,
      paddingHorizontal: theme.spacing.lg,
      paddingTop: 20
    }
  });
