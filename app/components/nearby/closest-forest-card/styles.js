import { StyleSheet } from 'react-native';

export default theme =>
  StyleSheet.create({
    card: { padding: 0 },
    image: { aspectRatio: 1.9, width: '100%' },
    details: {
      paddingLeft: theme.spacing.lg,
      paddingRight: theme.sizes.touchTarget + theme.spacing.lg,
      paddingVertical: theme.spacing.md
    },
    badge: { left: theme.spacing.md, maxWidth: '70%', position: 'absolute', top: theme.spacing.md },
    favouriteButton: { position: 'absolute', right: theme.spacing.md, top: theme.spacing.md },
    directionsButton: { bottom: theme.spacing.md, position: 'absolute', right: theme.spacing.md }
  });
