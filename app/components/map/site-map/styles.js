import { StyleSheet } from 'react-native';

export default theme =>
  StyleSheet.create({
    container: { backgroundColor: theme.colors.background, flex: 1 }
  });
