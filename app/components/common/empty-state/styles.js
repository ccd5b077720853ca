import { StyleSheet } from 'react-native';

export default theme =>
  StyleSheet.create({
    container: {
      alignItems: 'center',
      flexGrow: 1,
      gap: theme.spacing.sm,
      justifyContent: 'center',
      paddingHorizontal: theme.spacing.lg,
      paddingVertical: theme.spacing.xxl
    },
    illustration: { marginBottom: theme.spacing.sm, padding: 14 },
    outerDisc: {
      backgroundColor: theme.colors.primaryContainer,
      borderRadius: theme.radii.pill,
      inset: 0,
      opacity: 0.45,
      position: 'absolute'
    },
    text: { maxWidth: 300, textAlign: 'center', width: '100%' },
    actions: { gap: theme.spacing.sm, marginTop: theme.spacing.sm, maxWidth: '100%', minWidth: 140 }
  });
