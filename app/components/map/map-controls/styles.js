import { StyleSheet } from 'react-native';

export default theme =>
  StyleSheet.create({
    controls: {
      alignItems: 'center',
      flexDirection: 'row',
      flexWrap: 'wrap',
      gap: theme.spacing.sm,
      justifyContent: 'flex-end',
      pointerEvents: 'box-none'
    },
    leadingControl: { marginRight: 'auto' }
  });
