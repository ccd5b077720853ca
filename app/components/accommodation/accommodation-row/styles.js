import { StyleSheet } from 'react-native';

export default theme =>
  StyleSheet.create({
    illustration: { borderRadius: theme.radii.image, height: 72, overflow: 'hidden', width: 80 }
  });
