import { StyleSheet } from 'react-native';

export default theme =>
  StyleSheet.create({
    header: { gap: theme.spacing.sm, padding: theme.spacing.lg, paddingBottom: theme.spacing.xs },
    content: { padding: theme.spacing.lg, paddingTop: theme.spacing.xs },
    contentAboveButton: { paddingBottom: theme.sizes.touchTarget + 2 * theme.spacing.lg },
    callout: { marginBottom: theme.spacing.sm },
    emptyContent: { paddingVertical: 0 },
    mapButton: { alignSelf: 'center', marginVertical: theme.spacing.sm },
    aboveList: { bottom: 0, position: 'absolute' }
  });
