import { StyleSheet } from 'react-native';

export default theme =>
  StyleSheet.create({
    callout: {
      alignItems: 'center',
      borderRadius: theme.radii.card,
      flexDirection: 'row',
      gap: theme.spacing.md,
      padding: theme.spacing.md
    },
    content: { flex: 1 }
  });
