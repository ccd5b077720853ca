import { StyleSheet } from 'react-native';

export default theme =>
  StyleSheet.create({
    feature: { alignItems: 'center', flexDirection: 'row', flexShrink: 1, gap: theme.spacing.sm },
    text: { flexShrink: 1 }
  });
