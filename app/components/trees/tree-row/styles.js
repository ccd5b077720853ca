import { StyleSheet } from 'react-native';

export default () =>
  StyleSheet.create({
    foundMark: { alignItems: 'center' }
  });
