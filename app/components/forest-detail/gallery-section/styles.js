import { StyleSheet } from 'react-native';

export default theme =>
  StyleSheet.create({
    strip: {
      borderRadius: theme.radii.card,
      flexDirection: 'row',
      gap: theme.spacing.xs,
      height: 120,
      overflow: 'hidden'
    },
    photo: { flex: 1 }
  });
