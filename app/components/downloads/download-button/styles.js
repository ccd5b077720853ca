import { StyleSheet } from 'react-native';

export default () =>
  StyleSheet.create({
    // The width of the longest label, so that the tray keeps its layout when the status changes.
    button: { minWidth: 196 }
  });
