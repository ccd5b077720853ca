import { StyleSheet } from 'react-native';

export default theme =>
  StyleSheet.create({
    track: { backgroundColor: theme.colors.border, borderRadius: theme.radii.pill, height: 6, overflow: 'hidden' },
    // In flow, Yoga resolves the percentage width against the available width, and a content-sized parent grows with it.
    fill: {
      backgroundColor: theme.colors.primary,
      borderRadius: theme.radii.pill,
      height: '100%',
      position: 'absolute'
    }
  });
