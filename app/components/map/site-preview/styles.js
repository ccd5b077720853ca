import { StyleSheet } from 'react-native';

import { MAX_PREVIEW_HEIGHT_PERCENT } from 'config/map';

export default theme =>
  StyleSheet.create({
    card: {
      ...theme.floatingShadow,
      backgroundColor: theme.colors.surface,
      borderRadius: theme.radii.card,
      flexShrink: 1,
      maxHeight: `${MAX_PREVIEW_HEIGHT_PERCENT}%`
    },
    scrollView: { borderRadius: theme.radii.card, flexGrow: 0 },
    rows: { backgroundColor: theme.colors.border, gap: 1 },
    row: { borderRadius: 0 }
  });
