import { StyleSheet } from 'react-native';

export default theme =>
  StyleSheet.create({
    card: { padding: 0 },
    illustration: { aspectRatio: 2.2, width: '100%' },
    badge: { left: theme.spacing.md, maxWidth: '90%', position: 'absolute', top: theme.spacing.md },
    details: { padding: theme.spacing.lg, paddingTop: theme.spacing.md },
    button: { marginTop: theme.spacing.md }
  });
