import { StyleSheet } from 'react-native';

export default theme =>
  StyleSheet.create({
    screen: { backgroundColor: theme.colors.background, flex: 1 },
    content: { flex: 1 }
  });
