import { StyleSheet } from 'react-native';

export default theme =>
  StyleSheet.create({
    card: {
      backgroundColor: theme.colors.surface,
      borderRadius: theme.radii.card,
      overflow: 'hidden',
      padding: theme.spacing.md
    }
  });
