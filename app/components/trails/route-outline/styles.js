import { StyleSheet } from 'react-native';

export default theme =>
  StyleSheet.create({
    tile: { alignItems: 'center', borderRadius: theme.radii.image, justifyContent: 'center' }
  });
