import { StyleSheet } from 'react-native';

export default theme =>
  StyleSheet.create({
    progress: { paddingBottom: theme.spacing.sm, paddingHorizontal: theme.spacing.lg },
    step: { flex: 1 },
    question: { gap: theme.spacing.md, paddingTop: 0 },
    actions: {
      borderTopColor: theme.colors.border,
      borderTopWidth: StyleSheet.hairlineWidth,
      flexDirection: 'row',
      gap: theme.spacing.sm,
      paddingHorizontal: theme.spacing.lg,
      paddingVertical: theme.spacing.sm
    },
    action: { flexGrow: 1, flexShrink: 1 }
  });
