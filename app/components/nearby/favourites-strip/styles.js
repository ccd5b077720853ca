import { StyleSheet } from 'react-native';

export default theme =>
  StyleSheet.create({
    card: {
      alignItems: 'center',
      flexDirection: 'row',
      gap: theme.spacing.sm,
      maxWidth: 280,
      padding: 6,
      paddingRight: theme.spacing.md
    },
    details: { flexShrink: 1 }
  });
