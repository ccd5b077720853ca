import { StyleSheet } from 'react-native';

export default theme =>
  StyleSheet.create({
    medals: { flexDirection: 'row-reverse', paddingLeft: theme.spacing.lg },
    medal: { marginLeft: -theme.spacing.lg }
  });
