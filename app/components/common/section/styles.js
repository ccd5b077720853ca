import { StyleSheet } from 'react-native';

export default theme =>
  StyleSheet.create({
    section: { gap: theme.spacing.sm },
    header: {
      alignItems: 'center',
      columnGap: theme.spacing.md,
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'space-between',
      minHeight: 32
    },
    title: { flexShrink: 1 },
    action: {
      justifyContent: 'center',
      marginVertical: -6,
      minHeight: theme.sizes.touchTarget,
      minWidth: theme.sizes.touchTarget
    }
  });
