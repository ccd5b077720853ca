import { StyleSheet } from 'react-native';

export default () =>
  StyleSheet.create({
    cancelledTitle: { textDecorationLine: 'line-through' }
  });
