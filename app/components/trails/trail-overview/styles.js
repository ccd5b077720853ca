import { StyleSheet } from 'react-native';

export default theme =>
  StyleSheet.create({
    photo: { flex: 1 },
    fullScreenButton: { marginTop: theme.spacing.sm, position: 'absolute', right: theme.spacing.lg },
    sheet: { backgroundColor: theme.colors.surface, gap: theme.spacing.md },
    // Keeps both tray buttons on one row at a width of 320 pt.
    locationButton: { paddingHorizontal: theme.spacing.md }
  });
