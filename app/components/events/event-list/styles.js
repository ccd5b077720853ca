import { StyleSheet } from 'react-native';

export default theme =>
  StyleSheet.create({
    header: { paddingBottom: theme.spacing.xs },
    dateHeading: { paddingTop: theme.spacing.sm },
    footer: { paddingTop: theme.spacing.sm }
  });
