import { StyleSheet } from 'react-native';

export default theme =>
  StyleSheet.create({
    content: { paddingHorizontal: theme.spacing.md },
    achievement: { alignItems: 'center', flex: 1, gap: 2, paddingBottom: theme.spacing.sm },
    name: { textAlign: 'center' },
    goal: { flexGrow: 1, textAlign: 'center' }
  });
