import { StyleSheet } from 'react-native';

export default () =>
  StyleSheet.create({
    spinner: { flex: 1 }
  });
