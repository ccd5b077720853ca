import { StyleSheet } from 'react-native';

export default () =>
  StyleSheet.create({
    title: { fontSize: 22, lineHeight: 28 }
  });
