import { StyleSheet } from 'react-native';

export const THUMBNAIL_SIZE = 60;

export default theme =>
  StyleSheet.create({
    card: { padding: 0 },
    trailRow: { borderTopColor: theme.colors.border, borderTopWidth: StyleSheet.hairlineWidth },
    trailIcon: { alignItems: 'center', width: THUMBNAIL_SIZE }
  });
