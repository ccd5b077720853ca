import { StyleSheet } from 'react-native';

export default theme =>
  StyleSheet.create({
    row: {
      alignItems: 'center',
      flexDirection: 'row',
      flexWrap: 'wrap',
      gap: theme.spacing.sm,
      justifyContent: 'space-between'
    },
    steps: { flexDirection: 'row', gap: theme.spacing.xs },
    step: { backgroundColor: theme.colors.border, borderRadius: theme.radii.pill, height: 6, width: 24 },
    reachedStep: { backgroundColor: theme.colors.primary }
  });
