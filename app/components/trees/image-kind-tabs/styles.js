import { StyleSheet } from 'react-native';

export default theme =>
  StyleSheet.create({
    tabs: { flexDirection: 'row', gap: theme.spacing.sm },
    tab: { borderColor: theme.colors.surface, borderWidth: 2, padding: 2 },
    selectedTab: { borderColor: theme.colors.primary }
  });
