import { StyleSheet } from 'react-native';

export default theme =>
  StyleSheet.create({
    card: { padding: 0 },
    note: { paddingBottom: theme.spacing.md, paddingHorizontal: theme.spacing.md },
    footer: {
      alignItems: 'center',
      borderTopColor: theme.colors.border,
      borderTopWidth: StyleSheet.hairlineWidth,
      flexDirection: 'row',
      paddingLeft: theme.spacing.md
    },
    date: { flex: 1 }
  });
