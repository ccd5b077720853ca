import { StyleSheet } from 'react-native';

// Two and a half rows, so that a longer list visibly continues.
const MAX_CARD_HEIGHT = 250;

export default theme =>
  StyleSheet.create({
    card: {
      ...theme.floatingShadow,
      backgroundColor: theme.colors.surface,
      borderRadius: theme.radii.card,
      flexShrink: 1,
      maxHeight: MAX_CARD_HEIGHT
    },
    scrollView: { borderRadius: theme.radii.card, flexGrow: 0 },
    rows: { backgroundColor: theme.colors.border, gap: 1 },
    row: { borderRadius: 0 }
  });
