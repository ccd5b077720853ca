import { StyleSheet } from 'react-native';

export default theme =>
  StyleSheet.create({
    button: { alignSelf: 'flex-start', marginBottom: -theme.spacing.sm, paddingHorizontal: 0 }
  });
