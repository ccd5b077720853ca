import { StyleSheet } from 'react-native';

export default theme =>
  StyleSheet.create({
    title: { ...theme.typography.body, fontFamily: theme.fonts.medium }
  });
