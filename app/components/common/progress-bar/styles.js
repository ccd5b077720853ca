import { StyleSheet } from 'react-native';

export default theme =>
  StyleSheet.create({
    track: { backgroundColor: theme.colors.border, borderRadius: theme.radii.pill, height: 6, overflow: 'hidden' },
    fill: { backgroundColor: theme.colors.primary, borderRadius: theme.radii.pill, height: '100%' }
  });
