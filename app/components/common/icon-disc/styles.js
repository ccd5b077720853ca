import { StyleSheet } from 'react-native';

export default theme =>
  StyleSheet.create({
    disc: { alignItems: 'center', borderRadius: theme.radii.pill, justifyContent: 'center' }
  });
