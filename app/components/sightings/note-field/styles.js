import { StyleSheet } from 'react-native';

export default theme =>
  StyleSheet.create({
    field: { gap: theme.spacing.xs },
    labels: { columnGap: theme.spacing.md, flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
    input: {
      ...theme.typography.body,
      backgroundColor: theme.colors.surface,
      borderColor: theme.colors.border,
      borderRadius: theme.radii.card,
      borderWidth: 1,
      color: theme.colors.text,
      height: 160,
      padding: theme.spacing.md,
      paddingTop: theme.spacing.md,
      verticalAlign: 'top'
    }
  });
