import { StyleSheet } from 'react-native';

export default theme =>
  StyleSheet.create({
    warning: { marginTop: theme.spacing.sm },
    button: { alignSelf: 'flex-start', marginBottom: -theme.spacing.sm, paddingHorizontal: 0 }
  });
