import { StyleSheet } from 'react-native';

export default () =>
  StyleSheet.create({
    scrim: { pointerEvents: 'none', position: 'absolute' }
  });
