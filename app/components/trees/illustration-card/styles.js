import { StyleSheet } from 'react-native';

export default theme =>
  StyleSheet.create({
    card: { flex: 1, padding: theme.spacing.xs },
    illustration: { aspectRatio: 1.1 },
    caption: { flexGrow: 1, justifyContent: 'center', paddingBottom: theme.spacing.xs, paddingTop: 6 },
    label: { textAlign: 'center' }
  });
