import { StyleSheet } from 'react-native';

export default () =>
  StyleSheet.create({
    suggestion: { alignItems: 'flex-start' }
  });
