import { StyleSheet } from 'react-native';

export default theme =>
  StyleSheet.create({
    header: {
      alignItems: 'center',
      flexDirection: 'row',
      gap: theme.spacing.md,
      justifyContent: 'space-between',
      left: 0,
      paddingHorizontal: theme.spacing.lg,
      pointerEvents: 'box-none',
      position: 'absolute',
      right: 0,
      top: 0,
      zIndex: 1
    },
    opaque: {
      backgroundColor: theme.colors.background,
      borderBottomColor: theme.colors.border,
      borderBottomWidth: 1,
      pointerEvents: 'auto'
    },
    title: { flex: 1 },
    actions: { flexDirection: 'row', gap: theme.spacing.sm }
  });
