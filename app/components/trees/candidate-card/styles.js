import { StyleSheet } from 'react-native';

export default theme =>
  StyleSheet.create({
    card: { gap: theme.spacing.sm },
    summary: { borderRadius: 0, padding: 0 },
    feature: { marginTop: theme.spacing.sm },
    hazard: { borderRadius: theme.radii.image, paddingVertical: theme.spacing.sm }
  });
