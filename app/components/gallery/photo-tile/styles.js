import { StyleSheet } from 'react-native';

export default theme =>
  StyleSheet.create({
    tile: { margin: theme.spacing.xs, padding: 0 },
    image: { aspectRatio: 1, width: '100%' },
    caption: { paddingHorizontal: theme.spacing.md, paddingVertical: theme.spacing.sm }
  });
