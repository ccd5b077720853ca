import { StyleSheet } from 'react-native';

export default theme =>
  StyleSheet.create({
    profile: { height: 72 },
    dot: { transform: [{ scale: 0.75 }] },
    range: { alignSelf: 'center', bottom: theme.spacing.xs, position: 'absolute' }
  });
