import { StyleSheet } from 'react-native';

export default theme =>
  StyleSheet.create({
    // With the default padding, the tray's two buttons need a second row on a 360 pt screen.
    directionsButton: { paddingHorizontal: theme.spacing.sm }
  });
