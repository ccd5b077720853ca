import { StyleSheet } from 'react-native';

export default theme =>
  StyleSheet.create({
    hero: {
      alignItems: 'center',
      backgroundColor: theme.colors.primaryContainer,
      flex: 1,
      paddingBottom: theme.radii.sheet + theme.spacing.md
    },
    illustration: { borderRadius: theme.radii.sheet, height: '100%' },
    zoomIcon: { bottom: theme.radii.sheet + theme.spacing.md, position: 'absolute', right: theme.spacing.lg }
  });
