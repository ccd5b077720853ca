import { StyleSheet } from 'react-native';

export default theme =>
  StyleSheet.create({
    controls: {
      bottom: theme.radii.sheet + theme.spacing.lg,
      gap: theme.spacing.sm,
      position: 'absolute',
      right: theme.spacing.lg
    }
  });
