import { StyleSheet } from 'react-native';

export default theme =>
  StyleSheet.create({
    heading: { gap: theme.spacing.sm },
    names: {
      alignItems: 'center',
      columnGap: theme.spacing.md,
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'space-between',
      rowGap: theme.spacing.sm
    },
    text: { flexShrink: 1 }
  });
